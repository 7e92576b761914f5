import { DAY } from '#protocol/time';
import { press, see } from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';
import { fromNow } from '#test/support/event-fixtures';
import { invited, newLodge } from './support/lodge';
import { openEvent } from './support/screens';

const add = (phone, { lodgeId, id }) =>
  phone.load('Services/events/calendar').addToCalendar(lodgeId, id);

async function inCalendar() {
  const world = await invited({}, { screens: false });
  await Promise.all([add(world.phone, world.event), add(world.phone, world.event)]);
  return { ...world, calendar: world.phone.state('expo-calendar') };
}

test('he adds an event to his own calendar, once he allows it, and removes it again', async () => {
  const { phone, event } = await invited({ description: 'To ballot for Mr Nance' });
  const calendar = Object.assign(phone.state('expo-calendar'), { allowsWhenAsked: false });
  await openEvent(phone, event);
  await press(phone, /^Add to my calendar/);
  await see(phone, 'Open settings');

  calendar.granted = true;
  await press(phone, /^Add to my calendar/);
  await see(phone, 'Remove from my calendar');
  expect(calendar.entries).toMatchObject([
    {
      calendarId: 'own',
      title: event.title,
      startDate: event.startAt,
      timeZone: 'Europe/London',
      alarms: [],
    },
  ]);
  expect(JSON.stringify(calendar.entries)).not.toContain('Nance');

  await press(phone, /^Remove from my calendar/);
  await see(phone, 'Add to my calendar');
  expect(calendar.entries).toEqual([]);
});

test('an entry follows a move and a cancellation', async () => {
  const { event, secretary, calendar, sync } = await inCalendar();
  const moved = await secretary.edit(event, { startAt: fromNow(90 * DAY), location: 'The Club' });
  await sync();
  expect(calendar.entries).toMatchObject([
    { startDate: moved.startAt, endDate: moved.endAt, location: 'The Club' },
  ]);
  await secretary.cancel(event);
  await sync();
  expect(calendar.entries).toMatchObject([{ title: 'Cancelled: Regular meeting' }]);
});

test('an entry goes when its event passes his degree', async () => {
  const { event, secretary, calendar, sync } = await inCalendar();
  await secretary.edit(event, { minDegree: 3 });
  await sync();
  expect(calendar.entries).toEqual([]);
});

test('an entry that he deleted is not brought back', async () => {
  const { phone, lodgeId, event, secretary, calendar, sync } = await inCalendar();
  calendar.entries = [];
  await secretary.edit(event, { location: 'The Club' });
  await sync();
  expect(calendar.entries).toEqual([]);
  expect(phone.record(lodgeId, 'calendarEntries')).toEqual({});
});

test('a revoked lodge’s entries go while it is locked, and no others do', async () => {
  const { phone, lodge, calendar } = await inCalendar();
  const second = await newLodge();
  const kept = await second.secretary.publish({ title: 'Burns supper' });
  await second.signIn({ phone });
  await add(phone, kept);
  calendar.entries.push({ ...calendar.entries[0], id: 'his', title: 'Dentist', notes: null });

  await server.call('app.licences.revoke', lodge.actor, phone.lodge(lodge.lodgeId).licenceId);
  await phone.relaunch();
  await until(() =>
    expect(calendar.entries.map(({ title }) => title)).toEqual(['Burns supper', 'Dentist']),
  );
});
