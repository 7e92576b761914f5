import { useCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { timeWording } from '../Helpers/times';

/** Date and time wording in the lodge's zone (the phone's, if none) and the phone's hour form. */
export function useTimeFormat(lodgeZone) {
  const [{ timeZone, uses24hourClock }] = useCalendars();
  return useMemo(
    () =>
      timeWording({
        lodgeZone,
        phoneZone: timeZone ?? undefined,
        twelveHour: uses24hourClock === false,
      }),
    [lodgeZone, timeZone, uses24hourClock],
  );
}
