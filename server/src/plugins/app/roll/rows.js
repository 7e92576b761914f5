import { oneLine } from '#server/typed/fields';
import { lettersOf } from './columns.js';
import { readDegree } from './degrees.js';
import { isTotal, looksLikeName, withoutTitle } from './names.js';

const MASTER_MASON = 3;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const NOTHING = /^([-–—?.]+|#?n\/?a|none|nil|null|unknown|tb[ac]|no (e-?mail|mobile|phone))$/i;
const HAS_LEFT =
  /^(resigned|deceased|died|dead|excluded|expelled|ceased|demitted|suspended|former|left)\b/i;
const SAVE_AGAIN = 'Save the roll as .xlsx or as “CSV UTF-8”.';

export const quoted = (text) => `“${text.length > 60 ? `${text.slice(0, 60)}…` : text}”`;

function tidyCell(cell = '') {
  const text = oneLine(cell.replace(INVISIBLE, '')).replace(/^"([^"]*)"$/, '$1');
  return NOTHING.test(text) ? '' : text;
}

function fullName({ name = '', firstName = '', surname = '' }) {
  if (firstName && surname) return `${firstName} ${surname}`;
  const hasSurname = name.includes(' ') && lettersOf(name).includes(lettersOf(surname));
  return hasSurname ? name : `${name || firstName} ${surname}`.trim();
}

function faultOf(values, surplus) {
  const garbled = Object.values(values).find((value) => value.includes('\ufffd'));
  if (garbled) return `${quoted(garbled)} has a letter that cannot be read. ${SAVE_AGAIN}`;
  if (surplus.length > 0) {
    return 'it has more cells than there are headings. Put quotation marks round a name with a comma.';
  }
  if (!fullName(values)) return 'the name is missing.';
  if (/^[\d.,]+e\+?\d+$/i.test(values.mobile)) {
    return `the spreadsheet has shortened the mobile to ${quoted(values.mobile)}. Format that column as text, or save the roll as .xlsx.`;
  }
  if (values.degree && !readDegree(values.degree)) {
    return `the degree ${quoted(values.degree)} is not clear. Write 1, 2 or 3; EA, FC or MM; or its name.`;
  }
}

function isRemark(values, surplus) {
  const name = fullName(values);
  if (values.email?.includes('@') || /\d{3}.*\d{3}/.test(values.mobile)) return false;
  if (!name) return !readDegree(values.degree ?? '') && !values.username;
  if (isTotal(name)) return true;
  return !(values.degree || values.username || surplus.length > 0 || looksLikeName(name));
}

/** Reads one row under the header into `{ entry?, note?, fault? }`. */
export function readRow({ number, cells }, header) {
  const columns = Object.entries(header.positions);
  const repeatsHeader = columns.every(([, [at]]) => cells[at] === header.cells[at]);
  const filled = cells.map(tidyCell).filter(Boolean);
  if (repeatsHeader || filled.length === 0) return {};

  const values = Object.fromEntries(columns.map(([column, [at]]) => [column, tidyCell(cells[at])]));
  const surplus = cells.slice(header.cells.length).filter(tidyCell);
  if (isRemark(values, surplus) || (!fullName(values) && isTotal(filled[0]))) {
    return { note: `${quoted(filled[0])} does not look like a member, and is left out.` };
  }
  const displayName = withoutTitle(fullName(values));
  if (HAS_LEFT.test(values.status)) {
    return { note: `${displayName} is marked ${quoted(values.status)}, and is left out.` };
  }
  const fault = faultOf(values, surplus);
  if (fault) return { fault };

  const degree = values.degree ? readDegree(values.degree) : undefined;
  const entry = {
    row: number,
    displayName,
    degree,
    email: values.email || undefined,
    mobile: values.mobile?.normalize('NFKC').replace(/^['=]|"|\.0$/g, '') || undefined,
    username: values.username || undefined,
  };
  const note = degree > MASTER_MASON && `degree ${degree} is above Master Mason.`;
  return { entry, ...(note && { note }) };
}
