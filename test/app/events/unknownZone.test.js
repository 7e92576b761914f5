import { press, see } from '#test/app/support/journeys';
import { newLodge } from './support/lodge';
import { openEvent } from './support/screens';

const NEW_ZONE = 'America/Ciudad_Juarez';

function forgetZone() {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, asked) => {
    if (asked?.timeZone === NEW_ZONE) throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, asked);
  });
}

afterEach(() => Intl.DateTimeFormat.mockRestore());

test('a phone older than its lodge’s time zone shows its own time, and says so', async () => {
  const { secretary, signIn } = await newLodge({ timeZone: NEW_ZONE });
  const event = await secretary.publish({ startAt: '31 January 2099 18:30' });
  forgetZone();

  const phone = await signIn({ timeZone: 'America/New_York' });
  await see(phone, 'Sat 31 January 2099, 20:30');
  await see(phone, '20:30 your time');

  await openEvent(phone, event);
  await press(phone, /^Add to my calendar/);
  await see(phone, 'Remove from my calendar');
  expect(phone.state('expo-calendar').entries).toMatchObject([{ startDate: event.startAt }]);
});
