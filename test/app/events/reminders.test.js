import { DAY, HOUR } from '#protocol/time';
import { until } from '#test/app/support/until';
import { fromNow } from '#test/support/event-fixtures';
import { invited, newLodge } from './support/lodge';

const UNANSWERED = 'An invitation closes soon';
const UNSENT = 'Your reply has not been sent';
const COMING = 'You have an event coming up';

async function reminded(phoneOptions) {
  const details = { rsvpDeadline: fromNow(5 * DAY), location: 'Masonic Hall' };
  const world = await invited(details, { screens: false, ...phoneOptions });
  const state = Object.assign(world.phone.state('expo-notifications'), { status: 'granted' });
  await world.sync();
  const titles = () => state.scheduled.map(({ content }) => content.title).sort();
  return {
    ...world,
    state,
    replies: world.phone.load('Services/events/replies'),
    expectReminders: (...wanted) => until(() => expect(titles()).toEqual(wanted)),
  };
}

test('reminders follow his reply, and name nothing private', async () => {
  const { phone, lodgeId, event, state, replies, expectReminders } = await reminded();
  await expectReminders(UNANSWERED);
  await phone.setOnline(false);
  await replies.attend(lodgeId, event.id);
  await expectReminders(COMING, UNSENT);
  expect(JSON.stringify(state.scheduled)).not.toMatch(/Harmony|Regular|Masonic|Arthur/);
  expect(state.scheduled[0].content.data).toEqual({ lodgeId, itemType: 'event', itemId: event.id });

  await phone.setOnline(true);
  await expectReminders(COMING);
  await replies.decline(lodgeId, event.id);
  await expectReminders();
});

test('a reminder moves with its event, allows for the phone’s clock, and goes if it is cancelled', async () => {
  const clockOffset = -2 * DAY;
  const { event, secretary, state, sync, expectReminders } = await reminded({ clockOffset });
  const { rsvpDeadline } = await secretary.edit(event, { startAt: fromNow(30 * DAY) });
  await sync();
  await expectReminders(UNANSWERED);
  const notice = Date.parse(rsvpDeadline) + clockOffset - state.scheduled[0].trigger.date;
  expect(notice).toBeGreaterThanOrEqual(DAY);
  expect(notice).toBeLessThanOrEqual(DAY + 14 * HOUR);

  await secretary.cancel(event);
  await sync();
  await expectReminders();
});

test('reminders obey the lodge’s switch, and go when a locked lodge is removed', async () => {
  const { phone, lodgeId, expectReminders } = await reminded();
  const { setLodgeNotifications } = phone.load('Services/content/push');
  setLodgeNotifications(lodgeId, false);
  await expectReminders();
  setLodgeNotifications(lodgeId, true);
  await expectReminders(UNANSWERED);

  await phone.relaunch();
  await phone.load('Services/session/wipe').removeLodge(lodgeId);
  await expectReminders();
});

test('only the soonest 60 are pending, whichever lodge they belong to', async () => {
  const { phone, secretary, state, sync } = await reminded();
  const weekly = Array.from({ length: 70 }, (_, week) => fromNow((10 + 7 * week) * DAY));
  await Promise.all(weekly.map((startAt) => secretary.publish({ startAt })));
  await sync();
  await phone.relaunch();

  const second = await newLodge();
  const soon = await second.secretary.publish({ startAt: fromNow(3 * DAY) });
  await second.signIn({ phone });
  expect(state.scheduled).toHaveLength(60);
  expect(state.scheduled.map(({ content }) => content.data.itemId)).toContain(soon.id);
});
