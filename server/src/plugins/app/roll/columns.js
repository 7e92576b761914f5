const HEADER_SEARCH_ROWS = 30;

// Where a roll has several headings for one column, the earlier pattern wins: Mobile over Phone.
const HEADINGS = {
  name: [
    /^(full|display|members?|brothers?)?names?(infull|ofmember|ofbrother)?$/,
    /^(member|brother)$/,
  ],
  firstName: [
    /^(first|fore|given|christian)names?$/,
    /^(first|knownas|preferredname)$/,
    /^initials$/,
  ],
  surname: [/^(sur|last|family)names?$|^last$/],
  email: [/^e?mail(address)?$/, /^(home|personal|primary|main|contact)?email(address)?1?$/],
  mobile: [
    /^(mobile|mob|cell)(phone|tel|telephone)?(number|no)?$/,
    /^(tel|telephone|phone)(mobile|mob|cell)$/,
    /^(contact)?(phone|telephone|tel)(number|no)?$|^contact(number|no)$/,
  ],
  degree: [/^(masonic|craft|current|highest)?(degree|deg)(held)?$/, /^(masonic)?rank$/],
  username: [/^user(name|id)$|^login(name)?$/],
  status: [/^(member|membership)?status$/],
};

/** Letters and digits only, so that "E-mail " and "F.C." compare as people read them. */
export const lettersOf = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

function positionsOf(patterns, readings) {
  for (const pattern of patterns) {
    for (const headings of readings) {
      const found = headings.flatMap((heading, index) => (pattern.test(heading) ? index : []));
      if (found.length > 0) return found;
    }
  }
  return [];
}

function asHeader({ number, cells }) {
  // "Forename(s)" is read whole, and "Degree (1 to 3)" up to its bracket.
  const readings = [cells.map(lettersOf), cells.map((cell) => lettersOf(cell.split('(')[0]))];
  const found = Object.entries(HEADINGS)
    .map(([column, patterns]) => [column, positionsOf(patterns, readings)])
    .filter(([, positions]) => positions.length > 0);
  return { number, cells, positions: Object.fromEntries(found), headingCount: found.length };
}

/** The row near the top with the most known headings, one of them a name. */
export const findHeader = (rows) =>
  rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map(asHeader)
    .filter(({ positions }) => positions.name || positions.surname)
    .sort((a, b) => b.headingCount - a.headingCount)[0];

export const doubledHeadings = ({ cells, positions }) =>
  Object.values(positions)
    .filter((found) => found.length > 1)
    .map((found) => found.map((index) => cells[index].trim()));

export function unusedHeadings({ cells, positions }) {
  const used = new Set(Object.values(positions).flat());
  return cells.map((cell) => cell.trim()).filter((cell, index) => cell && !used.has(index));
}
