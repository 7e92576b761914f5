import { DAY, HOUR, toWireTime } from '#protocol/time';
import { remindersFor } from './reminders';

const now = new Date(2027, 0, 11, 9).getTime();

function remindersOfEventAt(at) {
  const [rsvpDeadline, endAt] = [at, at + HOUR].map(toWireTime);
  const event = { id: 'event', rsvpDeadline, startAt: rsvpDeadline, endAt };
  return remindersFor([event], new Map(), { lodgeNow: now, phoneNow: now });
}

test('no reminder rings at night, whatever the hour of the deadline', () => {
  for (let deadline = now + 5 * DAY; deadline < now + 6 * DAY; deadline += HOUR / 2) {
    const [{ at }] = remindersOfEventAt(deadline);
    expect(new Date(at).getHours()).toBeGreaterThanOrEqual(8);
    expect(new Date(at).getHours()).toBeLessThan(21);
    expect(deadline - at).toBeGreaterThanOrEqual(DAY);
  }
});

test('the soonest reminders are kept, even where a distant event closes early', () => {
  const events = [10, 20, 5].map((closesInDays, index) => ({
    id: `closes in ${closesInDays}`,
    rsvpDeadline: toWireTime(now + closesInDays * DAY),
    startAt: toWireTime(now + (30 + index) * DAY),
  }));
  const kept = remindersFor(events, new Map(), { lodgeNow: now, phoneNow: now }, 2);
  expect(kept.map(({ eventId }) => eventId)).toEqual(['closes in 5', 'closes in 10']);
});

test('within a day of the deadline there is a last call, and none that is already past', () => {
  expect(remindersOfEventAt(now + 8 * HOUR)).toMatchObject([{ at: now + 5 * HOUR }]);
  expect(remindersOfEventAt(now + HOUR)).toEqual([]);
});
