import { withoutTitle } from '#server/typed/titles';
import { lettersOf } from './columns.js';

const HONOURS = /^([JS]n?r|Esq|I+|IV|[A-Z]{0,3}[A-Z][a-z]{0,3}[A-Z]\w*|P\.M)\b/;
const REMARK_WORDS =
  /\b((sub)?totals?|notes?|members?|brethren|masons|apprentices|fellow ?crafts|officers|lodge|roll|updated|confidential)\b/i;

/** The same for "W.Bro. José O'Brien" and "O’BRIEN, Jose". */
export function nameKey(name) {
  const [before, after = ''] = withoutTitle(name).split(/, ?/);
  const honoursFollow = before.includes(' ') && HONOURS.test(after);
  const inOrder = honoursFollow ? before + after : withoutTitle(after) + before;
  return lettersOf(inOrder.normalize('NFD').replace(/[\u0300-\u036f]/g, ''));
}

export const isTotal = (text) => /^((grand|sub)[ -]?)?totals?\b|^(count|sum):?$/i.test(text);

/** Tells a name that stands alone in its row from a remark or a section heading. */
export function looksLikeName(text) {
  if (!/^\p{L}[\p{L}\p{M} .,'"()-]*$/u.test(text) || REMARK_WORDS.test(text)) return false;
  const words = text.split(' ');
  const hasCase = /\p{Lu}|\p{Ll}/u.test(text);
  const isSentence = /^\p{Lu}/u.test(text) && !/\p{Lu}/u.test(words.at(-1));
  return !hasCase || (words.length >= 2 && words.length <= 6 && !isSentence);
}
