import { inspect } from 'node:util';
import { Platform } from 'react-native';
import { placesHolding } from '#test/app/support/storage';
import {
  atEveryWrite,
  BOOK_LINE,
  GUEST,
  NEW_PASSWORD,
  newMember,
  newPhone,
  publishEvent,
  server,
  sessionOf,
  signedIn,
  unlocksOffline,
  withBookAndUnsentReply,
} from './support';

const publishNotice = (lodge, title) =>
  server.admin(lodge, 'POST', '/admin/api/notices', { title, body: 'Dues are now due.' });

afterEach(() => jest.restoreAllMocks());

test('no password, token, key, guest or book is ever in storage, Redux or a log', async () => {
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  const phone = await newPhone({ server }).launch();
  const visit = { ...(await newMember()), phone };
  const { lodge, lodgeId, member } = visit;
  const moments = [];
  const remember = () => {
    const flow = sessionOf(phone, 'signInFlow').currentFlow();
    moments.push({
      ...phone.dump(),
      memory: { state: JSON.stringify([phone.reduxState(), flow]) },
    });
  };
  phone.load('Store/store').store.subscribe(remember);

  await phone.signIn(lodge, member);
  await sessionOf(phone, 'biometrics').enableBiometrics(lodgeId);
  await withBookAndUnsentReply(visit);
  await phone.setOnline(true);
  const passwords = { currentPassword: member.password, newPassword: NEW_PASSWORD };
  const change = () => sessionOf(phone, 'changePassword').changePassword(lodgeId, passwords);
  await server.proxy.add({ fault: 'lose-reply', path: '/auth/password', times: 1 });
  const error = await change().catch((thrown) => thrown);
  remember();
  await change();
  remember();

  const app = inspect([error, logs.map(({ mock }) => mock.calls)], { depth: 10 });
  moments.push({ log: { app, server: await server.log() } });
  const { vaultKey, sessionToken } = phone.load('Services/vault/openVaults').vaultOf(lodgeId);
  const find = (secret) => moments.flatMap((places) => placesHolding(places, secret));
  const secrets = [sessionToken, vaultKey, GUEST, BOOK_LINE, member.displayName, 'Installation'];
  expect([...Object.values(passwords), ...secrets].flatMap(find)).toEqual([]);
  expect(find(lodge.name)).not.toEqual([]);
});

test('keys are for this device only, and on iOS the files are left out of backups', async () => {
  const { phone, lodgeId } = await signedIn();
  await sessionOf(phone, 'biometrics').enableBiometrics(lodgeId);
  for (const item of phone.keychain.values()) {
    expect(item.keychainAccessible).toContain('this device only');
  }
  const folder = '/document/lodges';
  expect([...phone.disk.files.keys()].filter((name) => !name.startsWith(folder))).toEqual([]);
  expect([...phone.disk.leftOutOfBackups]).toEqual(Platform.OS === 'ios' ? [folder] : []);
});

test('killed at any point of a sync, each list is the old or the new, and then catches up', async () => {
  const visit = await signedIn();
  const { phone, lodge, lodgeId, member } = visit;
  await atEveryWrite(async (count) => {
    await publishNotice(lodge, `Notice ${count}`);
    const killed = await phone.killAtWrite(count, () => phone.sync(lodgeId));
    await unlocksOffline(visit, member.password);
    expect([count - 1, count]).toContain(phone.record(lodgeId, 'notices').length);

    await phone.setOnline(true);
    await phone.sync(lodgeId);
    expect(phone.record(lodgeId, 'notices')).toHaveLength(count);
    return killed;
  });
});

test.each([0, 60])(
  'with %d bytes of disk left he is told, and the old lists are whole',
  async (free) => {
    const visit = await signedIn();
    const { phone, lodgeId, member } = visit;
    await publishEvent(visit);
    phone.disk.free = free;
    await publishEvent(visit);
    expect(await phone.sync(lodgeId)).toMatchObject({ kind: 'disk-full' });
    await unlocksOffline(visit, member.password);
    expect(phone.record(lodgeId, 'events')).toHaveLength(1);

    phone.disk.free = 1024 ** 3;
    await phone.setOnline(true);
    await phone.sync(lodgeId);
    expect(phone.record(lodgeId, 'events')).toHaveLength(2);
  },
);

test.each([
  ['emptied by a power cut', () => Buffer.alloc(0)],
  ['swapped for another', (files, name) => files.get(name.replace('events', 'member'))],
])('a record %s is not believed, and is fetched again', async (how, damage) => {
  const visit = await signedIn();
  const { phone, lodgeId, member } = visit;
  await publishEvent(visit);
  const name = `/document/lodges/${lodgeId}/record.events`;
  phone.disk.files.set(name, damage(phone.disk.files, name));

  expect(await unlocksOffline(visit, member.password)).toBe(true);
  expect(phone.record(lodgeId, 'events')).toBeUndefined();
  await phone.setOnline(true);
  await phone.sync(lodgeId);
  expect(phone.record(lodgeId, 'events')).toHaveLength(1);
});
