import { randomInt } from 'node:crypto';

// Nothing that can be mistaken for another character on paper: no 0, o, 1, i or l.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

const newGroup = () =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

/** 59 random bits to be copied by hand, such as k7mp-x3qd-9fhw. */
export const newPrintedCode = () => Array.from({ length: 3 }, newGroup).join('-');
