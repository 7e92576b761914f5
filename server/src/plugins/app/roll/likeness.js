import { nameKey } from './names.js';

const CONTACTS = ['email', 'mobile'];

export const sharesContact = (a, b) => CONTACTS.some((field) => a[field] && a[field] === b[field]);

export const contactsDiffer = (a, b) =>
  CONTACTS.some((field) => a[field] && b[field] && a[field] !== b[field]);

export const contactKey = ({ email, mobile }) => `${email ?? ''} ${mobile ?? ''}`;

/** Leaves out items with no key. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else if (key) groups.set(key, [item]);
  }
  return groups;
}

export const byName = (people) => groupBy(people, ({ displayName }) => nameKey(displayName));
