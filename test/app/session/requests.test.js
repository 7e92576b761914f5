import { LICENCE_HEADER, TIME_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';
import { HOUR, MINUTE } from '#protocol/time';
import {
  attendingOf,
  NEW_PASSWORD,
  newPhone,
  onAnotherPhone,
  publishEvent,
  revoke,
  server,
  sessionOf,
  signedIn,
  unlocksOffline,
  untilHeld,
} from './support';

const lastRequest = async (filter) => (await server.proxy.requests(filter)).at(-1);
const attend = ({ phone, lodgeId }, event) =>
  phone.load('Services/events/replies').attend(lodgeId, event.id);
const asLodge = (status, body) => ({
  fault: 'answer',
  status,
  headers: { [TIME_HEADER]: Date.now() },
  body: JSON.stringify(body),
});

test('a replay, a changed body or query, another lodge’s licence and a bare token are refused', async () => {
  const other = await signedIn();
  const otherLicence = (await lastRequest({ path: '/sync' })).headers[LICENCE_HEADER];
  const visit = await signedIn({ phone: other.phone });
  const event = await publishEvent(visit);
  const answered = await lastRequest({ path: '/sync' });

  await server.proxy.add({ fault: 'lose-request' });
  await attend(visit, event);
  await visit.phone.sync(visit.lodgeId);
  visit.phone.kill();
  const [rsvp, sync] = [await lastRequest({ path: '/rsvp' }), await lastRequest({ path: '/sync' })];
  const { signature, ...unsigned } = rsvp.headers;

  for (const request of [
    answered,
    { ...sync, path: '/sync?since=changed' },
    { ...rsvp, body: rsvp.body.replace('attending', 'declined') },
    { ...rsvp, headers: { ...rsvp.headers, [LICENCE_HEADER]: otherLicence } },
    { ...rsvp, headers: unsigned },
  ]) {
    const { body } = await server.proxy.resend(request);
    expect(Problem.fromJSON(body).kind).toBe('bad-signature');
  }
  expect((await server.proxy.resend(rsvp)).body).toMatchObject({
    status: 'attending',
    revision: 1,
  });
});

test('a password change that the phone itself sends again, on a dropped line, succeeds', async () => {
  const visit = await signedIn();
  await server.proxy.add({ fault: 'send-twice', path: '/auth/password', times: 1 });
  await sessionOf(visit.phone, 'changePassword').changePassword(visit.lodgeId, {
    currentPassword: visit.member.password,
    newPassword: NEW_PASSWORD,
  });
  expect(await unlocksOffline(visit, NEW_PASSWORD)).toBe(true);
});

test.each([9, -9])('with the clock %d hours off all works, by the server’s time', async (hours) => {
  const visit = await signedIn({ phone: newPhone({ server, clockOffset: hours * HOUR }) });
  const { phone, lodge, lodgeId, member } = visit;
  const closing = (ms) => ({ rsvpDeadline: new Date(Date.now() + ms).toISOString() });
  const open = await publishEvent(visit, closing(HOUR));
  const closed = await publishEvent(visit, closing(-HOUR));

  await phone.setOnline(false);
  await phone.relaunch();
  await phone.unlock(lodge, member);
  await attend(visit, open);
  await expect(attend(visit, closed)).rejects.toMatchObject({ kind: 'rsvp-closed' });

  phone.moveClock(-2 * hours * HOUR);
  await phone.setOnline(true);
  expect(await phone.sync(lodgeId)).toBeNull();
  expect(await attendingOf(lodge, open)).toHaveLength(1);
  const drift = phone.load('Services/clock').lodgeNow(lodgeId) - Date.now();
  expect(Math.abs(drift)).toBeLessThan(MINUTE);
});

test('a proxy’s 401, its “revoked” or its own page neither signs out nor wipes', async () => {
  const visit = await signedIn();
  const { phone, lodgeId } = visit;
  await publishEvent(visit);
  const before = phone.dump();

  for (const answer of [
    { status: 401, body: 'Unauthorized' },
    { status: 403, body: JSON.stringify(new Problem('revoked')) },
    { status: 200, body: '<html>Welcome to the hall’s Wi-Fi</html>' },
    { ...asLodge(200), body: '<html>Welcome to the hall’s Wi-Fi</html>' },
    asLodge(401, new Problem('signed-out')),
    asLodge(403, new Problem('revoked', { verdict: 'not.a.verdict' })),
  ]) {
    await server.proxy.add({ fault: 'answer', path: '/sync', times: 1, ...answer });
    expect(await phone.sync(lodgeId)).toMatchObject({ reason: 'intercepted' });
  }
  await server.proxy.add(asLodge(401, new Problem('unknown-licence')));
  expect((await phone.sync(lodgeId)).message).toContain('sign in again');

  expect(phone.lodge(lodgeId).access).toBe('open');
  expect(phone.record(lodgeId, 'events')).toHaveLength(1);
  expect(phone.dump()).toEqual(before);
});

test('a true verdict that was meant for another request or licence wipes nothing', async () => {
  const visit = await signedIn();
  const { phone, lodge, lodgeId } = visit;
  const lost = (await onAnotherPhone(visit)).phone;
  await revoke(lodge, lost);
  const keys = await lost.load('Services/keychain').signingKeys.read(lodgeId);
  const { send } = lost.load('Services/client/send');
  const forLostPhone = await send(lodge, { path: '/licence/status' }, keys).catch((error) => error);

  const claims = { kind: 'revoked', licenceId: phone.lodge(lodgeId).licenceId, nonce: 'earlier' };
  const verdict = await server.call('app.lodges.sign', lodgeId, 'cabletow-verdict', claims);
  for (const refusal of [forLostPhone, new Problem('revoked', { verdict })]) {
    await server.proxy.add({ ...asLodge(403, refusal), path: '/sync', times: 1 });
    expect(await phone.sync(lodgeId)).toMatchObject({ reason: 'intercepted' });
  }
  expect(phone.lodge(lodgeId).access).toBe('open');
});

test('no signal, a slow lodge, a server that is down and a bad certificate are each named', async () => {
  const { phone, lodgeId } = await signedIn();
  const reason = async () => (await phone.sync(lodgeId)).reason;

  await server.proxy.add({ fault: 'answer', path: '/sync', status: 502, times: 1 });
  expect(await reason()).toBe('no-answer');
  await server.proxy.add({ fault: 'lose-request', path: '/sync', times: 1 });
  expect(await reason()).toBe('no-answer');
  await server.proxy.add({ fault: 'hold-request' });
  phone.network.timeout = 50;
  expect(await reason()).toBe('timeout');
  phone.network.trustsCertificate = false;
  expect(await reason()).toBe('certificate');
  await phone.setOnline(false);
  expect(await reason()).toBe('offline');
});

test('lodge A’s reply arrives after a switch to B, and lands in A', async () => {
  const a = await signedIn();
  const b = await signedIn({ phone: a.phone });
  const { switchLodge } = sessionOf(a.phone, 'switchLodge');
  switchLodge(a.lodgeId);

  await server.proxy.add({ fault: 'hold-reply', path: '/sync', times: 1 });
  const syncing = publishEvent(a);
  await untilHeld();
  switchLodge(b.lodgeId);
  await server.proxy.release();
  await syncing;

  expect(a.phone.record(a.lodgeId, 'events')).toHaveLength(1);
  expect(a.phone.record(b.lodgeId, 'events')).toHaveLength(0);
});

test('a slow “signed out” about the old session does not end the new one', async () => {
  const { phone, lodge, lodgeId, member } = await signedIn();
  await server.call('app.sessions.endAll');
  await phone.sync(lodgeId);
  await server.proxy.add({ fault: 'hold-reply', path: '/licence/status' });
  const checking = phone.load('Services/status').checkStatus(lodgeId);
  await untilHeld();

  await phone.signIn(lodge, member);
  await server.proxy.release();
  await checking;
  expect(phone.lodge(lodgeId).access).toBe('open');
});
