import { SIGN_OUT_REASONS } from '#protocol/signing';
import { MINUTE } from '#protocol/time';
import {
  atEveryWrite,
  attendingOf,
  expectNothingLost,
  NEW_PASSWORD,
  newPhone,
  onAnotherPhone,
  publishEvent,
  reachCodeStep,
  server,
  sessionOf,
  signedIn,
  unlocksOffline,
  untilAccess,
  untilHeld,
  withBookAndUnsentReply,
} from './support';

const CHANGE = { method: 'POST', path: '/auth/password' };

const change = ({ phone, lodgeId, member }, passwords) =>
  sessionOf(phone, 'changePassword').changePassword(lodgeId, {
    currentPassword: member.password,
    newPassword: NEW_PASSWORD,
    ...passwords,
  });

async function changeMeets(fault, visit, passwords) {
  await server.proxy.add({ ...CHANGE, fault, times: 1 });
  await expect(change(visit, passwords)).rejects.toMatchObject({ kind: 'unreachable' });
}

const whichUnlock = async (visit) => ({
  old: await unlocksOffline(visit, visit.member.password),
  new: await unlocksOffline(visit, NEW_PASSWORD),
});

test('this phone stays in, with its biometrics, and his other lodge keeps its own password', async () => {
  const visit = await signedIn();
  const { phone, lodgeId } = visit;
  const otherLodge = await signedIn({ phone });
  await sessionOf(phone, 'biometrics').enableBiometrics(lodgeId);
  await change(visit);
  expect(await phone.sync(lodgeId)).toBeNull();

  expect(await whichUnlock(visit)).toEqual({ old: false, new: true });
  expect(await whichUnlock(otherLodge)).toEqual({ old: true, new: false });
  await sessionOf(phone, 'unlock').unlockWithBiometrics();
  expect(phone.lodge(lodgeId).access).toBe('open');
});

test('the reply is lost: the retry succeeds, even after a sync has settled it', async () => {
  const visit = await signedIn();
  await onAnotherPhone(visit);
  await changeMeets('lose-reply', visit);
  await visit.phone.sync(visit.lodgeId);

  expect(await change(visit)).toEqual({ signedOutDevices: 1 });
  expect(await whichUnlock(visit)).toEqual({ old: false, new: true });
});

test('the reply is lost and he never retries: the next sync leaves only the new password', async () => {
  const visit = await signedIn();
  await changeMeets('lose-reply', visit);
  expect(await whichUnlock(visit)).toEqual({ old: true, new: true });

  await visit.phone.setOnline(true);
  await visit.phone.sync(visit.lodgeId);
  expect(await whichUnlock(visit)).toEqual({ old: false, new: true });
});

test('the request is lost: in time only the old password is left', async () => {
  const visit = await signedIn();
  await changeMeets('lose-request', visit);
  await server.moveClock(11 * MINUTE);
  await visit.phone.sync(visit.lodgeId);
  expect(await whichUnlock(visit)).toEqual({ old: true, new: false });
});

test('killed at any point, the password that the lodge holds unlocks, and nothing is lost', () =>
  atEveryWrite(async (count) => {
    const visit = await withBookAndUnsentReply(await signedIn());
    const { phone, member } = visit;
    await phone.setOnline(true);
    await phone.sync(visit.lodgeId);
    await server.proxy.clear();
    const killed = await phone.killAtWrite(count, () => change(visit));

    const changed = (await server.proxy.requests(CHANGE)).length > 0;
    expect(await unlocksOffline(visit, changed ? NEW_PASSWORD : member.password)).toBe(true);
    await phone.setOnline(true);
    await expectNothingLost(visit);
    expect(await whichUnlock(visit)).toEqual({ old: !changed, new: changed });
    return killed;
  }));

