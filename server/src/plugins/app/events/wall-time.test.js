import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toWireTime } from '#protocol/time';
import { readTime, toWallTime } from './wall-time.js';

const read = (typed, options) =>
  toWireTime(readTime(typed, { field: 'startAt', zone: 'Europe/London', ...options }));

test('every unambiguous spelling of a time gives the same instant', () => {
  const spellings = [
    '2027-03-31T17:30:00.000Z',
    '2027-03-31t17:30z',
    '2027-03-31 17:30 UTC',
    '2027-03-31T13:30:00-04:00',
    '2027-03-31T18:30',
    '2027-03-31 18:30:00',
    ' 2027/3/31   1830 ',
    '31/03/2027 18:30',
    '3/31/2027 6:30 PM',
    '31.03.2027 18.30',
    '31-Mar-2027 18h30',
    '31 March 2027 6.30pm',
    '31 MARCH 2027 - 18:30pm',
    'Wednesday the 31st of March, 2027 at 6:30 p.m.',
    'Wed 31 March 2027, 6:30\u202fpm',
    'Mar. 31, 2027 @ 6:30pm',
    '6.30pm on 31 March 2027',
  ];
  for (const typed of spellings) assert.equal(read(typed), '2027-03-31T17:30:00.000Z', typed);
});

test('noon, midnight and whole hours are read', () => {
  assert.equal(read('1 Sept 2027 noon'), '2027-09-01T11:00:00.000Z');
  assert.equal(read('1/1/2027 12pm'), '2027-01-01T12:00:00.000Z');
  assert.equal(read('1 January 2027 12:15am'), '2027-01-01T00:15:00.000Z');
  assert.equal(read('1 January 2027 7 pm'), '2027-01-01T19:00:00.000Z');
});

test('a time that could mean two things, or none, is refused with the cause', () => {
  const causes = {
    '03/04/2027 18:30': /day or its month first/,
    '24 March 2027 6:30': /morning or evening/,
    '28 March 2027 01:30': /does not exist in Europe\/London.*forward/,
    '31 October 2027 01:30': /twice.*2027-10-31T01:30\+01:00/,
    '30 February 2027 18:30': /not a real date/,
    '2027-02-30T18:30:00Z': /not a real date/,
    '24 Marzo 2027 18:30': /not a real date/,
    '24 March 2027 25:00': /not a real date/,
    'Thursday 24 March 2027 18:30': /falls on a Wednesday/,
    '24 March 2027': /needs a time of day/,
    '24 March 18:30': /four-figure year/,
    '24 March 2027 18:30 EST': /cannot be read/,
    '24 March 0027 18:30': /between the years/,
    'next week': /four-figure year/,
  };
  for (const [typed, message] of Object.entries(causes)) {
    assert.throws(() => read(typed), { kind: 'invalid-input', message }, typed);
  }
});

test('a form shows an instant as the lodge’s wall time', () => {
  assert.equal(toWallTime('2027-03-31T17:30:00.000Z', 'Europe/London'), '2027-03-31T18:30');
  assert.equal(toWallTime('2027-03-31T17:30:00.000Z', 'Australia/Adelaide'), '2027-04-01T04:00');
});
