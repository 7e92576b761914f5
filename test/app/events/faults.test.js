import { DAY } from '#protocol/time';
import { gone, press, see, type } from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';
import { fromNow, guestsNamed } from '#test/support/event-fixtures';
import { invited, RSVP_CALL } from './support/lodge';
import {
  addGuest,
  attendFromList,
  cancelAttendance,
  NOT_SENT,
  openEvent,
  seeSaved,
} from './support/screens';

const REFUSED = 'Your change was not saved';

test('killed with a change in flight, and retried after the deadline: applied once, shown as saved', async () => {
  const { phone, event, lodge, member, secretary, booked } = await invited();
  await server.proxy.add({ ...RSVP_CALL, fault: 'hold-reply', times: 1 });
  await attendFromList(phone, event);
  await see(phone, NOT_SENT);
  await until(async () => (await server.proxy.heldCount()) === 1);
  await phone.relaunch();
  await secretary.close(event);
  await phone.unlock(lodge, member);

  await seeSaved(phone);
  await see(phone, 'RSVP closed');
  expect(phone.screen.queryByText(REFUSED)).toBeNull();
  expect(await booked()).toEqual(['attending']);
  expect(phone.record(lodge.lodgeId, 'rsvps')).toMatchObject([{ revision: 1 }]);
});

test('offline: attend, add a guest, cancel, attend ends attending with no guests', async () => {
  const { phone, event, lodge, member, booked } = await invited();
  await phone.setOnline(false);
  await openEvent(phone, event);
  await press(phone, 'Attend');
  await addGuest(phone, 'Ann Lee');
  expect(phone.holds('Ann Lee')).toEqual([]);
  await cancelAttendance(phone);
  await press(phone, 'Attend');
  await see(phone, 'You are attending');

  await phone.relaunch();
  await phone.unlock(lodge, member);
  await see(phone, NOT_SENT);
  await phone.setOnline(true);
  await seeSaved(phone);
  expect(await booked()).toEqual(['attending']);
  expect(await server.proxy.requests(RSVP_CALL)).toHaveLength(1);
});

test.each([
  ['the deadline passes', 'close', undefined, /RSVP closed before this reached the lodge/],
  ['the event is cancelled', 'cancel', undefined, /The lodge has cancelled this event/],
  ['the allowance falls', 'edit', { guestAllowance: 0 }, /The lodge allows no guests/],
  ['the degree is raised', 'edit', { minDegree: 3 }, /no longer available/],
])(
  '%s while a change is queued: reverted, with a reason that stays',
  async (_, verb, changes, reason) => {
    const { phone, event, lodge, member, secretary, booked, sync } = await invited();
    await phone.setOnline(false);
    await openEvent(phone, event);
    await press(phone, 'Attend');
    await addGuest(phone, 'Ann Lee');
    await secretary[verb](event, changes);
    await phone.setOnline(true);
    await see(phone, reason);
    await gone(phone, /You are attending/);
    expect(await booked()).not.toContain('attending');

    await phone.relaunch();
    await phone.unlock(lodge, member);
    await sync();
    await see(phone, /“Regular meeting” \(attending with Ann Lee\) has been undone/);
    await press(phone, 'Dismiss');
    await gone(phone, REFUSED);
  },
);

test('two phones change one reply: the stale one is told, and shows the other’s', async () => {
  const { phone, event, lodgeId, signIn, booked } = await invited();
  const other = await signIn({ screens: false });
  await other.load('Services/events/replies').decline(lodgeId, event.id);
  await other.sync(lodgeId);

  await attendFromList(phone, event);
  await see(phone, /Your reply was changed elsewhere/);
  await see(phone, 'Change my reply');
  expect(await booked()).toEqual(['declined']);
});

test('the Secretary answers for him while his screen is open: a toast says why his guest went', async () => {
  const { phone, event, member, secretary, sync, booked } = await invited();
  await openEvent(phone, event);
  await press(phone, 'Attend');
  await seeSaved(phone);
  await sync();
  await secretary.answerFor(event, member, { status: 'attending', guests: guestsNamed('Bo Chan') });

  await type(phone, 'Guest’s name', 'Ann Lee');
  await press(phone, 'Add guest');
  await see(phone, 'Not saved');
  await see(phone, REFUSED);
  await see(phone, 'Bo Chan');
  expect(await booked()).toEqual(['attending', 'Bo Chan']);
});

test('he is warned when an unsent reply nears its deadline, and when it has passed', async () => {
  const { phone, event, lodge, member } = await invited({ rsvpDeadline: fromNow(5 * DAY) });
  const comeBackAfter = async (days) => {
    phone.moveClock(days * DAY);
    await phone.relaunch();
    await phone.unlock(lodge, member);
  };
  await phone.setOnline(false);
  await attendFromList(phone, event);
  await see(phone, NOT_SENT);
  expect(phone.screen.queryByText(/still on this phone/)).toBeNull();

  await comeBackAfter(4);
  await see(phone, /Find signal before then/);
  await openEvent(phone, event);
  await see(phone, /^Not sent yet. Replies close .* Find signal before then/);
  await comeBackAfter(2);
  await see(phone, /the lodge has not confirmed yours/);
});

test('a full disk is explained, and the reply stays as it was', async () => {
  const { phone, event, booked } = await invited();
  await see(phone, event.title);
  phone.disk.free = 0;
  await attendFromList(phone, event);
  await see(phone, 'Not saved');
  await see(phone, 'Reply needed');
  expect(await booked()).toEqual(['none']);
});
