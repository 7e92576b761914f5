import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ANSWERS_KEPT } from '#server/plugins/app/rsvps/first-answers';
import { newId } from '#server/random';
import { guestsNamed, secretaryOf } from '#test/support/event-fixtures';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();
const secretary = secretaryOf(server, lodge);
const member = await server.addMember(lodge, { degree: 1 });
const phone = await server.signIn(member);

const attending = (baseRevision, ...names) => ({
  operationId: newId(),
  baseRevision,
  status: 'attending',
  guests: guestsNamed(...names),
});
const put = (event, body) => phone.request('PUT', `/events/${event.id}/rsvp`, body);
const sync = async (since = '') => (await phone.request('GET', `/sync?since=${since}`)).body;
const bookedFor = async (event) =>
  (await secretary.lineOf(event, member)).guests.map(({ name }) => name);

test('a reply keeps names as typed, comes back in sync, and loses its guests when he cancels', async () => {
  const event = await secretary.publish();
  const { body: saved } = await put(event, attending(0, ' Seán  O’Neill ', '李明'));
  assert.deepEqual(await bookedFor(event), ['Seán  O’Neill', '李明']);
  assert.deepEqual(
    (await sync()).rsvps.find(({ eventId }) => eventId === event.id),
    saved,
  );

  const { body } = await put(event, { ...attending(1, '李明'), status: 'declined' });
  assert.deepEqual([body.status, body.guests, body.revision], ['declined', [], 2]);
});

test('three guests in one request with an allowance of two are refused whole', async () => {
  const event = await secretary.publish();
  const reply = await put(event, attending(0, 'Al', 'Bo', 'Cy'));
  assert.deepEqual([reply.status, kindOf(reply)], [409, 'too-many-guests']);
  assert.equal((await secretary.lineOf(event, member)).status, 'none');
});

test('a bad guest is named with the cause, and nothing changes', async () => {
  const event = await secretary.publish();
  const twinId = newId();
  for (const [guests, field, cause] of [
    [guestsNamed('A'), 'guests.0.name', /at least 2/],
    [guestsNamed('Al Lee', 'AL  LEE'), 'guests.1.name', /already on the guest list/],
    [[{ name: 'Al', dietaryNeeds: 'x'.repeat(201) }], 'guests.0.dietaryNeeds', /at most 200/],
    [guestsNamed('Al', 'Bo').map((guest) => ({ ...guest, id: twinId })), 'guests.1.id', /own/],
  ]) {
    const { status, body } = await put(event, { ...attending(0), guests });
    assert.deepEqual([status, body.errors[0].field], [422, field]);
    assert.match(body.detail, cause);
  }
  assert.equal((await secretary.lineOf(event, member)).status, 'none');
});

test('a repeated operation gets its first answer, even after the deadline', async () => {
  const event = await secretary.publish();
  const operations = [attending(0, 'Al'), attending(0, 'Bo'), attending(1, 'Cy')];
  const first = [];
  for (const operation of operations) first.push((await put(event, operation)).body);
  await secretary.close(event);

  for (const [index, operation] of operations.entries()) {
    assert.deepEqual((await put(event, operation)).body, first[index]);
  }
  const late = await put(event, attending(2));
  assert.deepEqual([late.status, kindOf(late)], [409, 'rsvp-closed']);
  assert.deepEqual(await bookedFor(event), ['Cy']);
});

test('the answers kept are bounded, and a forgotten operation is still not applied twice', async () => {
  const event = await secretary.publish();
  const oldest = attending(0, 'Al');
  await put(event, oldest);
  for (let revision = 1; revision < 3 * ANSWERS_KEPT; revision += 1) {
    await put(event, attending(revision));
    await put(event, attending(0));
  }
  const count = server.app.database.prepare('SELECT count(*) FROM rsvp_answers WHERE event_id = ?');
  assert.equal(count.pluck().get(event.id), 2 * ANSWERS_KEPT);
  assert.equal(kindOf(await put(event, oldest)), 'stale-reply');
});

test('of many changes from one revision, one wins and the rest get the current reply', async () => {
  const event = await secretary.publish();
  const replies = await Promise.all(
    ['Al', 'Bo', 'Cy', 'Di'].map((name) => put(event, attending(0, name))),
  );
  const [won, ...lost] = replies.toSorted((a, b) => a.status - b.status);
  assert.equal(won.status, 200);
  for (const reply of lost) assert.deepEqual([reply.status, reply.body.current], [409, won.body]);
});

test('an event above my degree, or another lodge’s, is absent from sync and cannot be answered', async () => {
  const above = await secretary.publish({ title: 'For Master Masons', minDegree: 3 });
  const foreign = await secretaryOf(server, await server.addLodge()).publish();
  const { body: unknown } = await put({ id: newId() }, attending(0));
  assert.equal(unknown.status, 404);
  for (const event of [above, foreign]) {
    assert.ok(!JSON.stringify(await sync()).includes(event.id));
    assert.deepEqual((await put(event, attending(0))).body, unknown);
  }
});

test('a cancelled event takes no reply from the member or the Secretary', async () => {
  const event = await secretary.publish();
  await secretary.cancel(event);
  assert.equal(kindOf(await put(event, attending(0))), 'event-cancelled');
  await assert.rejects(secretary.answerFor(event, member, { status: 'attending' }), {
    kind: 'event-cancelled',
  });
});

test('a lowered allowance keeps booked guests, flags them, and admits no new one', async () => {
  const event = await secretary.publish({ guestAllowance: 3 });
  await put(event, attending(0, 'Al', 'Bo', 'Cy'));
  await secretary.edit(event, { guestAllowance: 1 });

  const {
    totals,
    attending: [line],
  } = await secretary.attendance(event);
  assert.deepEqual([totals.guests, totals.guestsOverAllowance], [3, 2]);
  assert.match(line.note, /allowance fell to 1 guest/);
  assert.equal(kindOf(await put(event, attending(1, 'Al', 'Di'))), 'too-many-guests');
  await put(event, attending(1, 'Al', 'Cy'));
  assert.deepEqual(await bookedFor(event), ['Al', 'Cy']);
});

test('a raised degree is shown to both, reveals nothing new, and can be undone', async () => {
  const event = await secretary.publish({ title: 'Emergency meeting' });
  await put(event, attending(0, 'Al'));
  const { tag } = await sync();
  await secretary.edit(event, { minDegree: 3, title: 'Raising of Bro. Nance' });

  const changes = await sync(tag);
  const mine = changes.rsvps.find(({ eventId }) => eventId === event.id);
  assert.deepEqual(mine.excludedFrom, { title: 'Emergency meeting', startAt: event.startAt });
  assert.doesNotMatch(JSON.stringify(changes), /Nance/);
  const { totals, excluded } = await secretary.attendance(event);
  assert.deepEqual([totals.present, excluded[0].guests[0].name], [0, 'Al']);

  await secretary.edit(event, { minDegree: 1 });
  assert.equal((await secretary.attendance(event)).totals.present, 2);
});

test('the Secretary answers after the deadline, but only for his own members of the degree', async () => {
  const event = await secretary.publish();
  await secretary.close(event);
  const reply = { status: 'attending', guests: guestsNamed('Al') };
  assert.equal((await secretary.answerFor(event, member, reply)).byLodge, true);
  assert.deepEqual(await bookedFor(event), ['Al']);

  const stranger = await server.addMember(await server.addLodge());
  await assert.rejects(secretary.answerFor(event, stranger, reply), { kind: 'not-found' });
  const above = await secretary.publish({ minDegree: 2 });
  await assert.rejects(secretary.answerFor(above, member, reply), /below the degree/);
});
