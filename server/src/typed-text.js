import { Problem } from '#protocol/problem';

/** Trims each text in `input` and evens out its line ends. Refuses one that is only spaces. */
export function withTidyText(input) {
  const entries = Object.entries(input).map(([field, value]) => [
    field,
    typeof value === 'string' ? value.trim().replaceAll('\r\n', '\n') : value,
  ]);
  const blanks = entries.filter(([, value]) => value === '');
  if (blanks.length > 0) {
    throw Problem.invalid(blanks.map(([field]) => ({ field, message: `${field} is required.` })));
  }
  return Object.fromEntries(entries);
}
