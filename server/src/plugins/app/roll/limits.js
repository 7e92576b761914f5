import { Problem } from '#protocol/problem';

export const MAX_ROLL_MEGABYTES = 2;
export const MAX_ROLL_BYTES = MAX_ROLL_MEGABYTES * 1024 * 1024;
export const MAX_UNPACKED_MEGABYTES = 20;
export const MAX_ROLL_ROWS = 5000;
export const MAX_ROLL_COLUMNS = 200;

export const refuseRoll = (...messages) =>
  Problem.invalid(messages.map((message) => ({ field: 'file', message })));

export const rollTooLarge = () =>
  refuseRoll(`The file is over the limit of ${MAX_ROLL_MEGABYTES} MB for a roll.`);

export const tooManyRows = () =>
  refuseRoll(`The file has more than the limit of ${MAX_ROLL_ROWS} rows. Split it in two.`);
