import { degree as degreeSchema } from '#server/schemas';
import { lettersOf } from './columns.js';

const CRAFT_DEGREES = [
  /^(1st|1o|i|first|one|eaf?|(entered)?apprentice((free)?mason)?)$/,
  /^(2nd|2o|ii|second|two|fcf?|fellowcraft((free)?mason)?)$/,
  /^(3rd|3o|iii|third|three|mm|master(mason)?|pm|pastmaster)$/,
];

function readOne(text) {
  const bare = text.replace(/degree|°/gi, '').trim();
  const number = /^\d[\d.e+]*$/i.test(bare) ? Number(bare) : NaN;
  if (Number.isInteger(number))
    return number >= 1 && number <= degreeSchema.maximum ? number : null;
  return CRAFT_DEGREES.findIndex((pattern) => pattern.test(lettersOf(bare))) + 1 || null;
}

/** Null unless every part says the same: "MM (3rd)" is 3, but "EA/FC" and "3?" are unclear. */
export function readDegree(text) {
  if (text.includes('?')) return null;
  const parts = text
    .normalize('NFKC')
    .split(/[(),/]| - /)
    .filter((part) => part.trim());
  const degrees = new Set(parts.map(readOne));
  return degrees.size === 1 ? [...degrees][0] : null;
}
