import { useLayoutEffect, useState } from 'react';
import { enableBiometrics } from '../../Services/session/biometrics';
import { endSignIn } from '../../Services/session/signIn';
import { useBiometricKind } from '../useBiometricKind';
import { useLodge } from '../useLodges';
import { useNotificationPermission } from '../useNotificationPermission';

/** What is left to offer once he is signed in. When nothing is, the sign-in ends. */
export function useSetUp({ lodge: { lodgeId }, recoveryCodes, firstOnPhone }) {
  const lodge = useLodge(lodgeId);
  const biometrics = useBiometricKind();
  const notifications = useNotificationPermission();
  const [passed, setPassed] = useState([]);

  const phoneHasAnswered =
    biometrics !== undefined && (notifications.granted || notifications.refused);
  const due = [
    recoveryCodes && 'recoveryCodes',
    !phoneHasAnswered && 'waiting',
    biometrics && !lodge.biometrics && 'biometrics',
    firstOnPhone && notifications.canAsk && 'notifications',
  ];
  const offer = due.find((name) => name && !passed.includes(name));

  useLayoutEffect(() => {
    if (!offer) endSignIn();
  }, [offer]);

  return {
    offer,
    biometrics,
    pass: () => setPassed([...passed, offer]),
    enableBiometrics: () => enableBiometrics(lodgeId),
    askForNotifications: notifications.ask,
  };
}
