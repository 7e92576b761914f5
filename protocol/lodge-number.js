import { tidyCode } from './sign-in.js';

export const LODGE_NUMBER_MIN_LENGTH = 4;
export const LODGE_NUMBER_MAX_LENGTH = 10;
export const LODGE_NUMBER_RULE = `A lodge number has ${LODGE_NUMBER_MIN_LENGTH} to ${LODGE_NUMBER_MAX_LENGTH} letters or digits.`;

const PATTERN = new RegExp(`^[A-Z0-9]{${LODGE_NUMBER_MIN_LENGTH},${LODGE_NUMBER_MAX_LENGTH}}$`);

/** Case, spaces, dashes and the invisible marks that come with pasted text mean nothing. */
export const tidyLodgeNumber = (typed) => tidyCode(typed).toUpperCase();

export const isLodgeNumber = (typed) => PATTERN.test(tidyLodgeNumber(typed));
