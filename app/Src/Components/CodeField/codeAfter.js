export const CODE_LENGTH = 6;

const WHOLE_CODE = /\d{3}[\s-]?\d{3}(?!\d)/;
const digitsOf = (text) => text.replace(/\D/g, '');

/** The code once `text` has arrived in a box, by key, paste or autofill. */
export function codeAfter(code, text) {
  const [whole] = text.match(WHOLE_CODE) ?? [];
  if (whole) return digitsOf(whole);
  const digits = digitsOf(text);
  if (digits.length === CODE_LENGTH) return digits;
  // A quick second key lands in the same box, behind the digit that is already counted.
  const overtook = text.length > 1 && digits[0] === code.at(-1);
  return (code + digits.slice(overtook ? 1 : 0)).slice(0, CODE_LENGTH);
}
