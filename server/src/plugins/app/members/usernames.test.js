import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deriveUsername, readUsername } from './usernames.js';

test('a username is the first and last names, less titles, ranks and accents', () => {
  const expected = {
    'W.Bro. Seán P. O’Neill, PM': 'sean.oneill',
    'R.W. Bro Dr. Ian Lloyd-Jones (Tyler)': 'ian.lloyd-jones',
    'Broderick Drew': 'broderick.drew',
    'W. Brown': 'w.brown',
    'Андрей Петров': 'андрей.петров',
    '???': 'member',
  };
  for (const [name, username] of Object.entries(expected)) {
    assert.equal(
      deriveUsername(name, () => false),
      username,
    );
    assert.equal(readUsername(username), username);
  }
});

test('a namesake gets the next free number', () => {
  const taken = ['john.smith', 'john.smith2'];
  assert.equal(
    deriveUsername('John Smith', (name) => taken.includes(name)),
    'john.smith3',
  );
});
