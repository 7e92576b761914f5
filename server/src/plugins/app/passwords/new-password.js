import { passwordFault } from '#protocol/passwords';
import { Problem } from '#protocol/problem';
import { ownPasswords } from './hashing.js';

/** Holds a chosen password to the rules, then hashes it. */
export function hashNewPassword({ field, password, currentPassword }) {
  const message = passwordFault(password, currentPassword);
  if (message) throw Problem.invalid([{ field, message }]);
  return ownPasswords.hash(password);
}
