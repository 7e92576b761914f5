import { byName, contactKey, groupBy, sharesContact } from './likeness.js';
import { nameKey } from './names.js';

const withRows = (entries, textOf) =>
  entries.map((entry) => ({ row: entry.row, text: textOf(entry) })).filter(({ text }) => text);

export function repeatedRows(entries) {
  const identity = (entry) => {
    const detail = entry.email || entry.mobile ? contactKey(entry) : (entry.degree ?? 1);
    return entry.username ?? `${nameKey(entry.displayName)} ${detail}`;
  };
  return [...groupBy(entries, identity).values()].flatMap(([first, ...repeats]) =>
    withRows(repeats, ({ displayName, username }) =>
      username
        ? `the username ${username} is also in row ${first.row}.`
        : `${displayName} is also in row ${first.row}. Delete one row or, if they are two men, ` +
          'add an initial or a Username.',
    ),
  );
}

export const takenUsernames = (memberOf) =>
  withRows([...memberOf.keys()], (entry) => {
    const member = memberOf.get(entry);
    const isHis =
      sharesContact(entry, member) || nameKey(member.displayName) === nameKey(entry.displayName);
    return !isHis && `the username ${entry.username} belongs to ${member.displayName}.`;
  });

/** New rows that look too much like a member whom the roll does not otherwise list. */
export function possibleCopies(newEntries, unlisted) {
  const namesakesOf = byName(unlisted);
  const byBothContacts = groupBy(unlisted, (one) => one.email && one.mobile && contactKey(one));

  return withRows(newEntries, (entry) => {
    const namesakes = namesakesOf.get(nameKey(entry.displayName)) ?? [];
    const member = entry.username
      ? namesakes.find((one) => contactKey(one) === contactKey(entry))
      : (namesakes[0] ?? byBothContacts.get(contactKey(entry))?.[0]);
    if (!member) return null;
    return entry.username
      ? `${entry.displayName} is a member already, as ${member.username}. Use that username or, ` +
          'if they are two men, list them both.'
      : `${entry.displayName} may be the member ${member.displayName}, whose details differ. In a ` +
          `Username column, put ${member.username} if he is, or a new username if he is not.`;
  });
}

/** Likenesses that stop nothing, but are worth a look. */
export function likenessNotes(newEntries, members, unlisted) {
  const everyone = byName([...members, ...newEntries]);
  const unlistedByEmail = groupBy(unlisted, ({ email }) => email);

  return withRows(newEntries, (entry) => {
    const { displayName, email } = entry;
    if (everyone.get(nameKey(displayName))?.indexOf(entry) > 0) {
      return `there is another ${displayName}. This one is added as a different man.`;
    }
    const [other] = unlistedByEmail.get(email) ?? [];
    return (
      other &&
      `${displayName} has the e-mail address of ${other.displayName}, and is added as a different man.`
    );
  });
}
