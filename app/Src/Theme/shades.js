import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { INK, PAPER } from './colours';

extend([a11yPlugin]);

const TEXT_CONTRAST = 4.5;
const LEAST_BY_DAY = { text: TEXT_CONTRAST, fill: 1.4 };
const LEAST_BY_NIGHT = { text: 5.5, fill: 3 };
const FAINTEST_TINT = 1.15;

const contrast = (one, other) => colord(one).contrast(other);

/** The nearest shade of `colour`, lighter or darker, that stands out on every ground. */
function shadeAgainst(colour, grounds, { lighter, ratio = TEXT_CONTRAST }) {
  for (let step = 0; step < 100; step += 1) {
    const shade = colord(colour)
      .lighten((lighter ? step : -step) / 100)
      .toHex();
    if (grounds.every((ground) => contrast(shade, ground) >= ratio)) return shade;
  }
  return lighter ? PAPER : INK;
}

/** A mid-tone carries neither ink nor white, so there the fill itself gives way a little. */
function filledWith(colour) {
  const onFill = contrast(colour, PAPER) >= contrast(colour, INK) ? PAPER : INK;
  return { fill: shadeAgainst(colour, [onFill], { lighter: onFill === INK }), onFill };
}

function chromaOf(colour) {
  const { s, v } = colord(colour).toHsv();
  return (s * v) / 100;
}

/** White, black or grey: its readable shade would be a mid-grey, which looks disabled. */
export const isColourless = (colour) => chromaOf(colour) < 8;

/** A deep colour gets a quiet tint, so that a burgundy lodge's is not taken for an error's. */
export function tintOf(colour, dark) {
  const h = colord(colour).hue();
  const s = Math.min(chromaOf(colour), dark ? 34 : 66);
  if (dark) return colord({ h, s, l: 17 }).toHex();
  return shadeAgainst({ h, s, l: 95 }, [PAPER], { ratio: FAINTEST_TINT });
}

/** What buttons, pills and banners need of one colour. `grounds` are all that text may lie on. */
export function toneOf(colour, { dark, card, grounds }) {
  const least = dark ? LEAST_BY_NIGHT : LEAST_BY_DAY;
  return {
    ...filledWith(shadeAgainst(colour, [card], { lighter: dark, ratio: least.fill })),
    tint: tintOf(colour, dark),
    text: shadeAgainst(colour, grounds, { lighter: dark, ratio: least.text }),
  };
}

/** A large block keeps the lodge's true colour, even white, and fades to a deeper one. */
export function blockOf(colour) {
  const { fill, onFill } = filledWith(colour);
  const deeper = colord(fill).darken(0.08).toHex();
  return {
    primary: fill,
    primaryDeep: shadeAgainst(deeper, [onFill], { lighter: onFill === INK }),
    onPrimary: onFill,
  };
}
