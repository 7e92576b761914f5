import { Problem } from '#protocol/problem';

/** What a reader returns for a value that it cannot make sense of. */
export class Unreadable {
  constructor(message) {
    this.message = message;
  }
}

/** Reads the given fields that have a reader, and refuses with every one that cannot be read. */
export function readFields(input, readers) {
  const entries = Object.entries(readers)
    .filter(([field]) => input[field] !== undefined)
    .map(([field, read]) => [field, read(input[field])]);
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
