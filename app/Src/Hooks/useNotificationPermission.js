import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { openPhoneSettings } from '../Device/links';
import { askNotificationPermission, notificationPermission } from '../Device/notifications';

/** `granted`, `refused` and `canAsk` are all false until the phone has answered. */
export function useNotificationPermission() {
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const read = () => notificationPermission().then(setPermission);
    read();
    // He may come back from the phone's settings with another answer.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => returns.remove();
  }, []);

  const ask = useCallback(async () => {
    const answer = await askNotificationPermission();
    setPermission(answer);
    return answer.granted;
  }, []);

  return {
    granted: permission?.granted === true,
    refused: permission?.granted === false,
    canAsk: permission?.granted === false && permission.canAsk,
    ask,
    openPhoneSettings,
  };
}
