import { CODE_DIGITS } from '#protocol/sign-in';

const WHOLE_CODE = /\d{3}[\s-]?\d{3}(?!\d)/;
const digitsOf = (text) => text.replace(/\D/g, '');

/** The code once `text` has arrived in a box, by key, paste or autofill. */
export function codeAfter(code, text) {
  const [whole] = text.match(WHOLE_CODE) ?? [];
  if (whole) return digitsOf(whole);
  const digits = digitsOf(text);
  if (digits.length === CODE_DIGITS) return digits;
  // A key that outruns the caret lands in the same box, behind digits that are already counted.
  const overtook = text.length > 1 && code.endsWith(text.slice(0, -1));
  return (code + (overtook ? digitsOf(text.at(-1)) : digits)).slice(0, CODE_DIGITS);
}
