import { IANAZone } from 'luxon';
import { oneLine, Unreadable } from './fields.js';

const ZONES = new Map(
  [...Intl.supportedValuesOf('timeZone'), 'UTC'].flatMap((zone) =>
    [zone, zone.split('/').at(-1)].map((name) => [name.toLowerCase(), zone]),
  ),
);

/** Gives the IANA name for one in any case, or for its city alone. */
export function readTimeZone(typed) {
  const name = oneLine(typed)
    .toLowerCase()
    .replace(/ ?\/ ?/g, '/')
    .replaceAll(' ', '_');
  if (ZONES.has(name)) return ZONES.get(name);

  // Abbreviations are refused: BST would be read as Bangladesh, and GMT has no summer time.
  if (name.includes('/') && IANAZone.isValidZone(name)) {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  }
  return new Unreadable(
    `“${typed.trim()}” is not the time zone of a place. Write one such as Europe/London.`,
  );
}
