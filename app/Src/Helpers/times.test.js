import { DateTime } from 'luxon';
import { HOUR, MINUTE, SECOND, toWireTime } from '#protocol/time';
import { countdown, timeWording, waitInWords } from './times';
import { monthOf } from './wallClock';

const LONDON = 'Europe/London';
const atHome = timeWording({ phoneZone: LONDON });
const inNewYork = timeWording({ lodgeZone: LONDON, phoneZone: 'America/New_York' });

test.each([
  LONDON,
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Niue',
])('a year of moments in %s reads as luxon has it, in both hour forms', (zone) => {
  const [on24, on12] = [false, true].map((twelveHour) =>
    timeWording({ phoneZone: zone, twelveHour }),
  );
  for (let at = Date.UTC(2027, 0, 1); at < Date.UTC(2028, 0, 2); at += 11 * HOUR + 7 * MINUTE) {
    const wall = DateTime.fromMillis(at, { zone, locale: 'en' });
    expect([on24.dateTime(at), on12.time(at), monthOf(toWireTime(at), zone)]).toEqual([
      wall.toFormat('ccc d LLLL yyyy, HH:mm'),
      wall.toFormat('h:mm\u00a0a').toLowerCase(),
      wall.toFormat('yyyy-MM'),
    ]);
  }
});

test('hours stay right where an iPhone’s own 12-hour setting overrules the formatter', () => {
  const { DateTimeFormat } = Intl;
  const overruled = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, asked) => new DateTimeFormat(locale, { ...asked, hour12: true }));
  const inAccra = timeWording({ phoneZone: 'Africa/Accra' });
  const times = ['00:15', '06:30', '12:15', '18:30'];
  const shown = times.map((time) => inAccra.time(`2027-03-24T${time}Z`));
  overruled.mockRestore();
  expect(shown).toEqual(times);
});

test('the phone’s own time follows both zones’ clock changes', () => {
  const halfPastSix = ['03-10T18:30', '03-24T18:30', '03-31T17:30', '11-03T18:30', '11-10T18:30'];
  expect(halfPastSix.map((at) => inNewYork.onPhone(`2027-${at}Z`).slice(0, 5))).toEqual([
    '13:30',
    '14:30',
    '13:30',
    '14:30',
    '13:30',
  ]);
  const inIceland = timeWording({ lodgeZone: LONDON, phoneZone: 'Atlantic/Reykjavik' });
  expect(inIceland.onPhone('2027-03-24T18:30Z')).toBeNull();
  expect(inIceland.onPhone('2027-03-31T17:30Z')).toBe('17:30 your time');
});

test('today and tomorrow go by the reader’s calendar', () => {
  const now = Date.parse('2027-03-27T23:50Z');
  expect(atHome.until('2027-03-27T23:59Z', now)).toBe('today at 23:59');
  expect(atHome.until('2027-03-28T00:10Z', now)).toBe('tomorrow at 00:10');
  expect(atHome.until('2027-03-28T23:10Z', now)).toBe('in 2 days');
  expect(atHome.until('2027-04-14T12:00Z', now)).toBe('on Wed 14 April');
  expect(inNewYork.until('2027-03-28T00:10Z', now)).toBe('today at 20:10 your time');
});

test('an event that runs past midnight names its last day', () => {
  expect(atHome.hours('2027-03-24T19:00Z', '2027-03-25T01:00Z')).toBe(
    '19:00 to 01:00 on Thu 25 March',
  );
});

test('past moments and waits are put in words', () => {
  const now = Date.parse('2027-03-24T12:00Z');
  const before = [-HOUR, MINUTE, 3 * HOUR, 25 * HOUR, 96 * HOUR, 240 * HOUR];
  expect(before.map((ms) => atHome.ago(now - ms, now))).toEqual([
    'just now',
    '1 minute ago',
    '3 hours ago',
    'yesterday',
    '4 days ago',
    'on 14 March 2027',
  ]);
  expect([1, 59.5 * SECOND, 241 * SECOND, 2 * HOUR].map(waitInWords)).toEqual([
    '1 second',
    '1 minute',
    '5 minutes',
    '2 hours',
  ]);
  expect([299 * SECOND, -1].map(countdown)).toEqual(['4:59', '0:00']);
});
