import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { publisherOf } from '#test/support/documents';
import { kindOf, startLodgeServer } from '#test/support/lodge-server';

const server = await startLodgeServer();
after(() => server.stop());

async function newWriter(lodge, details) {
  const phone = await server.signIn(await server.addMember(lodge, details));
  const usual = { category: 'question', subject: 'Dress', body: 'Is it dark suits?' };
  return {
    send: (changes) =>
      phone.request('POST', '/feedback', { id: randomUUID(), ...usual, ...changes }),
    history: async () => (await phone.request('GET', '/sync')).body.feedback,
  };
}

async function setUp(details) {
  const lodge = await server.addLodge();
  return { lodge, ...publisherOf(server, lodge), ...(await newWriter(lodge, details)) };
}

test('feedback reaches the admins, and their answer reaches its writer alone', async () => {
  const { lodge, admin, send, history } = await setUp({ displayName: 'Colin Trelawney' });
  const { id, status } = (await send()).body;
  assert.equal(status, 'sent');
  assert.equal((await admin('GET', 'feedback'))[0].memberName, 'Colin Trelawney');

  const stranger = publisherOf(server, await server.addLodge());
  assert.deepEqual(await stranger.admin('GET', 'feedback'), []);
  await assert.rejects(
    stranger.admin('PUT', `feedback/${id}/reply`, { reply: 'No.' }),
    /no longer/,
  );

  await admin('PUT', `feedback/${id}/reply`, { reply: ' Yes.\r\nWith a black tie. ' });
  const [answered] = await history();
  assert.deepEqual([answered.status, answered.reply], ['answered', 'Yes.\nWith a black tie.']);
  assert.deepEqual(await (await newWriter(lodge)).history(), []);
});

test('a repeat is stored once, and another member cannot read it by its id', async () => {
  const { lodge, send, history } = await setUp();
  const id = randomUUID();
  const [first, second] = await Promise.all([send({ id }), send({ id })]);
  assert.deepEqual(second.body, first.body);
  assert.deepEqual(await history(), [first.body]);
  assert.equal(kindOf(await (await newWriter(lodge)).send({ id })), 'invalid-input');
});

test('the limits count characters as typed, without outer spaces', async () => {
  const { send } = await setUp();
  const faultyField = async (changes) => (await send(changes)).body.errors?.[0].field;

  assert.equal(
    await faultyField({ subject: `${'🙂'.repeat(100)} `, body: 'é'.repeat(2000) }),
    undefined,
  );
  assert.equal(await faultyField({ body: 'Ten chars.' }), undefined);
  assert.equal(await faultyField({ subject: 'x'.repeat(101) }), 'subject');
  assert.equal(await faultyField({ subject: '  ' }), 'subject');
  assert.equal(await faultyField({ body: ' Too short ' }), 'body');
  assert.equal(await faultyField({ body: 'x'.repeat(2001) }), 'body');
  assert.equal(await faultyField({ category: 'complaint' }), 'category');
  assert.equal(await faultyField({ refType: 'book' }), 'refId');
});

test('a link names its item to the admins, and tells the member nothing about it', async () => {
  const { admin, book, send, history } = await setUp({ degree: 1 });
  const { id } = await book({ title: 'For Masters', minDegree: 3 });
  const { body } = await send({ refType: 'book', refId: id });

  assert.doesNotMatch(JSON.stringify([body, await history()]), /For Masters/);
  assert.equal((await admin('GET', 'feedback'))[0].refTitle, 'For Masters');
});

test('the 31st message in an hour is told to wait', async () => {
  const { send } = await setUp();
  const replies = await Promise.all(Array.from({ length: 31 }, () => send()));
  const refused = replies.filter(({ status }) => status !== 200);
  assert.deepEqual(refused.map(kindOf), ['rate-limited']);
  assert.ok(refused[0].body.retryAfter > 3500);
});
