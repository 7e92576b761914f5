import { useCallback } from 'react';
import { Platform } from 'react-native';
import { notify } from '../../Components';
import { openLink } from '../../Device/links';
import { useRecord } from '../useRecord';
import { useLodgeNow } from './useLodgeNow';

const NO_EVENTS = [];

async function openMap(location) {
  const search = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';
  if (!(await openLink(search + encodeURIComponent(location)))) {
    notify({ tone: 'error', title: 'This phone has no map app' });
  }
}

/** `event` is undefined if it has gone or is above his degree, and so is `summons`. */
export function useEvent(lodge, eventId) {
  const selectEvent = useCallback((events) => events.filter(({ id }) => id === eventId), [eventId]);
  const found = useRecord(lodge.lodgeId, 'events', selectEvent) ?? NO_EVENTS;
  const [event] = found;
  const summons = useRecord(lodge.lodgeId, 'files')?.find(({ id }) => id === event?.summonsFileId);
  return { event, summons, now: useLodgeNow(lodge, found), openMap: () => openMap(event.location) };
}
