import { tidySignInName } from '#protocol/sign-in';
import { Unreadable } from '#server/typed/fields';
import { withoutTitle } from '#server/typed/titles';

const USERNAME = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} ._@+'-]*$/u;
const CIVIL_TITLES = /^((dr|revd?|prof|sir)[ .]+)+/;

/** A blank username is left out, so that one is derived or the present one kept. */
export function readUsername(typed) {
  const username = tidySignInName(typed ?? '');
  if (username === '') return undefined;
  return USERNAME.test(username)
    ? username
    : new Unreadable('A username starts with a letter or digit, and may also hold . _ - + and @.');
}

const withoutTitles = (name) => withoutTitle(name).replace(CIVIL_TITLES, '');

/** "W.Bro. Seán P. O’Neill, PM" gives sean.oneill, and his namesake sean.oneill2. */
export function deriveUsername(displayName, isTaken) {
  const plain = tidySignInName(displayName)
    .normalize('NFD')
    .replace(/(?<=[a-z])\p{M}+|['’]/gu, '')
    .normalize('NFC');
  const [name] = withoutTitles(plain.replace(/\(.*?\)/g, '')).split(',');
  const [first = 'member', ...others] = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? [];
  const stem = [first, ...others.slice(-1)].join('.');

  let username = stem;
  for (let namesake = 2; isTaken(username); namesake += 1) username = `${stem}${namesake}`;
  return username;
}