test('a wrong current password or no signal gives the new one no way in', async () => {
  const visit = await signedIn();
  const guess = { currentPassword: 'only a guess at it' };
  await expect(change(visit, guess)).rejects.toMatchObject({ kind: 'wrong-password' });
  await changeMeets('lose-request', visit, guess);
  await visit.phone.setOnline(false);
  await expect(change(visit)).rejects.toMatchObject({ kind: 'connection-needed' });

  expect(await whichUnlock(visit)).toEqual({ old: true, new: false });
});

test('two phones change it at once: one wins, and the other is signed out', async () => {
  const first = await signedIn();
  const visits = [first, await onAnotherPhone(first)];
  const passwords = ['chosen on the first', 'chosen on the second'];
  await server.proxy.add({ ...CHANGE, fault: 'hold-request', times: 2 });
  const racing = Promise.allSettled(
    visits.map((visit, index) => change(visit, { newPassword: passwords[index] })),
  );
  await untilHeld(2);
  await server.proxy.release();

  const outcomes = (await racing).map(({ status }) => status);
  const [winner, loser] = [outcomes.indexOf('fulfilled'), outcomes.indexOf('rejected')];
  expect([winner, loser].sort()).toEqual([0, 1]);
  await visits[loser].phone.sync(first.lodgeId);
  expect(visits[loser].phone.lodge(first.lodgeId).access).toBe('signedOut');
  expect(await unlocksOffline(visits[winner], passwords[winner])).toBe(true);
  await visits[loser].phone.signIn(first.lodge, { ...first.member, password: passwords[winner] });
});

test('a sign-in half done with the old password cannot finish', async () => {
  const visit = await signedIn();
  const signIn = await reachCodeStep(newPhone({ server }), visit);
  await change(visit);

  const answer = signIn.submitCode(await server.codeFor(visit.member));
  await expect(answer).rejects.toMatchObject({ kind: 'challenge-over' });
  expect(signIn.currentFlow().step).toBe('credentials');
});

describe('the other phone is signed out, and told why, by', () => {
  async function afterChangeElsewhere(prepare) {
    const visit = await signedIn();
    const other = await onAnotherPhone(visit);
    const act = await prepare(other);
    await change(visit);
    expect(other.phone.lodge(other.lodgeId).status).toBe('active');

    await act();
    await untilAccess(other.phone, other.lodgeId, 'signedOut');
    expect(other.phone.lodge(other.lodgeId).signedOutReason.message).toBe(
      SIGN_OUT_REASONS['password-changed'],
    );
  }

  test('an RSVP', () =>
    afterChangeElsewhere(async (other) => {
      const event = await publishEvent(other);
      return () => other.phone.load('Services/events/replies').attend(other.lodgeId, event.id);
    }));

  test('an unlock with a connection', () =>
    afterChangeElsewhere(({ phone, lodge, lodgeId, member }) => {
      sessionOf(phone, 'lock').lockLodge(lodgeId);
      return () => phone.unlock(lodge, member);
    }));
});

test('the other phone opens to nothing old, and sends its queued RSVP once he signs in', async () => {
  const visit = await signedIn();
  const other = await withBookAndUnsentReply(await onAnotherPhone(visit));
  const { phone, lodge, lodgeId, member, event } = other;
  await sessionOf(phone, 'biometrics').enableBiometrics(lodgeId);
  await change(visit);

  await phone.setOnline(true);
  await untilAccess(phone, lodgeId, 'signedOut');
  expect(phone.lodge(lodgeId).signedOutReason.message).toContain('changed on another device');
  expect(await whichUnlock(other)).toEqual({ old: false, new: false });
  await sessionOf(phone, 'unlock').unlockWithBiometrics();
  expect(phone.lodge(lodgeId)).toMatchObject({ access: 'signedOut', unsentCount: 1 });
  expect(await attendingOf(lodge, event)).toHaveLength(0);

  await phone.setOnline(true);
  await phone.signIn(lodge, { ...member, password: NEW_PASSWORD });
  await expectNothingLost(other);
});
