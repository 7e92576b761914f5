import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { messageOf, send } from '#dev/http-client';
import { MAX_BODY_BYTES } from '#server/problem-replies';
import { kindOf } from '#test/support/lodge-server';
import { serveFilled, times } from '#test/support/served-lodge';

const JSON_TYPE = { 'content-type': 'application/json' };

const { cabletow, serving, adminToken } = await serveFilled(
  async (server) => ({ adminToken: await server.adminToken(await server.addLodge()) }),
  { NODE_OPTIONS: '--max-old-space-size=256' },
);
after(cabletow.remove);

const post = (body) =>
  send(serving.url, { method: 'POST', path: '/auth/login', headers: JSON_TYPE, body });

async function statusBeforeAnyBody(path, headers) {
  const request = http.request(serving.url + path, {
    method: 'POST',
    headers: { ...headers, 'content-length': 2 ** 32 },
  });
  request.flushHeaders();
  const [reply] = await once(request, 'response');
  request.destroy();
  return reply.statusCode;
}

test('a body past the limit is refused, with the limit named', async () => {
  const { body } = await post(JSON.stringify({ username: 'x'.repeat(MAX_BODY_BYTES) }));
  assert.equal(body.detail, 'The request’s body is over the limit of 64 KB.');
});

test('a huge body or upload is refused before any of it is sent', async () => {
  assert.equal(await statusBeforeAnyBody('/auth/login', JSON_TYPE), 413);
  const upload = { authorization: `Bearer ${adminToken}`, 'content-type': 'application/pdf' };
  assert.equal(await statusBeforeAnyBody('/admin/api/books?title=Huge', upload), 413);
});

test('the deepest nesting that fits, broken JSON and a poisoned key are each refused', async () => {
  const depth = MAX_BODY_BYTES / 2;
  const replies = await times(100, () => post('['.repeat(depth) + ']'.repeat(depth)));
  assert.deepEqual([...new Set(replies.map(kindOf))], ['invalid-input']);
  assert.equal(kindOf(await post('{"username":')), 'bad-request');
  assert.equal(kindOf(await post('{"__proto__":{"isAdmin":true}}')), 'bad-request');
});

test('sign-in calls past the rate are told to wait, and the server stays healthy', async () => {
  let last;
  for (let round = 0; round < 25; round += 1) last = await times(50, () => post('{}'));
  assert.deepEqual([...new Set(last.map(kindOf))], ['rate-limited']);
  assert.equal((await send(serving.url, messageOf('GET', '/health'))).status, 200);
});
