import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '#protocol/time';
import { fromNow, secretaryOf } from '#test/support/event-fixtures';
import { startLodgeServer } from '#test/support/lodge-server';

const server = await startLodgeServer();
after(() => server.stop());
const newSecretary = async () => secretaryOf(server, await server.addLodge());
const secretary = await newSecretary();

const timesOf = ({ startAt, endAt, rsvpDeadline }) =>
  [startAt, endAt, rsvpDeadline].map((instant) => instant.slice(5, 16));

test('18:30 in London is 18:30Z on 24 March 2027 and 17:30Z a week later', async () => {
  const winter = await secretary.publish({ startAt: '24 March 2027 18:30' });
  const summer = await secretary.publish({ startAt: '31 March 2027 18:30' });
  assert.deepEqual(timesOf(winter), ['03-24T18:30', '03-24T21:30', '03-24T18:30']);
  assert.deepEqual(timesOf(summer), ['03-31T17:30', '03-31T20:30', '03-31T17:30']);
});

test('the end and the deadline move with the start, by the wall clock', async () => {
  const event = await secretary.publish({
    startAt: '2027-03-24T18:30',
    endAt: '10pm',
    rsvpDeadline: '19 March 2027',
  });
  assert.deepEqual(timesOf(event), ['03-24T18:30', '03-24T22:00', '03-19T23:59']);
  const moved = await secretary.edit(event, { startAt: '2027-03-31T18:30' });
  assert.deepEqual(timesOf(moved), ['03-31T17:30', '03-31T21:00', '03-26T23:59']);
  const onTheDay = await secretary.edit(event, { rsvpDeadline: '31 March 2027' });
  assert.equal(onTheDay.rsvpDeadline, moved.startAt);
});

test('an edit notes the last change to each field, and a form sent back unchanged notes none', async () => {
  const event = await secretary.publish({
    startAt: '2027-03-24T18:30:15Z',
    location: 'Hall',
    description: 'One\nTwo',
  });
  const form = { startAt: '2027-03-24T18:30', location: ' Hall ', description: 'One\r\nTwo' };
  assert.deepEqual(await secretary.edit(event, form), event);

  await secretary.edit(event, { location: 'Club', guestAllowance: 1 });
  const { changes } = await secretary.edit(event, { location: 'Hotel' });
  assert.deepEqual(
    changes.map(({ field, was }) => `${field} ${was}`),
    ['guestAllowance 2', 'location Club'],
  );
});

test('bad details name the field and the cause, and publish nothing', async () => {
  const fresh = await newSecretary();
  for (const [details, message] of [
    [{ title: '  ' }, /^title is required/],
    [{ startAt: '28 March 2027 01:30' }, /^startAt .* clocks go forward/],
    [{ endAt: fromNow(DAY) }, /^endAt must be after the start/],
    [{ rsvpDeadline: fromNow(30 * DAY) }, /^rsvpDeadline must not be after/],
    [{ guestAllowance: -1 }, /^guestAllowance must be 0 or more/],
    [{ summonsFileId: 'no-such-file' }, /^summonsFileId is not one of/],
  ]) {
    await assert.rejects(fresh.publish(details), { kind: 'invalid-input', message });
  }
  assert.deepEqual(await fresh.list('all'), []);
});

test('an event under way is still upcoming, and past ones come newest first', async () => {
  const fresh = await newSecretary();
  for (const hours of [48, -1, -96, -48]) {
    await fresh.publish({ title: `${hours}`, startAt: fromNow(hours * HOUR) });
  }
  const titles = async (when) => (await fresh.list(when)).map(({ title }) => title);
  assert.deepEqual(await titles('upcoming'), ['-1', '48']);
  assert.deepEqual(await titles('past'), ['-48', '-96']);
});

test('another lodge’s Secretary can neither see nor change an event', async () => {
  const [event, other] = [await secretary.publish(), await newSecretary()];
  for (const attempt of [other.attendance, other.close, other.cancel]) {
    await assert.rejects(attempt(event), { kind: 'not-found' });
  }
});
