import { fireEvent } from '@testing-library/react-native/pure';
import { DAY, MINUTE } from '#protocol/time';
import { joinNewLodge } from '../support/content';
import { gone, openTab, press, see, type, unlock } from '../support/journeys';
import { server } from '../support/server';
import { until } from '../support/until';

async function write(phone, message = 'Is anyone driving from the station?') {
  await type(phone, 'Subject', 'A lift');
  await type(phone, 'Message', message);
  await press(phone, 'Send to the lodge');
}

async function atFeedback() {
  const joined = await joinNewLodge();
  await joined.showTab('More');
  await press(joined.phone, /Feedback/);
  return joined;
}

test('acceptance 11: feedback written offline shows as queued, and as sent on reconnecting', async () => {
  const { phone, member, publish } = await atFeedback();
  await phone.setOnline(false);
  await write(phone);
  await see(phone, 'Queued');
  expect(phone.holds('driving from the station')).toEqual([]);

  await phone.relaunch();
  await unlock(phone, member);
  await openTab(phone, 'More');
  await press(phone, /Feedback/);
  await see(phone, 'Queued');
  expect(await publish.admin('GET', 'feedback')).toEqual([]);

  await phone.setOnline(true);
  await see(phone, 'Sent');
  await gone(phone, 'Queued');
  expect(await publish.admin('GET', 'feedback')).toMatchObject([{ subject: 'A lift' }]);
});

test('feedback with a link is stored once though its reply is lost, and shows the answer', async () => {
  const { phone, publish, sync } = await atFeedback();
  await publish.book();
  await sync();
  await server.proxy.add({ fault: 'lose-reply', path: '/feedback', times: 1 });
  await press(phone, 'Correction', 'radio');
  await press(phone, 'Link an item (optional)');
  await press(phone, 'Book', 'radio');
  await press(phone, /The Guide/);
  await write(phone);
  await see(phone, /^(Queued|Sent)$/);
  await sync();

  const received = await publish.admin('GET', 'feedback');
  expect(received).toMatchObject([{ category: 'correction', refTitle: 'The Guide' }]);
  await publish.admin('PUT', `feedback/${received[0].id}/reply`, { reply: 'I shall fetch you.' });
  await sync();
  await see(phone, 'Answered');
  await see(phone, 'I shall fetch you.');
  expect(phone.screen.getAllByText('About: The Guide')).toHaveLength(1);
});

test('the limits are shown beside their fields, and a failed save keeps what he typed', async () => {
  const { phone, publish } = await atFeedback();
  await write(phone, 'Too short');
  await see(phone, 'Write at least 10 characters.');
  await type(phone, 'Subject', 'x'.repeat(101));
  await type(phone, 'Message', 'x'.repeat(2001));
  await see(phone, 'Keep the subject to 100 characters.');
  await see(phone, 'Keep the message to 2000 characters.');

  phone.disk.free = 0;
  await write(phone, 'Long enough now.');
  await see(phone, /storage is full/);
  expect(phone.screen.getByLabelText('Message')).toHaveDisplayValue('Long enough now.');
  expect(await publish.admin('GET', 'feedback')).toEqual([]);
});

test('a half-written message outlasts a lock, sealed, and is gone once he discards it', async () => {
  const { phone, member, lodgeId } = await atFeedback();
  await type(phone, 'Message', 'About the raffle');
  await phone.background();
  await until(() => Boolean(phone.record(lodgeId, 'feedbackDraft')));
  expect(phone.holds('About the raffle')).toEqual([]);
  phone.moveClock(6 * MINUTE);
  await phone.foreground();
  await unlock(phone, member);
  await phone.screen.findByDisplayValue('About the raffle');

  await press(phone, 'Back');
  await press(phone, 'Discard');
  await until(() => !phone.record(lodgeId, 'feedbackDraft'));
});

test('“Tell the Secretary” on a closed event opens the form, filled in', async () => {
  const { phone, publish, showTab } = await joinNewLodge();
  const [rsvpDeadline, startAt] = [-DAY, DAY].map((ms) => new Date(Date.now() + ms).toISOString());
  const event = await publish.admin('POST', 'events', { title: 'Luncheon', startAt, rsvpDeadline });
  await showTab('Events');
  fireEvent.press(await see(phone, 'Luncheon'));
  await press(phone, 'Tell the Secretary');

  await see(phone, 'About: Luncheon');
  await type(phone, 'Message', 'May I still come?');
  await press(phone, 'Send to the lodge');
  await see(phone, 'Sent');
  expect(await publish.admin('GET', 'feedback')).toMatchObject([
    { subject: expect.stringContaining('Luncheon'), refType: 'event', refId: event.id },
  ]);
});
