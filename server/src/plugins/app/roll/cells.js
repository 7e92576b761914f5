import { oneLine } from '#server/typed/fields';

const QUOTED_LENGTH = 60;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const NOTHING = /^([-–—?.]+|#?n\/a|none|nil|null|unknown|tb[ac]|no (e-?mail|mobile|phone))$/i;

export const quoted = (text) =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;

export function tidyCell(cell = '') {
  const text = oneLine(cell.replace(INVISIBLE, '')).replace(/^"([^"]*)"$/, '$1');
  // Na is a surname.
  return NOTHING.test(text) || text === 'NA' ? '' : text;
}

/** Undoes what a spreadsheet does to a number: 7,400,123,456, 7.400123456E+09 or ="07400123456". */
export function plainMobile(text) {
  const bare = text.normalize('NFKC').replace(/^['=]|"|\.00?$/g, '');
  if (/^\d{1,3}(,\d{3})+$/.test(bare)) return bare.replaceAll(',', '');
  const [, first, rest, exponent] = /^(\d)[.,]?(\d*)e\+?(\d+)$/i.exec(bare) ?? [];
  if (!exponent) return bare;
  return rest.length === Number(exponent) ? first + rest : null;
}
