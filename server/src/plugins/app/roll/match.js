import { byName, contactKey, contactsDiffer, groupBy } from './likeness.js';

// Tried in order among namesakes. A sign counts only where one row and one member have it.
const SIGNS = [
  { keyOf: contactKey },
  { keyOf: ({ mobile }) => mobile },
  { keyOf: ({ email }) => email },
  { keyOf: () => 'the only one left', unless: contactsDiffer },
  { keyOf: (person) => `${contactKey(person)} ${person.degree ?? 1}` },
];

/**
 * Maps each row to the member that it means, if any. An address alone proves nothing, since a
 * father and son may share a mailbox.
 */
export function matchEntries(entries, members) {
  const memberOf = new Map();
  const free = new Set(members);

  function pairBy({ keyOf, unless }, rows, candidates) {
    const membersByKey = groupBy(
      candidates.filter((member) => free.has(member)),
      keyOf,
    );
    const rowsByKey = groupBy(
      rows.filter((entry) => !memberOf.has(entry)),
      keyOf,
    );
    for (const [key, [entry, otherRow]] of rowsByKey) {
      const [member, otherMember] = membersByKey.get(key) ?? [];
      if (!member || otherRow || otherMember || unless?.(entry, member)) continue;
      memberOf.set(entry, member);
      free.delete(member);
    }
  }

  pairBy({ keyOf: ({ username }) => username }, entries, members);
  const membersByName = byName(members);
  for (const [name, rows] of byName(entries.filter(({ username }) => !username))) {
    for (const sign of SIGNS) pairBy(sign, rows, membersByName.get(name) ?? []);
  }
  return { memberOf, unlisted: [...free] };
}
