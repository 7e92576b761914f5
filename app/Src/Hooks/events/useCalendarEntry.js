import { useState } from 'react';
import { notify } from '../../Components';
import { openPhoneSettings } from '../../Device/links';
import { addToCalendar, removeFromCalendar } from '../../Services/events/calendar';
import { useRecord } from '../useRecord';

const SUCCESSES = { added: 'Added to your calendar', removed: 'Removed from your calendar' };
const OBSTACLES = {
  'not-allowed': {
    message: 'Cabletow may not use your calendar. Allow it full access in the phone’s settings.',
    action: { title: 'Open settings', onPress: openPhoneSettings },
  },
  'no-calendar': { message: 'This phone has no calendar yet. Set one up in its calendar app.' },
  fault: { message: 'Your calendar could not be changed. Please try again.' },
};

export function useCalendarEntry({ lodgeId, id }) {
  const isInCalendar = Boolean(useRecord(lodgeId, 'calendarEntries')?.[id]);
  const [obstacle, setObstacle] = useState();

  async function toggle() {
    const change = isInCalendar ? removeFromCalendar : addToCalendar;
    const outcome = await change(lodgeId, id).catch(() => 'fault');
    setObstacle(OBSTACLES[outcome]);
    if (outcome in SUCCESSES) notify({ title: SUCCESSES[outcome] });
  }

  return { isInCalendar, toggle, obstacle };
}
