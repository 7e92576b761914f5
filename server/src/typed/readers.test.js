import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readColour } from './colours.js';
import { readEmail, readMobile } from './contacts.js';
import { Unreadable } from './fields.js';
import { readTimeZone } from './time-zones.js';

function assertReads(read, expected, spellings) {
  for (const typed of spellings) assert.equal(read(typed), expected, typed);
}

function assertRefuses(read, spellings) {
  for (const typed of spellings) assert.ok(read(typed) instanceof Unreadable, typed);
}

test('colours are read as people write them', () => {
  assertReads(readColour, '#000080', ['#000080', '000080', ' Navy ', 'rgb(0, 0, 128)']);
  assertReads(readColour, '#8B0000', ['dark red', '#8b0000']);
  assertRefuses(readColour, ['', 'masonic', '#12345', 'transparent', '#00008080']);
});

test('time zones are read in any case or by city, and abbreviations are refused', () => {
  assertReads(readTimeZone, 'Europe/London', ['Europe/London', ' europe / LONDON ', 'london']);
  assertReads(readTimeZone, 'America/New_York', ['America/New York', 'new york', 'US/Eastern']);
  assertReads(readTimeZone, 'UTC', ['utc', 'Etc/UTC']);
  assertRefuses(readTimeZone, ['BST', 'GMT', 'EST', '+01:00', 'Europe/Narnia', '']);
});

test('e-mail addresses are read as mail programs copy them', () => {
  const spellings = [
    ' Tom@Lodge.Example ',
    'Tom Hardy <tom@lodge.example>',
    'mailto:tom@lodge.example;',
  ];
  assertReads(readEmail, 'tom@lodge.example', spellings);
  assertRefuses(readEmail, [
    'tom',
    'tom@lodge',
    'a@b.example, c@d.example',
    'a@b.example\r\nBcc: c',
  ]);
});

test('a mobile number is read in the country of the lodge', () => {
  const inLondon = (typed) => readMobile(typed, 'Europe/London');
  assertReads(inLondon, '+447400123456', [
    '07400 123456',
    '7400123456',
    '447400123456',
    '+44 (0)7400 123-456',
    '0044 7400 123456',
    '\u202A+44 7400 123456\u202C',
  ]);
  assertRefuses(inLondon, ['12345', 'none', '07400 123456 / 07400 654321', '07400 123456 ext 2']);
  assert.equal(readMobile('(212) 555-0123', 'America/New_York'), '+12125550123');
  assert.equal(readMobile('98765 43210', readTimeZone('Asia/Kolkata')), '+919876543210');
  assertRefuses((typed) => readMobile(typed, 'UTC'), ['07400 123456']);
});
