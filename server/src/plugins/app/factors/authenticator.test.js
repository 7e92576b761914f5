import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Secret, URI } from 'otpauth';
import { authenticatorUri, stepOfCode } from './authenticator.js';

// RFC 6238, appendix B, SHA-1. A six-digit code is the last six digits of the table's eight.
const KEY = Secret.fromLatin1('12345678901234567890').base32;
const TABLE = [
  [59, '94287082'],
  [1111111109, '07081804'],
  [1111111111, '14050471'],
  [1234567890, '89005924'],
  [2000000000, '69279037'],
  [20000000000, '65353130'],
];

test('authenticator codes agree with the table of RFC 6238', () => {
  for (const [seconds, code] of TABLE) {
    assert.equal(stepOfCode(KEY, code.slice(2), seconds * 1000), Math.floor(seconds / 30) * 30_000);
  }
});

test('a code is taken one step early or late, and no further', () => {
  const takenAt = (steps) => stepOfCode(KEY, '005924', (1234567890 + steps * 30) * 1000) !== null;
  assert.deepEqual([-2, -1, 0, 1, 2].map(takenAt), [false, true, true, true, false]);
});

test('anything but six digits is simply wrong', () => {
  for (const code of ['', '28708', '2870820', 'é87082'])
    assert.equal(stepOfCode(KEY, code, 59_000), null);
});

test('the link names the lodge and the member, whatever the lodge is called', () => {
  const read = URI.parse(
    authenticatorUri(KEY, { lodgeName: 'Faith & Hope: No. 7?', username: 'tom' }),
  );
  assert.deepEqual(
    [read.issuer, read.label, read.secret.base32],
    ['Faith & Hope No. 7?', 'tom', KEY],
  );
});
