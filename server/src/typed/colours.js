import { colord, extend } from 'colord';
import names from 'colord/plugins/names';
import { Unreadable } from './fields.js';

extend([names]);

/** Gives #RRGGBB for hex with or without its #, rgb(), hsl() or a CSS colour name. */
export function readColour(typed) {
  const text = typed.trim().toLowerCase();
  const colour = [text, `#${text}`, text.replaceAll(' ', '')]
    .map((spelling) => colord(spelling))
    .find((reading) => reading.isValid() && reading.alpha() === 1);
  return (
    colour?.toHex().toUpperCase() ??
    new Unreadable(`“${typed.trim()}” is not a solid colour. Write one such as #1C467C or navy.`)
  );
}
