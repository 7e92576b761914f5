import { TIME_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';
import { invited, newLodge, RSVP_CALL } from './support/lodge';

async function withoutScreens() {
  const world = await invited({}, { screens: false });
  const { phone, lodgeId } = world;
  return {
    ...world,
    replies: phone.load('Services/events/replies'),
    queue: () => phone.record(lodgeId, 'outbox'),
  };
}

const serverAnswers = (problem, rule) =>
  server.proxy.add({
    ...rule,
    fault: 'answer',
    status: problem.status,
    headers: { 'content-type': 'application/problem+json', [TIME_HEADER]: Date.now() },
    body: JSON.stringify(problem),
  });

test.each(['server-fault', 'rate-limited'])(
  'after a %s the change goes again by itself',
  async (kind) => {
    const { lodgeId, event, replies, queue, booked } = await withoutScreens();
    await serverAnswers(new Problem(kind, { retryAfter: 1 }), { ...RSVP_CALL, times: 1 });
    await replies.attend(lodgeId, event.id);

    await until(() => expect(queue()).toEqual({ waiting: [], refused: [] }));
    expect(await booked()).toEqual(['attending']);
    const [first, second] = await server.proxy.requests(RSVP_CALL);
    expect(second.body).toBe(first.body);
  },
);

test('a change that keeps failing holds back no other event’s', async () => {
  const { lodgeId, event, member, replies, queue, secretary, sync } = await withoutScreens();
  const other = await secretary.publish();
  await sync();
  await serverAnswers(new Problem('server-fault'), { path: event.id });
  await replies.attend(lodgeId, event.id);
  await replies.attend(lodgeId, other.id);
  await sync();

  expect((await secretary.lineOf(other, member)).status).toBe('attending');
  expect(queue()).toMatchObject({ waiting: [{ key: event.id }], refused: [] });
});

test('a suspended lodge keeps the change queued until it resumes', async () => {
  const { phone, lodge, lodgeId, event, replies, booked, sync } = await withoutScreens();
  await server.admin(lodge, 'POST', '/admin/api/lodge/suspend');
  await replies.attend(lodgeId, event.id);
  await sync();
  expect(phone.lodge(lodgeId).unsentCount).toBe(1);

  await server.admin(lodge, 'POST', '/admin/api/lodge/resume');
  await sync();
  expect(await booked()).toEqual(['attending']);
  expect(phone.lodge(lodgeId).unsentCount).toBe(0);
});

test('a change made after one whose reply was lost builds on it, with no conflict', async () => {
  const { lodgeId, event, replies, queue, booked, sync } = await withoutScreens();
  await server.proxy.add({ ...RSVP_CALL, fault: 'lose-reply' });
  await replies.attend(lodgeId, event.id);
  await sync();
  await replies.saveGuest(lodgeId, event.id, { name: 'Al' });
  await server.proxy.clear();
  await sync();

  expect(queue()).toEqual({ waiting: [], refused: [] });
  expect(await booked()).toEqual(['attending', 'Al']);
});

test('a late first answer does not hide what the Secretary has entered since', async () => {
  const { phone, lodgeId, event, member, replies, secretary, sync } = await withoutScreens();
  await server.proxy.add({ ...RSVP_CALL, fault: 'lose-reply' });
  await replies.attend(lodgeId, event.id);
  await sync();
  await secretary.answerFor(event, member, { status: 'declined' });
  await sync();
  await server.proxy.clear();
  await sync();

  expect(phone.record(lodgeId, 'rsvps')).toMatchObject([{ status: 'declined', revision: 2 }]);
});

test('a slow sync from before a change never hides it', async () => {
  const { phone, lodgeId, event, replies, sync } = await withoutScreens();
  await server.proxy.add({ path: '/sync', fault: 'hold-reply', times: 1 });
  await replies.decline(lodgeId, event.id);
  await until(async () => (await server.proxy.heldCount()) === 1);
  await replies.attend(lodgeId, event.id);

  const shown = new Set();
  const { repliesOf } = phone.load('Services/events/stored');
  const cache = phone.load('Store/queryClient').queryClient.getQueryCache();
  cache.subscribe(() => shown.add(repliesOf(lodgeId).get(event.id)?.status));
  await server.proxy.release();
  await sync();
  expect([...shown]).toEqual(['attending']);
});

test('quick taps build on one another, and cannot pass the allowance', async () => {
  const { lodgeId, event, replies, booked, sync } = await withoutScreens();
  const outcomes = await Promise.allSettled([
    replies.attend(lodgeId, event.id),
    ...['Al', 'Bo', 'Cy'].map((name) => replies.saveGuest(lodgeId, event.id, { name })),
    replies.attend(lodgeId, event.id),
  ]);
  await sync();
  expect(outcomes[3].reason.kind).toBe('too-many-guests');
  expect(await booked()).toEqual(['attending', 'Al', 'Bo']);
});

test('giving the answer that the Secretary has already entered is no conflict', async () => {
  const { lodgeId, event, member, replies, queue, secretary, sync } = await withoutScreens();
  await secretary.answerFor(event, member, { status: 'attending' });
  await replies.attend(lodgeId, event.id);
  await sync();
  expect(queue()).toEqual({ waiting: [], refused: [] });
});

test('coming to the foreground sends for every open lodge, and tells of one that refuses', async () => {
  const { phone, lodgeId, event, replies, secretary } = await withoutScreens();
  const second = await newLodge();
  const secondEvent = await second.secretary.publish();
  await second.signIn({ phone });
  const notifications = Object.assign(phone.state('expo-notifications'), { status: 'granted' });

  await phone.setOnline(false);
  await replies.attend(lodgeId, event.id);
  await replies.attend(second.lodgeId, secondEvent.id);
  await phone.background();
  await secretary.close(event);
  phone.network.online = true;
  await phone.foreground();

  await until(() => notifications.shown.some(({ content }) => /not saved/.test(content.title)));
  await until(async () => (await second.secretary.attendance(secondEvent)).totals.attending === 1);
});
