import assert from 'node:assert/strict';
import { test } from 'node:test';
import appConfig from '../../app/app.config.js';

function lookupUrlOf(NODE_ENV, CABLETOW_LOOKUP_URL) {
  Object.assign(process.env, { NODE_ENV, CABLETOW_LOOKUP_URL });
  return appConfig().extra.lookupUrl;
}

test('a release takes an HTTPS lookup address', () => {
  assert.equal(
    lookupUrlOf('production', ' HTTPS://Lodges.example.org/ '),
    'https://lodges.example.org',
  );
});

for (const address of [
  '',
  'http://lodges.example.org',
  'lodges.example.org',
  'https://example.org/lodges',
]) {
  test(`a release refuses to build with the lookup address "${address}"`, () => {
    assert.throws(() => lookupUrlOf('production', address), /Set CABLETOW_LOOKUP_URL to the HTTPS/);
  });
}

test('a development build may use plain HTTP, and looks on this machine by default', () => {
  assert.equal(lookupUrlOf('development', 'http://desk.local:8357'), 'http://desk.local:8357');
  assert.equal(lookupUrlOf('development', ''), 'http://127.0.0.1:8357');
});
