import { DAY, GOLD, NAVY, NIGHT, PAPER, SIGNALS } from './colours';
import measures from './measures';
import { blockOf, tintOf, toneOf } from './shades';

const looks = new Map();

function deriveLook(primary, accent, dark) {
  const surfaces = dark ? NIGHT : DAY;
  const { page, card, tint } = surfaces;
  const sources = Object.entries({ primary, accent, ...SIGNALS });
  const grounds = [page, card, tint, ...sources.map(([, colour]) => tintOf(colour, dark))];
  const tones = Object.fromEntries(
    sources.map(([name, colour]) => [name, toneOf(colour, { dark, card, grounds })]),
  );
  const colors = {
    ...surfaces,
    ...blockOf(primary),
    accent: tones.accent.fill,
    onAccent: tones.accent.onFill,
    paper: PAPER,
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
