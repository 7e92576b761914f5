import { HOUR, MINUTE } from '#protocol/time';
import { publishEvent, server, sessionOf, signedIn, unlocksOffline } from './support';

const wrongTry = ({ phone, lodge }) =>
  phone.unlock(lodge, { password: 'not his password' }).catch((error) => error);

async function enrolled(options) {
  const visit = await signedIn(options);
  await sessionOf(visit.phone, 'biometrics').enableBiometrics(visit.lodgeId);
  return visit;
}

const accessOf = (...visits) => visits.map(({ phone, lodgeId }) => phone.lodge(lodgeId).access);
const touchSensor = (phone) => sessionOf(phone, 'unlock').unlockWithBiometrics();

test.each([
  ['outer spaces', '  spaces all count  ', 'spaces all count'],
  ['emoji', 'compasses 📐 and 👨‍👩‍👧', 'compasses 📏 and 👨‍👩‍👧'],
  ['accents', 'très vénérable maître', 'tres venerable maitre'],
  ['256 characters', `${'é🔑ab'.repeat(63)}wxyz`, `${'é🔑ab'.repeat(63)}wxyZ`],
])(
  'a password with %s signs in and unlocks, in either Unicode form',
  async (kind, password, near) => {
    const visit = await signedIn({ password: password.normalize('NFC') });
    expect(await unlocksOffline(visit, password.normalize('NFD'))).toBe(true);
    expect(await unlocksOffline(visit, near)).toBe(false);

    await visit.phone.setOnline(true);
    await visit.phone.signIn(visit.lodge, { ...visit.member, password: password.normalize('NFD') });
    expect(await unlocksOffline(visit, password.normalize('NFC'))).toBe(true);
  },
);

test('unlocking shows the lists without waiting for a lodge that does not answer', async () => {
  const visit = await signedIn();
  const { phone, lodge, lodgeId, member } = visit;
  await publishEvent(visit);
  await server.proxy.add({ fault: 'hold-request' });
  phone.network.timeout = HOUR;

  await phone.relaunch();
  expect(phone.record(lodgeId, 'events')).toBeUndefined();
  await phone.unlock(lodge, member);
  expect(phone.record(lodgeId, 'events')).toHaveLength(1);
});

test('ten wrong passwords in a row, across restarts, need a full sign-in', async () => {
  const visit = await enrolled();
  const { phone, lodgeId, member } = visit;
  await wrongTry(visit);
  expect(await unlocksOffline(visit, member.password)).toBe(true);

  for (let attemptsLeft = 9; attemptsLeft > 0; attemptsLeft -= 1) {
    await phone.relaunch();
    expect((await wrongTry(visit)).facts).toEqual({ attemptsLeft });
  }
  expect((await wrongTry(visit)).kind).toBe('sign-in-needed');

  expect(await unlocksOffline(visit, member.password)).toBe(false);
  await touchSensor(phone);
  expect(phone.lodge(lodgeId)).toMatchObject({
    access: 'signedOut',
    signedOutReason: { kind: 'too-many-passwords' },
  });
});

test.each([
  ['4 minutes pass', 4 * MINUTE, 'open'],
  ['5 minutes pass', 5 * MINUTE, 'locked'],
  ['the clock is turned back', -HOUR, 'locked'],
])('in the background %s', async (what, ms, access) => {
  const { phone, lodgeId } = await signedIn();
  await phone.background();
  phone.moveClock(ms);
  await phone.setAppState('inactive');
  await phone.foreground();

  expect(phone.lodge(lodgeId).access).toBe(access);
  expect(phone.record(lodgeId, 'member') !== undefined).toBe(access === 'open');
});

describe('biometrics', () => {
  test('one prompt opens every enrolled lodge, and no other', async () => {
    const first = await enrolled();
    const { phone } = first;
    const visits = [first, await enrolled({ phone }), await signedIn({ phone })];
    expect(phone.biometrics.prompts).toBe(2);
    await phone.setOnline(false);
    await phone.relaunch();

    expect(await touchSensor(phone)).toBe('unlocked');
    expect(phone.biometrics.prompts).toBe(3);
    expect(accessOf(...visits)).toEqual(['open', 'open', 'locked']);
  });

  test('a changed set signs out the enrolled lodges alone, and he can enrol again', async () => {
    const first = await enrolled();
    const { phone } = first;
    const second = await signedIn({ phone });
    phone.biometrics.changeSet();
    await phone.relaunch();
    expect(await touchSensor(phone)).toBe('changed');
    expect(accessOf(first, second)).toEqual(['signedOut', 'locked']);

    await phone.signIn(first.lodge, first.member);
    await sessionOf(phone, 'biometrics').enableBiometrics(first.lodgeId);
    await phone.relaunch();
    await touchSensor(phone);
    expect(accessOf(first)).toEqual(['open']);
  });

  test('a cancelled enrolment changes nothing, and turning them off removes the key', async () => {
    const { phone, lodgeId } = await signedIn();
    const { enableBiometrics, disableBiometrics } = sessionOf(phone, 'biometrics');
    const before = phone.dump().keychain;
    phone.biometrics.answer = 'cancel';
    await expect(enableBiometrics(lodgeId)).rejects.toMatchObject({ kind: 'biometrics-refused' });
    expect(phone.lodge(lodgeId).biometrics).toBe(false);

    phone.biometrics.answer = 'accept';
    await enableBiometrics(lodgeId);
    await disableBiometrics(lodgeId);
    expect(phone.dump().keychain).toEqual(before);
  });
});
