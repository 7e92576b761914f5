import { RowGroup, SwitchRow } from '../../../Components';
import { useBiometricSwitch } from '../../../Hooks/more/useBiometricSwitch';
import { useBiometricKind } from '../../../Hooks/useBiometricKind';
import Setback from '../../Entry/Parts/Setback/Setback';

export default function BiometricSwitch({ lodge }) {
  const kind = useBiometricKind();
  const { run, busy, failure } = useBiometricSwitch(lodge.lodgeId);
  if (!kind) return null;
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={kind.icon}
          title={`Unlock with ${kind.name}`}
          value={Boolean(lodge.biometrics)}
          onChange={run}
          disabled={busy}
        />
      </RowGroup>
      <Setback failure={failure} />
    </>
  );
}
