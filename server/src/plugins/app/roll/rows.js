import { withoutTitle } from '#server/typed/titles';
import { plainMobile, quoted, tidyCell } from './cells.js';
import { lettersOf } from './columns.js';
import { readDegree } from './degrees.js';
import { isTotal, looksLikeName } from './names.js';

const MASTER_MASON = 3;
const LONGEST_VALUE = 300;
const HAS_LEFT =
  /^(resigned|deceased|died|dead|excluded|expelled|ceased|demitted|suspended|former|left)\b/i;

function fullName({ name = '', firstName = '', surname = '' }) {
  if (firstName && surname) return `${firstName} ${surname}`;
  const hasSurname = name.includes(' ') && lettersOf(name).includes(lettersOf(surname));
  return hasSurname ? name : `${name || firstName} ${surname}`.trim();
}

function isRemark(values, firstCell, surplus) {
  const name = fullName(values);
  if (values.email?.includes('@')) return false;
  if (isTotal(firstCell) || isTotal(name)) return true;
  if (values.username || values.mobile?.replace(/\D/g, '').length > 6) return false;
  if (!name) return !readDegree(values.degree ?? '');
  return !(values.degree || surplus.length > 0 || looksLikeName(name));
}

function faultOf(values, surplus) {
  const garbled = Object.values(values).find((value) => value.includes('\ufffd'));
  if (garbled) {
    return `${quoted(garbled)} has a letter that cannot be read. Save the roll as .xlsx or as “CSV UTF-8”.`;
  }
  if (surplus.length > 0) {
    return 'it has more cells than there are headings. Put quotation marks round a name with a comma.';
  }
  if (!fullName(values)) return 'the name is missing.';
  if (values.mobile && plainMobile(values.mobile) === null) {
    return (
      `the spreadsheet has shortened the mobile to ${quoted(values.mobile)}. ` +
      'Format that column as text, or save the roll as .xlsx.'
    );
  }
  if (values.degree && !readDegree(values.degree)) {
    return `the degree ${quoted(values.degree)} is not clear. Write 1, 2 or 3; EA, FC or MM; or its name.`;
  }
}

function noteOn({ displayName, degree }) {
  if (degree > MASTER_MASON) return `degree ${degree} is above Master Mason.`;
  if (/^\p{Cased}[^ .,]*$/u.test(displayName))
    return `${quoted(displayName)} may be only half of a name.`;
}

/** Reads one row under the header into `{ entry?, note?, fault? }`. */
export function readRow({ number, cells }, header) {
  const columns = Object.entries(header.positions);
  const repeatsHeader = columns.every(([, [at]]) => cells[at] === header.cells[at]);
  const firstCell = tidyCell(cells.find(tidyCell));
  if (repeatsHeader || !firstCell) return {};

  // Nothing this long is valid, so the rest of it need not be looked at.
  const valueAt = (at) => tidyCell(cells[at]).slice(0, LONGEST_VALUE);
  const values = Object.fromEntries(columns.map(([column, [at]]) => [column, valueAt(at)]));
  const surplus = cells.slice(header.cells.length).filter(tidyCell);
  if (isRemark(values, firstCell, surplus)) {
    return {
      note: `${quoted(fullName(values) || firstCell)} does not look like a member, and is left out.`,
    };
  }
  const displayName = withoutTitle(fullName(values));
  if (HAS_LEFT.test(values.status)) {
    return { note: `${displayName} is marked ${quoted(values.status)}, and is left out.` };
  }
  const fault = faultOf(values, surplus);
  if (fault) return { fault };

  const entry = {
    row: number,
    displayName,
    degree: values.degree ? readDegree(values.degree) : undefined,
    email: values.email || undefined,
    mobile: values.mobile ? plainMobile(values.mobile) : undefined,
    username: values.username || undefined,
  };
  return { entry, note: noteOn(entry) };
}
