import { Mutex } from 'async-mutex';
import {
  cancelNotification,
  notificationPermission,
  raiseNotification,
  scheduledNotifications,
  scheduleNotification,
} from '../../Device/notifications';
import { remindersFor } from '../../Helpers/events/reminders';
import { lodgeNow } from '../clock';
import { currentLodgeId, isOpen, membershipOf } from '../memberships';
import { eventsOf, repliesOf } from './stored';

// iOS keeps 64 pending notifications for an app and drops the rest.
const MOST_PENDING = 60;
const PREFIX = 'reminder';

const inTurn = new Mutex();

// Reminders are planned afresh at every sync and reply, which mends a failed attempt.
const quietly = (work) => inTurn.runExclusive(work).catch(() => {});

const routeTo = (lodgeId, itemId) => ({ lodgeId, itemType: 'event', itemId });

// An id holds its time, so that the reminders of a locked lodge can be ranked with the rest.
const timeOf = ({ id }) => Number(id.split('/')[1]);

const isMuted = (lodgeId) => Boolean(membershipOf(lodgeId)?.notificationsOff);
const isAllowed = async () => (await notificationPermission()).granted;

function wantedFor(lodgeId) {
  const clocks = { lodgeNow: lodgeNow(lodgeId), phoneNow: Date.now() };
  return remindersFor(eventsOf(lodgeId), repliesOf(lodgeId), clocks, MOST_PENDING).map(
    ({ kind, eventId, ...reminder }) => ({
      ...reminder,
      id: [PREFIX, reminder.at, kind, eventId].join('/'),
      route: routeTo(lodgeId, eventId),
    }),
  );
}

async function replaceReminders(lodgeId, wanted) {
  const pending = (await scheduledNotifications()).filter(({ id }) => id.startsWith(PREFIX));
  const soonest = [...pending.filter(({ route }) => route.lodgeId !== lodgeId), ...wanted]
    .map((reminder) => ({ ...reminder, at: timeOf(reminder) }))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_PENDING);
  const missingFrom = (list) => (reminder) => !list.some(({ id }) => id === reminder.id);

  for (const { id } of pending.filter(missingFrom(soonest))) await cancelNotification(id);
  for (const reminder of soonest.filter(missingFrom(pending))) await scheduleNotification(reminder);
}

/** Brings the lodge's reminders into line with its events and his replies. Never throws. */
export const planReminders = (lodgeId) =>
  quietly(async () => {
    if (isMuted(lodgeId)) await replaceReminders(lodgeId, []);
    else if ((await isAllowed()) && isOpen(lodgeId))
      await replaceReminders(lodgeId, wantedFor(lodgeId));
  });

export const dropReminders = (lodgeId) => inTurn.runExclusive(() => replaceReminders(lodgeId, []));

/** The lodge on screen shows its own refusals. Another's would wait unseen until he switched. */
export const tellOfRefusal = (lodgeId, eventId) =>
  quietly(async () => {
    if (lodgeId === currentLodgeId() || isMuted(lodgeId) || !(await isAllowed())) return;
    await raiseNotification({
      id: `refusal/${eventId}`,
      title: 'A reply of yours was not saved',
      body: 'Tap to see why.',
      route: routeTo(lodgeId, eventId),
    });
  });
