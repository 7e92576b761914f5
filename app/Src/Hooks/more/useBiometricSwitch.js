import { disableBiometrics, enableBiometrics } from '../../Services/session/biometrics';
import { useAction } from '../useAction';

export function useBiometricSwitch(lodgeId) {
  return useAction((wanted) => (wanted ? enableBiometrics(lodgeId) : disableBiometrics(lodgeId)));
}
