import { TOLD_FIELDS } from '#protocol/events';
import { Problem } from '#protocol/problem';
import { toWireTime } from '#protocol/time';
import { scheduleOf } from './schedule.js';

const USUAL_DETAILS = {
  type: 'meeting',
  title: '',
  description: '',
  location: '',
  dress: '',
  diningCost: '',
  hasMeal: false,
  guestAllowance: 0,
  minDegree: 1,
  summonsFileId: null,
};

const tidy = (value) => (typeof value === 'string' ? value.replace(/\r\n?/g, '\n').trim() : value);

/** The details that `input` gives a new event, or the event `before`. */
export function detailsOf(input, zone, before) {
  const details = Object.fromEntries(
    Object.keys(USUAL_DETAILS).map((field) => [
      field,
      input[field] === undefined ? (before ?? USUAL_DETAILS)[field] : tidy(input[field]),
    ]),
  );
  if (!details.title) throw Problem.invalid([{ field: 'title', message: 'title is required.' }]);
  return {
    ...details,
    ...scheduleOf(input, zone, before),
    hasMeal: input.hasMeal ?? (details.hasMeal || Boolean(tidy(input.diningCost))),
    summonsFileId: details.summonsFileId || null,
  };
}

/** What members are told has just changed. */
export const changesBetween = (before, after) =>
  TOLD_FIELDS.filter((field) => before[field] !== after[field]).map((field) => ({
    field,
    was: field === 'description' ? null : before[field],
    at: toWireTime(Date.now()),
  }));
