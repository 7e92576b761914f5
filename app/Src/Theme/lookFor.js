import { DAY, GOLD, INK, NAVY, NIGHT, PAPER, SIGNALS } from './colours';
import measures from './measures';
import { blockOf, isColourless, tintOf, toneOf } from './shades';

const looks = new Map();

function deriveLook(primary, accent, dark) {
  const surfaces = dark ? NIGHT : DAY;
  const { page, card, tint } = surfaces;
  const orInk = (colour) => (isColourless(colour) ? surfaces.text : colour);
  const sources = Object.entries({ primary: orInk(primary), accent: orInk(accent), ...SIGNALS });
  const grounds = [page, card, tint, ...sources.map(([, colour]) => tintOf(colour, dark))];
  const tones = Object.fromEntries(
    sources.map(([name, colour]) => [name, toneOf(colour, { dark, card, grounds })]),
  );
  const colors = {
    ...surfaces,
    ...blockOf(primary),
    accent: tones.accent.fill,
    paper: PAPER,
    ink: INK,
  };
  return { ...measures, dark, colors, tones };
}

/** The same colours give the same object, so that styles are made once for each lodge. */
export default function lookFor({ primaryColor, accentColor, dark }) {
  const inputs = [primaryColor ?? NAVY, accentColor ?? GOLD, dark];
  const key = inputs.join();
  if (!looks.has(key)) looks.set(key, deriveLook(...inputs));
  return looks.get(key);
}
