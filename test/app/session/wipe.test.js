import { DAY } from '#protocol/time';
import {
  atEveryWrite,
  devicesOf,
  newMember,
  reachCodeStep,
  revoke,
  server,
  sessionOf,
  signedIn,
  storedUnder,
  until,
  untilHeld,
  withBookAndUnsentReply,
} from './support';

async function expectWipedAndConfirmed({ phone, lodge, lodgeId }) {
  await until(async () => {
    const [licence] = await devicesOf(lodge);
    expect(licence.status).toBe('wiped');
    expect({ ...storedUnder(phone, lodgeId), ...storedUnder(phone, licence.id) }).toEqual({});
  });
}

test('killed at any point of a wipe, it finishes, and another lodge is byte for byte the same', async () => {
  const other = await withBookAndUnsentReply(await signedIn());
  const { phone } = other;
  await phone.relaunch();
  await phone.setOnline(true);
  const before = storedUnder(phone, other.lodgeId);

  await atEveryWrite(async (count) => {
    const visit = { ...(await newMember()), phone };
    const signIn = await reachCodeStep(phone, visit);
    await signIn.submitCode(await server.codeFor(visit.member));
    await phone.sync(visit.lodgeId);
    await revoke(visit.lodge, phone);
    const killed = await phone.killAtWrite(count, async () => {
      await phone.sync(visit.lodgeId);
      await sessionOf(phone, 'farewells').sendFarewells();
    });

    await phone.relaunch();
    await expectWipedAndConfirmed(visit);
    expect(phone.lodge(visit.lodgeId)).toMatchObject({ access: 'revoked', username: '' });
    expect(storedUnder(phone, other.lodgeId)).toEqual(before);
    return killed;
  });
});

test('a wipe destroys the keys before any file, and finishes with no signal', () =>
  atEveryWrite(async (count) => {
    const { phone, lodge, lodgeId } = await signedIn();
    const fileCount = phone.disk.files.size;
    await revoke(lodge, phone);
    await phone.killAtWrite(count + 1, () => phone.sync(lodgeId));
    const filesAreWhole = phone.disk.files.size === fileCount;
    const names = Object.keys(storedUnder(phone, lodgeId)).join();
    expect(filesAreWhole || !/session\.|unwrap\./.test(names)).toBe(true);

    await phone.setOnline(false);
    await phone.relaunch();
    expect(storedUnder(phone, lodgeId)).toEqual({});
    return filesAreWhole;
  }));

test('revoked while expired, the phone wipes without being unlocked', async () => {
  const visit = await withBookAndUnsentReply(await signedIn());
  const { phone, lodge, lodgeId } = visit;
  await server.moveClock(15 * DAY);
  await phone.relaunch();
  await phone.setOnline(true);
  await until(() => phone.lodge(lodgeId).status === 'signedOut');

  await revoke(lodge, phone);
  await phone.background();
  await phone.foreground();
  await expectWipedAndConfirmed(visit);
  expect(phone.holds(visit.member.username)).toEqual([]);
});

test('a lodge removed with no signal is gone at once, and hears of it later', async () => {
  const visit = await withBookAndUnsentReply(await signedIn());
  const { phone, lodge, lodgeId } = visit;
  await sessionOf(phone, 'biometrics').enableBiometrics(lodgeId);
  await revoke(lodge, phone);
  await sessionOf(phone, 'wipe').removeLodge(lodgeId);
  expect(phone.lodge(lodgeId)).toBeNull();
  expect(storedUnder(phone, lodgeId)).toEqual({});

  await phone.relaunch();
  await phone.setOnline(true);
  await expectWipedAndConfirmed(visit);
  await until(() => expect(phone.dump().keychain).toEqual({}));
  expect(phone.holds(lodgeId)).toEqual([]);
});

test('a sync that lands after its lodge was removed leaves nothing', async () => {
  const visit = await signedIn();
  const { phone, lodge, lodgeId } = visit;
  await server.admin(lodge, 'POST', '/admin/api/notices', { title: 'Dues', body: 'Now due.' });
  await server.proxy.add({ fault: 'hold-reply', path: '/sync' });
  const syncing = phone.sync(lodgeId);
  await untilHeld();

  await sessionOf(phone, 'wipe').removeLodge(lodgeId);
  await server.proxy.release();
  await syncing;
  await expectWipedAndConfirmed(visit);
  expect(phone.record(lodgeId, 'notices')).toBeUndefined();
});

test('a suspended lodge wipes nothing, and an ended membership wipes all', async () => {
  const visit = await signedIn();
  const { phone, lodge, lodgeId, member } = visit;
  const before = storedUnder(phone, lodgeId);
  await server.call('app.lodges.suspend', lodge.actor);
  await phone.sync(lodgeId);
  expect(phone.lodge(lodgeId)).toMatchObject({ access: 'open', suspended: true });
  expect(storedUnder(phone, lodgeId)).toEqual(before);

  await server.call('app.members.end', lodge.actor, member.id);
  await phone.sync(lodgeId);
  await expectWipedAndConfirmed(visit);
});
