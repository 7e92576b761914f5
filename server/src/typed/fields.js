import { Problem } from '#protocol/problem';

/** What a reader returns for a value that it cannot make sense of. */
export class Unreadable {
  constructor(message) {
    this.message = message;
  }
}

/** Puts each given field through its reader, and refuses with every one that cannot be read. */
export function readFields(input, readers) {
  const entries = Object.entries(input)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, readers[field] ? readers[field](value) : value]);
  const errors = entries
    .filter(([, value]) => value instanceof Unreadable)
    .map(([field, { message }]) => ({ field, message }));
  if (errors.length > 0) throw Problem.invalid(errors);
  return Object.fromEntries(entries);
}

export const oneLine = (typed) =>
  typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const readName = (typed) => oneLine(typed) || new Unreadable('A name is required.');

/** A blank value is stored as null. */
export const optional = (read) => (typed) => (typed?.trim() ? read(typed) : null);
