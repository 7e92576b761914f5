import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { pushes } from '#dev/senders/push';
import { DAY, toWireTime } from '#protocol/time';
import { publisherOf } from '#test/support/documents';
import { startLodgeServer } from '#test/support/lodge-server';

const CABLETOW_PUSH_MODULE = fileURLToPath(import.meta.resolve('#dev/senders/push'));
const server = await startLodgeServer({
  env: { CABLETOW_PUSH_MODULE, CABLETOW_LOG_LEVEL: 'error' },
});
after(() => server.stop());

async function subscriber(lodge, address, details) {
  const phone = await server.signIn(await server.addMember(lodge, details));
  assert.equal((await phone.request('PUT', '/push', { address })).status, 204);
  return phone;
}

async function pushesDuring(work) {
  const sent = [];
  pushes.on('sent', (push) => sent.push(push));
  await work();
  // They go out on the turn after the commit, so before any later write ends.
  await server.app.write(() => {});
  pushes.removeAllListeners();
  return sent;
}

test('each type of item is pushed as its three routing fields and nothing else', async () => {
  const lodge = await server.addLodge();
  const publish = publisherOf(server, lodge);
  const startAt = toWireTime(Date.now() + 9 * DAY);
  publish.event = () => publish.admin('POST', 'events', { title: 'Meeting', startAt });
  await subscriber(lodge, 'his phone');

  for (const itemType of ['event', 'book', 'file', 'notice']) {
    let item;
    const sent = await pushesDuring(async () => (item = await publish[itemType]()));
    const route = { lodgeId: lodge.lodgeId, itemType, itemId: item.id };
    assert.deepEqual(sent, [{ address: 'his phone', platform: 'ios', route }]);
  }
});

test('a push goes only to signed-in members who may see the item and have notifications on', async () => {
  const lodge = await server.addLodge();
  const { admin, notice } = publisherOf(server, lodge);
  await subscriber(lodge, 'fellow craft', { degree: 2 });
  await subscriber(lodge, 'apprentice', { degree: 1 });
  await subscriber(await server.addLodge(), 'another lodge');
  await (await subscriber(lodge, 'switched off')).request('DELETE', '/push');
  await (await subscriber(lodge, 'signed out')).request('POST', '/auth/logout');
  await admin('POST', `devices/${(await subscriber(lodge, 'revoked')).licenceId}/revoke`);
  await admin('POST', `members/${(await subscriber(lodge, 'resigned')).member.id}/end`);

  const sent = await pushesDuring(() => notice({ minDegree: 2 }));
  assert.deepEqual(
    sent.map(({ address }) => address),
    ['fellow craft'],
  );
});

test('a push that fails undoes nothing, and stops no other', async () => {
  const lodge = await server.addLodge();
  const { admin, notice } = publisherOf(server, lodge);
  for (const address of ['one', 'two', 'three']) await subscriber(lodge, address);
  pushes.once('sent', () => assert.fail('The vendor is down.'));

  assert.equal((await pushesDuring(notice)).length, 2);
  assert.equal((await admin('GET', 'notices')).length, 1);
});

test('a write that is undone pushes nothing', async () => {
  const lodge = await server.addLodge();
  await subscriber(lodge, 'his phone');
  const undone = () => {
    server.app.announcements.add({
      ...lodge,
      itemType: 'notice',
      itemId: 'never-was',
      minDegree: 1,
    });
    throw new Error('Refused');
  };
  assert.deepEqual(await pushesDuring(() => assert.rejects(server.app.write(undone))), []);
});

test('the status call lists what was published after a cursor, less what was withdrawn', async () => {
  const lodge = await server.addLodge();
  const { admin, notice } = publisherOf(server, lodge);
  const phone = await subscriber(lodge, 'his phone');
  await notice();
  const { routeCursor } = (await phone.request('GET', '/sync')).body;
  const [first, withdrawn, last] = [await notice(), await notice(), await notice()];
  await admin('DELETE', `notices/${withdrawn.id}`);

  const news = async (cursor) =>
    (await phone.request('GET', `/licence/status?after=${cursor}`)).body;
  const fresh = await news(routeCursor);
  assert.deepEqual(
    fresh.routes.map(({ itemId }) => itemId),
    [first.id, last.id],
  );
  assert.deepEqual((await news(fresh.routeCursor)).routes, []);
});
