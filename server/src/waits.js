import { Problem } from '#protocol/problem';
import { MINUTE, SECOND } from '#protocol/time';

export const secondsUntil = (moment) => Math.max(0, Math.ceil((moment - Date.now()) / SECOND));

/** A refusal that gives its cause and says how long to wait. */
export function refusalFor(wait, kind, cause) {
  const minutes = Math.ceil(wait / MINUTE);
  return new Problem(kind, {
    detail: `${cause} Please wait ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`,
    retryAfter: Math.ceil(wait / SECOND),
  });
}
