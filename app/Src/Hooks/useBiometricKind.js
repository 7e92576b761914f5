import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { biometricKind } from '../Services/session/biometrics';

const onApple = Platform.OS === 'ios';

const KINDS = {
  face: { name: onApple ? 'Face ID' : 'your face', icon: 'scan-outline' },
  fingerprint: { name: onApple ? 'Touch ID' : 'your fingerprint', icon: 'finger-print' },
};

/** This phone's biometrics as `{ name, icon }`: null if it has none, undefined until it has said. */
export function useBiometricKind() {
  const [kind, setKind] = useState();

  useEffect(() => {
    biometricKind().then((found) => setKind(KINDS[found] ?? null));
  }, []);

  return kind;
}
