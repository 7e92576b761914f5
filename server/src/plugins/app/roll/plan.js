import { Problem } from '#protocol/problem';
import { memberChanges } from '../members/schemas.js';
import { likenessNotes, possibleCopies, repeatedRows, takenUsernames } from './doubts.js';
import { matchEntries } from './match.js';

const LOWEST_DEGREE = 1;
const UPDATED_FIELDS = { degree: 'degree', email: 'e-mail', mobile: 'mobile' };

const inRowOrder = (messages) =>
  messages.sort((a, b) => a.row - b.row).map(({ row, text }) => `Row ${row}: ${text}`);

function tidyEntries(app, actor, typedEntries) {
  const entries = [];
  const faults = [];
  for (const { row, ...details } of typedEntries) {
    try {
      entries.push({ row, ...app.members.tidy(actor, app.checkInput(memberChanges, details)) });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      faults.push({ row, text: error.message.replace(/^displayName/, 'the name') });
    }
  }
  return { entries, faults };
}

/** An empty cell changes nothing, so that a thinner copy of the roll loses no details. */
function updateOf(entry, member) {
  const fields = Object.keys(UPDATED_FIELDS).filter(
    (field) => entry[field] && entry[field] !== member[field],
  );
  const inWords = (field) =>
    `${UPDATED_FIELDS[field]} from ${member[field] ?? 'none'} to ${entry[field]}`;
  return {
    row: entry.row,
    memberId: member.id,
    displayName: member.displayName,
    changes: Object.fromEntries(fields.map((field) => [field, entry[field]])),
    summary: fields.map(inWords).join(', '),
  };
}

function degreeNotes(newEntries) {
  const lacking = newEntries.filter(({ degree }) => !degree);
  return lacking.map(({ row, displayName }) => ({
    row,
    text: `${displayName} has no degree, so he is given the lowest, Entered Apprentice.`,
  }));
}

/** What importing a roll would do to the lodge as it stands. Any fault stops the whole import. */
export function planImport(app, actor, roll) {
  const members = app.members.list(actor);
  const { entries, faults } = tidyEntries(app, actor, roll.entries);
  const { memberOf, unlisted } = matchEntries(entries, members);

  const newEntries = entries.filter((entry) => !memberOf.has(entry));
  const updates = [...memberOf]
    .filter(([, { endedAt }]) => !endedAt)
    .map(([entry, member]) => updateOf(entry, member))
    .filter(({ summary }) => summary)
    .sort((a, b) => a.row - b.row);
  const endedNotes = [...memberOf]
    .filter(([, { endedAt }]) => endedAt)
    .map(([{ row, displayName }]) => ({
      row,
      text: `the membership of ${displayName} has ended, and stays ended.`,
    }));

  return {
    additions: newEntries.map((entry) => ({ degree: LOWEST_DEGREE, ...entry })),
    updates,
    unchanged: memberOf.size - updates.length,
    unusedColumns: roll.unusedColumns,
    faults: inRowOrder([
      ...roll.faults,
      ...faults,
      ...repeatedRows(entries),
      ...takenUsernames(memberOf),
      ...possibleCopies(newEntries, unlisted),
    ]),
    notes: inRowOrder([
      ...roll.notes,
      ...endedNotes,
      ...degreeNotes(newEntries),
      ...likenessNotes(newEntries, members, unlisted),
    ]),
  };
}
