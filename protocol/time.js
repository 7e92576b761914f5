export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Times are stored as epoch milliseconds and travel as UTC ISO 8601. */
export const toWireTime = (epochMs) => (epochMs === null ? null : new Date(epochMs).toISOString());
