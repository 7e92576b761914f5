import { DAY } from '#protocol/time';
import { copyStorage, restoreStorage } from '#test/app/support/storage';
import {
  devicesOf,
  expectNothingLost,
  newPhone,
  server,
  sessionOf,
  signedIn,
  storedUnder,
  unlocksOffline,
  until,
  untilAccess,
  withBookAndUnsentReply,
} from './support';

const inUse = async () => withBookAndUnsentReply(await signedIn());

test('after 14 days of no use he signs in again, on the same licence, and has lost nothing', async () => {
  const visit = await inUse();
  const { phone, lodge, lodgeId, member } = visit;
  await server.moveClock(14 * DAY);
  phone.moveClock(14 * DAY + 5000);
  expect(await unlocksOffline(visit, member.password)).toBe(false);
  expect(phone.lodge(lodgeId)).toMatchObject({
    access: 'signedOut',
    signedOutReason: { kind: 'session-expired' },
    username: member.username,
  });

  await phone.setOnline(true);
  await until(() => phone.lodge(lodgeId).status === 'signedOut');
  await phone.signIn(lodge, member);
  await expectNothingLost(visit);
  expect(await devicesOf(lodge)).toHaveLength(1);
});

test('a clock that jumps a year deletes nothing, and the lodge’s time puts it right', async () => {
  const visit = await inUse();
  const { phone, lodge, lodgeId, member } = visit;
  const before = storedUnder(phone, lodgeId);
  phone.moveClock(365 * DAY);
  expect(await unlocksOffline(visit, member.password)).toBe(false);
  expect(storedUnder(phone, lodgeId)).toEqual(before);

  await phone.setOnline(true);
  await untilAccess(phone, lodgeId, 'locked');
  await phone.unlock(lodge, member);
  await expectNothingLost(visit);
});

test('signing out with no signal shuts the lodge, and signing in brings it all back', async () => {
  const visit = await inUse();
  await sessionOf(visit.phone, 'signOut').signOut(visit.lodgeId);
  expect(await unlocksOffline(visit, visit.member.password)).toBe(false);

  await visit.phone.setOnline(true);
  await visit.phone.signIn(visit.lodge, visit.member);
  await expectNothingLost(visit);
});

test('signing out ends the session at the lodge too', async () => {
  const { phone, lodge, lodgeId } = await signedIn();
  await sessionOf(phone, 'signOut').signOut(lodgeId);
  await until(async () => expect(await devicesOf(lodge)).toMatchObject([{ status: 'signedOut' }]));
});

test('restored to a new phone with no secure-store items, it asks for a sign-in', async () => {
  const { phone: old, lodge, lodgeId, member } = await inUse();
  const phone = newPhone({ server });
  restoreStorage(phone, { ...copyStorage(old), keychain: {} });

  await phone.launch();
  expect(phone.lodge(lodgeId).signedOutReason.kind).toBe('keys-missing');
  await phone.signIn(lodge, member);
  expect(phone.record(lodgeId, 'events')).toHaveLength(1);
  expect(phone.lodge(lodgeId).unsentCount).toBe(0);
});

test('what an earlier install left in the keychain is purged', async () => {
  const { phone, lodgeId } = await signedIn();
  await sessionOf(phone, 'biometrics').enableBiometrics(lodgeId);
  const reinstalled = newPhone({ server });
  restoreStorage(reinstalled, { keychain: copyStorage(phone).keychain });

  await reinstalled.launch();
  expect(reinstalled.dump().keychain).toEqual({});
});

test('started in the background on a locked phone, it still hears from the lodge', async () => {
  const visit = await signedIn();
  const { phone, lodgeId } = visit;
  phone.handset.screenLocked = true;
  await phone.relaunch();
  expect(await phone.load('Services/status').checkStatus(lodgeId)).toMatchObject({ routes: [] });

  phone.handset.screenLocked = false;
  expect(await unlocksOffline(visit, visit.member.password)).toBe(true);
});
