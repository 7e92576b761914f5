import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passwordFault, passwordRules } from './passwords.js';

const broken = (...passwords) =>
  passwordRules(...passwords).flatMap(({ name, met }) => (met ? [] : [name]));

test('length is counted in characters, after normalising, with spaces kept', () => {
  assert.deepEqual(broken('ashlar trow'), ['length']);
  assert.deepEqual(broken('ashlar trow '), []);
  assert.deepEqual(broken('🔨📐🧱🔨📐🧱'), ['length']);
  assert.deepEqual(broken('e\u0301abc'.repeat(64)), []);
  assert.equal(passwordFault(`${'abcd'.repeat(64)}e`), 'Use 256 characters or fewer.');
});

test('the current password is refused in either Unicode form', () => {
  assert.deepEqual(broken('café au lait noir', 'cafe\u0301 au lait noir'), ['different']);
});

test('common passwords are refused in any case', () => {
  for (const password of ['Password1234', 'QWERTYUIOP123', '            ', 'abababababab']) {
    assert.deepEqual(broken(password), ['uncommon'], password);
  }
});

test('an empty password meets no rule', () => {
  assert.deepEqual(broken(''), ['length', 'different', 'uncommon']);
});
