import { fireEvent } from '@testing-library/react-native/pure';
import { localChannel } from '#dev/push/local-channel';
import { DAY } from '#protocol/time';
import { lineOfChapter } from '#test/support/documents';
import { secretaryOf } from '#test/support/event-fixtures';
import { joinNewLodge } from '../support/content';
import { atHomeOf, press, see, unlock } from '../support/journeys';
import { newPhone } from '../support/phone';
import { server } from '../support/server';
import { until } from '../support/until';

beforeAll(() => server.restart({ CABLETOW_PUSH_MODULE: require.resolve('#dev/senders/push') }));

const shownOn = (phone) => phone.state('expo-notifications').shown;
const tap = (phone, data) => phone.emit('notification-tap', { content: { data } });

function phoneWithChannel() {
  const channel = localChannel('this phone');
  const modules = { 'Config/pushChannel': { __esModule: true, default: channel } };
  const phone = newPhone({ server, modules });
  phone.state('expo-notifications').status = 'granted';
  return { channel, phone };
}

/** Waits until the lodge's server does, or does not, push what `publish` publishes. */
const untilPushed = (wanted, publish) =>
  until(async () => {
    const { id } = await publish();
    const pushes = (await server.pushes()).filter(({ route }) => route.itemId === id);
    return pushes.length === Number(wanted) && pushes;
  });

/** Runs the background task in a fresh process, and takes what it has raised. */
async function wake(phone) {
  phone.kill();
  Object.assign(phone.handset, { appState: 'background', screenLocked: true });
  phone.load('Services/content/backgroundSync');
  await Promise.all(phone.process.hardware.emit('background-task'));
  return shownOn(phone).splice(0);
}

test('acceptance 8: a tap on a push from another lodge switches to it and opens the file', async () => {
  const { phone, channel } = phoneWithChannel();
  const lodgeB = await joinNewLodge({ phone });
  const lodgeA = await joinNewLodge({ phone });
  await lodgeA.showTab('Events');

  const [{ route }] = await untilPushed(true, () => lodgeB.publish.file({ title: 'May minutes' }));
  await channel.emit(route);
  const [notification] = shownOn(phone);
  expect(notification.content).toEqual({
    title: 'New file',
    body: 'Tap to open it.',
    sound: true,
    data: { lodgeId: lodgeB.lodgeId, itemType: 'file', itemId: route.itemId },
  });
  await atHomeOf(phone, lodgeA.lodge);

  await phone.emit('notification-tap', notification);
  await see(phone, /PDF “May minutes”/);
  await press(phone, 'Back');
  await atHomeOf(phone, lodgeB.lodge);
});

test('a tap that starts the app goes through Unlock and a sync to the item, once', async () => {
  const { phone, lodgeId, member, publish } = await joinNewLodge();
  await joinNewLodge({ phone });
  const { id: itemId } = await publish.notice();
  phone.kill();

  const notifications = phone.state('expo-notifications');
  notifications.lastTapped = { content: { data: { lodgeId, itemType: 'notice', itemId } } };
  await phone.launch({ screens: true });
  await until(() => phone.reduxState().lodges.currentId === lodgeId);
  await unlock(phone, member);

  await see(phone, 'The yard is closed.');
  expect(notifications.lastTapped).toBeNull();
});

test('a tap opens an event, and downloads and opens a book', async () => {
  const { phone, lodgeId, publish, showTab } = await joinNewLodge();
  await showTab('More');
  const startAt = new Date(Date.now() + 9 * DAY).toISOString();
  const details = { title: 'Meeting', description: 'Bring a raffle prize.', startAt };
  const event = await publish.admin('POST', 'events', details);

  await tap(phone, { lodgeId, itemType: 'event', itemId: event.id });
  await see(phone, details.description);
  await tap(phone, { lodgeId, itemType: 'book', itemId: (await publish.book()).id });
  await see(phone, lineOfChapter(1));
});

test.each([
  ['a lodge that is not on the phone', { lodgeId: 'another-lodge' }],
  ['an item that is gone', { itemId: 'long-withdrawn' }],
  ['an item above his degree', {}],
  ['a payload that is no route', { itemId: '../../auth' }],
])('a tap for %s says that the item is no longer available', async (what, changes) => {
  const { phone, lodgeId, publish, showTab } = await joinNewLodge({ degree: 1 });
  const { id: itemId } = await publish.notice({ minDegree: 2 });
  await showTab('Events');
  await tap(phone, { lodgeId, itemType: 'notice', itemId, ...changes });
  await see(phone, 'This item is no longer available');
});

test('offline, a tap for an item that has not come says so, and not that it is gone', async () => {
  const { phone, lodgeId, publish, showTab } = await joinNewLodge();
  await showTab('Events');
  await phone.setOnline(false);
  await tap(phone, { lodgeId, itemType: 'notice', itemId: (await publish.notice()).id });
  await see(phone, /You are offline. Connect/);
});

test('notifications switched off offline stop at once, and the lodge is told on reconnecting', async () => {
  const { phone, channel } = phoneWithChannel();
  const { publish, showTab } = await joinNewLodge({ phone });
  const [{ route }] = await untilPushed(true, publish.notice);
  await showTab('More');
  const switchTo = async (on) =>
    fireEvent(await phone.screen.findByLabelText(/^Notifications from/), 'valueChange', on);

  await phone.setOnline(false);
  await switchTo(false);
  await channel.emit(route);
  expect(shownOn(phone)).toEqual([]);
  await until(() => !channel.registered);

  await phone.setOnline(true);
  await untilPushed(false, publish.notice);
  await switchTo(true);
  await untilPushed(true, publish.notice);
  expect(channel.registered).toBe(true);
});

test('with no channel, a background sync of a locked lodge raises each new item once', async () => {
  const { phone, lodgeId, publish, sync } = await joinNewLodge({ degree: 1 });
  const muted = await joinNewLodge({ phone });
  phone.load('Services/content/push').setLodgeNotifications(muted.lodgeId, false);
  await phone.load('Device/notifications').askNotificationPermission();
  await publish.notice({ title: 'Seen already' });
  await sync();
  const { id: itemId } = await publish.notice();
  await publish.notice({ minDegree: 3 });
  await muted.publish.notice();

  expect((await wake(phone)).map(({ content }) => [content.title, content.data])).toEqual([
    ['New notice', { lodgeId, itemType: 'notice', itemId }],
  ]);
  expect(await wake(phone)).toEqual([]);
  const lodge = phone.reduxState().lodges.byId[lodgeId];
  expect(phone.load('Helpers/unreadCount').unreadCountOf(lodge)).toBe(2);
});

test('a background sync raises a cancellation, though he never opened the event’s first notification', async () => {
  const { phone, lodge } = await joinNewLodge();
  await phone.load('Device/notifications').askNotificationPermission();
  const secretary = secretaryOf(server, lodge);
  const event = await secretary.publish();
  const news = [{ content: { title: 'New or changed event', data: { itemId: event.id } } }];

  expect(await wake(phone)).toMatchObject(news);
  await secretary.cancel(event);
  expect(await wake(phone)).toMatchObject(news);
  expect(await wake(phone)).toEqual([]);
});
