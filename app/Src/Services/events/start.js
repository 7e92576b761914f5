import { onAppState } from '../../Device/appState';
import { RSVP_KIND } from '../../Helpers/events/replies';
import { store } from '../../Store/store';
import { onLodge } from '../lifecycle';
import { openLodgeIds } from '../memberships';
import { addOutboxKind, startOutbox } from '../outbox';
import { clearCalendar, followCalendar } from './calendar';
import { dropReminders, planReminders } from './reminders';
import { rsvpKind } from './rsvpKind';

function followNotificationSwitches() {
  let before = store.getState().lodges.byId;
  store.subscribe(() => {
    const { byId } = store.getState().lodges;
    for (const { lodgeId, notificationsOff } of Object.values(byId)) {
      if (notificationsOff !== before[lodgeId]?.notificationsOff) planReminders(lodgeId);
    }
    before = byId;
  });
}

export function startEvents() {
  addOutboxKind(RSVP_KIND, rsvpKind);
  startOutbox();

  onLodge('synced', planReminders);
  onLodge('synced', followCalendar);
  onLodge('wiping', dropReminders);
  onLodge('wiping', clearCalendar);
  followNotificationSwitches();

  // He may have allowed notifications since the last sync.
  onAppState((inForeground) => {
    if (!inForeground) openLodgeIds().forEach(planReminders);
  });
}
