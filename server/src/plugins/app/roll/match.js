import { nameKey } from './names.js';

const both = (field) => (a, b) => Boolean(a[field]) && a[field] === b[field];
const sameEmail = both('email');
const sameMobile = both('mobile');
const sharesContact = (a, b) => sameEmail(a, b) || sameMobile(a, b);
const differs = (field, a, b) => Boolean(a[field] && b[field]) && a[field] !== b[field];
const contactsDiffer = (a, b) => differs('email', a, b) || differs('mobile', a, b);

const contactKey = ({ email, mobile }) => `${email ?? ''} ${mobile ?? ''}`;

// From the surest sign to the weakest. A sign counts only where one row and one member have it.
const SIGNS = [
  (person) => `${contactKey(person)} ${person.degree ?? 1}`,
  contactKey,
  ({ mobile }) => mobile,
  ({ email }) => email,
];

function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (key && !groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

const byName = (people) => groupBy(people, ({ displayName }) => nameKey(displayName));

function repeatedRows(entries) {
  const identity = (entry) => {
    const hasContact = entry.email || entry.mobile;
    const detail = hasContact ? contactKey(entry) : (entry.degree ?? 1);
    return entry.username ?? `${nameKey(entry.displayName)} ${detail}`;
  };
  return [...groupBy(entries, identity).values()].flatMap(([first, ...repeats]) =>
    repeats.map(({ row, displayName, username }) => ({
      row,
      text: username
        ? `the username ${username} is also in row ${first.row}.`
        : `${displayName} is also in row ${first.row}. Delete one row or, if they are two men, ` +
          'add an initial or a Username.',
    })),
  );
}

/**
 * Finds the member that each row means. A name or an address alone proves nothing, since a lodge
 * has namesakes and a father and son may share a mailbox.
 */
export function matchEntries(entries, members) {
  const memberOf = new Map();
  const taken = new Set();
  const faults = repeatedRows(entries);
  const pair = (entry, member) => memberOf.set(entry, member) && taken.add(member);
  const isOpen = (entry) => !entry.username && !memberOf.has(entry);
  const isFree = (member) => !taken.has(member);

  const byUsername = groupBy(members, ({ username }) => username);
  for (const entry of entries) {
    const [member] = byUsername.get(entry.username) ?? [];
    if (!member) continue;
    pair(entry, member);
    if (
      nameKey(member.displayName) !== nameKey(entry.displayName) &&
      !sharesContact(entry, member)
    ) {
      const text = `the username ${entry.username} belongs to ${member.displayName}.`;
      faults.push({ row: entry.row, text });
    }
  }

  const membersByName = byName(members);
  for (const [name, rows] of byName(entries)) {
    const namesakes = membersByName.get(name) ?? [];
    for (const sign of SIGNS) {
      const candidates = groupBy(namesakes.filter(isFree), sign);
      for (const [key, [entry, rival]] of groupBy(rows.filter(isOpen), sign)) {
        if (!rival && candidates.get(key)?.length === 1) pair(entry, candidates.get(key)[0]);
      }
    }
    const [open, free] = [rows.filter(isOpen), namesakes.filter(isFree)];
    if (open.length === 1 && free.length === 1 && !contactsDiffer(open[0], free[0])) {
      pair(open[0], free[0]);
    }
  }

  const unlisted = members.filter(isFree);
  const unlistedByName = byName(unlisted);
  const unlistedByContact = groupBy(unlisted, (one) => one.email && one.mobile && contactKey(one));
  for (const entry of entries.filter(isOpen)) {
    const [member] =
      unlistedByName.get(nameKey(entry.displayName)) ??
      unlistedByContact.get(contactKey(entry)) ??
      [];
    if (!member) continue;
    const text =
      `${entry.displayName} may be the member ${member.displayName}, whose details differ. In a ` +
      `Username column, put ${member.username} if he is, or a new username if he is not.`;
    faults.push({ row: entry.row, text });
  }
  return { memberOf, faults };
}

/** For each new member with a namesake, on the roll or in the lodge. */
export function namesakeNotes(newEntries, members) {
  const everyone = byName([...members, ...newEntries]);
  return newEntries
    .filter((entry) => everyone.get(nameKey(entry.displayName))?.indexOf(entry) > 0)
    .map(({ row, displayName }) => ({
      row,
      text: `there is another ${displayName}. This one is added as a different man.`,
    }));
}
