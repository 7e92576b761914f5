import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TIME_HEADER } from '#protocol/headers';
import { coveredFields } from '#protocol/signing';
import { HOUR, MINUTE } from '#protocol/time';
import { startLodgeServer } from '#test/support/lodge-server';
import { assertSignedIn, atOnce, refused } from '#test/support/sign-in-steps';

const server = await startLodgeServer();
after(() => server.stop());
const lodge = await server.addLodge();
const member = await server.addMember(lodge);
const phone = await server.signIn(member);
const outsider = await server.signIn(await server.addMember(await server.addLodge()));

const signSync = (options) => phone.sign('GET', '/sync', undefined, options);
const syncWith = async (options) => phone.send(await signSync(options));

test('a request with no signature, or a mangled one, is refused', async () => {
  const message = await signSync();
  const { Signature, 'Signature-Input': input, ...unsigned } = message.headers;
  const variants = [
    unsigned,
    { ...unsigned, Signature },
    { ...message.headers, Signature: 'sig=:AAAA:' },
    { ...message.headers, Signature: '(((' },
    { ...message.headers, 'Signature-Input': input.replace('nonce="', 'nonce="x') },
    { ...message.headers, 'Signature-Input': 'sig=1' },
    { ...message.headers, 'Signature-Input': '' },
    { ...message.headers, 'Signature-Input': `${input};nonce="another"` },
    { ...message.headers, 'Signature-Input': `${input}, ${input.replace('nonce="', 'nonce="x')}` },
    { ...message.headers, Signature: 'sig=64' },
    { ...message.headers, Signature: Signature.replace('sig=', 'other=') },
  ];
  for (const headers of variants)
    await refused('bad-signature', phone.send({ ...message, headers }));
  assert.equal((await phone.send(message)).status, 200);
});

test('a signature that leaves out any field is refused', async () => {
  const required = coveredFields((await signSync()).headers);
  assert.equal(required.length, 6);
  for (const omitted of required) {
    const fields = required.filter((field) => field !== omitted);
    await refused('bad-signature', syncWith({ fields }), omitted);
  }
});

test('a changed body, query, path or method is refused, and nothing changes', async () => {
  const other = await server.signIn(member);
  const write = await phone.sign('POST', '/devices/sign-out-others', { password: 'a guess' });
  const body = JSON.stringify({ password: member.password });
  await refused('bad-signature', phone.send({ ...write, body }));

  const read = await phone.sign('GET', '/sync?since=a');
  await refused('bad-signature', phone.send({ ...read, path: '/sync?since=b' }));
  await refused('bad-signature', phone.send({ ...read, path: '/devices?since=a' }));
  const harmless = await phone.sign('GET', '/licence');
  await refused('bad-signature', phone.send({ ...harmless, method: 'DELETE' }));
  await Promise.all([phone, other].map(assertSignedIn));
});

test('a token without its key, or with another licence, is refused', async () => {
  const sibling = await server.signIn(member);
  await refused('bad-signature', syncWith({ deviceKeys: outsider.deviceKeys }));
  await refused('bad-signature', syncWith({ licenceToken: outsider.licenceToken }));
  for (const { deviceKeys, licenceToken } of [outsider, sibling]) {
    await refused('signed-out', syncWith({ deviceKeys, licenceToken }));
  }
});

test('a licence that the lodge did not issue is unknown, and gets no verdict', async () => {
  const [header, payload] = phone.licenceToken.split('.');
  const forged = [header, payload, outsider.licenceToken.split('.')[2]].join('.');
  for (const licenceToken of [forged, 'nonsense', null]) {
    assert.equal((await refused('unknown-licence', syncWith({ licenceToken }))).verdict, undefined);
  }
});

for (const [clock, offset] of [
  ['right', 0],
  ['slow', -4 * MINUTE],
  ['fast', 4 * MINUTE],
]) {
  test(`a request from a phone whose clock is ${clock} works once, even sent twenty times at once`, async () => {
    const message = await signSync({ created: Date.now() + offset, nonce: clock });
    const replies = await atOnce(20, () => phone.send(message));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, ...Array(19).fill(400)]);
    await refused('bad-signature', syncWith({ created: Date.now() - MINUTE, nonce: clock }));
  });
}

test('the phone’s clock is 9 hours off, either way: it is told the time, and that works', async () => {
  for (const offset of [9 * HOUR, -9 * HOUR]) {
    const reply = await syncWith({ created: Date.now() + offset });
    await refused('clock-skew', reply);
    assert.equal((await syncWith({ created: Number(reply.headers[TIME_HEADER]) })).status, 200);
  }
});

test('a replay fails after a restart, and the phone gets through on its one retry', async () => {
  const [present, postdated] = [
    await signSync(),
    await signSync({ created: Date.now() + 2 * MINUTE }),
  ];
  for (const message of [present, postdated]) assert.equal((await phone.send(message)).status, 200);
  await server.restart();

  const reply = await phone.send(present);
  await refused('clock-skew', reply);
  assert.equal((await syncWith({ created: Number(reply.headers[TIME_HEADER]) })).status, 200);

  await refused('bad-signature', phone.send(postdated));
  server.moveClock(3 * MINUTE);
  await refused('bad-signature', phone.send(postdated));
});

test('phones still get through after the server’s clock is put back', async () => {
  server.moveClock(-HOUR);
  await assertSignedIn(phone);
});
