import { see } from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { newLodge } from './support/lodge';

test('18:30 in London on 24 and 31 March 2027 is 18:30Z and 17:30Z, both shown as 18:30', async () => {
  const clockOffset = Date.parse('2027-03-01T12:00Z') - Date.now();
  await server.moveClock(clockOffset);
  await server.restart();
  const { secretary, signIn } = await newLodge({ timeZone: 'Europe/London' });
  const winter = await secretary.publish({ startAt: '24 March 2027 18:30' });
  const summer = await secretary.publish({ startAt: '31 March 2027 18:30' });
  expect(winter.startAt).toBe('2027-03-24T18:30:00.000Z');
  expect(summer.startAt).toBe('2027-03-31T17:30:00.000Z');

  const phone = await signIn({ clockOffset, timeZone: 'America/New_York' });
  await see(phone, 'Wed 24 March 2027, 18:30');
  await see(phone, '14:30 your time');
  await see(phone, 'Wed 31 March 2027, 18:30');
  await see(phone, '13:30 your time');
});
