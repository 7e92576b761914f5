import { TIME_HEADER } from '#protocol/headers';
import { startRemoteServer } from '#test/support/remote-server';
import { newMember, newPhone, server, sessionOf } from './support';

const lookUp = (phone, number) => sessionOf(phone, 'activation').lookUpLodge(number);

test('the 11th lookup in 10 minutes is told how long to wait, after a restart too', async () => {
  const phone = await newPhone({ server }).launch();
  for (let tries = 0; tries < 10; tries += 1) {
    await expect(lookUp(phone, 'NONE99')).rejects.toThrow('No lodge found');
  }
  await phone.relaunch();

  const refusal = await lookUp(phone, 'NONE99').catch((error) => error);
  expect(refusal.kind).toBe('rate-limited');
  expect(refusal.facts.retryAfter).toBeGreaterThan(8 * 60);
});

test('40 phones on one address all get in', async () => {
  const lodge = await server.addLodge();
  const phones = Array.from({ length: 40 }, () => newPhone({ server }));
  for (let first = 0; first < phones.length; first += 8) {
    const row = phones.slice(first, first + 8);
    await Promise.all(row.map(async (phone) => phone.signIn(lodge, await server.addMember(lodge))));
  }
  expect(phones.map((phone) => phone.lodge(lodge.lodgeId).access)).toEqual(Array(40).fill('open'));
});

test('a lodge on a second server is found on the first, which then hears nothing more', async () => {
  const second = await startRemoteServer();
  const phone = newPhone({ server });
  try {
    const lodge = await second.addLodge({ number: 'AFAR1' });
    const member = await second.addMember(lodge, { displayName: 'Edwin Marsh' });
    await server.call('app.lodges.link', 'AFAR1', second.url);
    await phone.signIn(lodge, member, second);

    expect(phone.record(lodge.lodgeId, 'member').displayName).toBe('Edwin Marsh');
    expect(await server.proxy.requests()).toMatchObject([{ path: '/lodges/lookup?number=AFAR1' }]);
  } finally {
    phone.kill();
    await second.stop();
  }
});

test.each([
  ['an id that is a path', { lodgeId: '../../other-lodge' }],
  ['an address that is not an origin', { apiBase: 'http://127.0.0.1/lodge' }],
  ['a crest that is a file on the phone', { crestUrl: 'file:///document/crest.png' }],
  ['no signing key', { signingKey: null }],
])('a lookup that answers with %s is refused', async (fault, fields) => {
  const { lodge } = await newMember();
  const body = JSON.stringify({ ...lodge, ...fields });
  const headers = { [TIME_HEADER]: Date.now() };
  await server.proxy.add({ fault: 'answer', status: 200, headers, body });

  const phone = await newPhone({ server }).launch();
  await expect(lookUp(phone, lodge.lodgeNumber)).rejects.toMatchObject({ kind: 'untrusted-lodge' });
});

test('a build whose lookup is HTTPS allows a lodge nothing less', () => {
  const { isAllowedUrl } = newPhone().load('Config/lookup');
  expect(isAllowedUrl('https://lodge.example')).toBe(true);
  expect(isAllowedUrl('http://lodge.example')).toBe(false);
});
