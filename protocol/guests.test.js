import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guestNameFault, passesAllowance } from './guests.js';

test('a name has 2 to 60 visible characters in any script', () => {
  const good = [
    'Al',
    '李明',
    'محمد علي',
    'Σωκράτης',
    'x'.repeat(60),
    '𠮷'.repeat(60),
    'e\u0301'.repeat(60),
  ];
  for (const name of good) assert.equal(guestNameFault(name), null, name);
  for (const name of ['', 'A', ' A ', '𠮷', 'e\u0301', 'A\u200b', '\u200b\u3164\u2060', '\t\n']) {
    assert.match(guestNameFault(name), /at least 2/, name);
  }
  for (const name of ['x'.repeat(61), `Al${'\u200b'.repeat(500)}`]) {
    assert.match(guestNameFault(name), /at most 60/);
  }
});

test('case, spacing, apostrophes, width and invisible characters make no new guest', () => {
  const twins = [
    ['John Smith', '  john \u00a0 SMITH '],
    ['John Smith', 'John\tSmith'],
    ['John Smith', 'Jo\u200bhn Smi\u00adth\ufeff'],
    ['John Smith', 'Ｊｏｈｎ\u3000Ｓｍｉｔｈ'],
    ["Pat O'Neill", 'Pat O’Neill'],
    ["Pat O'Neill", 'Pat O´Neill'],
    ['José', 'Jose\u0301'],
    ['Strauß', 'STRAUSS'],
    ['STRAUẞ', 'strauss'],
    ['Οδυσσευς', 'ΟΔΥΣΣΕΥΣ'],
  ];
  for (const [first, second] of twins) {
    assert.equal(guestNameFault(second, [first]), `${first} is already on the guest list.`);
  }
});

test('accents tell two guests apart', () => {
  assert.equal(guestNameFault('René Dupont', ['Rene Dupont']), null);
});

test('guests booked before an allowance fell may stay or go, but none may join them', () => {
  const party = (...names) => names.map((name) => ({ name }));
  const booked = party('Al', 'Bo', 'Cy');
  assert.equal(passesAllowance(1, party('Al', 'CY'), booked), false);
  assert.equal(passesAllowance(1, party('Di'), booked), false);
  assert.equal(passesAllowance(1, party('Al', 'Di'), booked), true);
  assert.equal(passesAllowance(2, booked, party('Al', 'Bo')), true);
});
