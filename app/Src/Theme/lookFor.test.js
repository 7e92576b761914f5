import fc from 'fast-check';
import lookFor from './lookFor';

// WCAG's own formula, so that the theme's colour library does not mark its own work.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((one, other) => one - other);
  return (lighter + 0.05) / (darker + 0.05);
}

function unreadablePairs({ colors, tones }) {
  const shades = Object.values(tones);
  const grounds = [colors.page, colors.card, colors.tint, ...shades.map(({ tint }) => tint)];
  const inks = [colors.text, colors.textSecondary, ...shades.map(({ text }) => text)];
  return [
    ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
    ...shades.map(({ onFill, fill }) => [onFill, fill]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.primaryDeep],
  ].filter((pair) => contrast(...pair) < 4.5);
}

const AWKWARD = ['#FFFFFF', '#FFFF00', '#000000', '#777777', '#0000FF'];
const anyColour = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

test('all text reaches 4.5:1 in any two lodge colours, light or dark', () => {
  const examples = AWKWARD.flatMap((primary) =>
    AWKWARD.flatMap((accent) => [false, true].map((dark) => [primary, accent, dark])),
  );
  fc.assert(
    fc.property(anyColour, anyColour, fc.boolean(), (primaryColor, accentColor, dark) => {
      expect(unreadablePairs(lookFor({ primaryColor, accentColor, dark }))).toEqual([]);
    }),
    { seed: 1717, numRuns: 250, examples },
  );
});

test.each([
  ['#FFFFFF', false],
  ['#000000', true],
])('a button in %s still stands out from its card (dark: %s)', (primaryColor, dark) => {
  const { tones, colors } = lookFor({ primaryColor, dark });
  expect(contrast(tones.primary.fill, colors.card)).toBeGreaterThanOrEqual(3);
});

test('colours that are readable already are left as the lodge chose them', () => {
  const { colors, tones } = lookFor({
    primaryColor: '#6b1d2f',
    accentColor: '#d4af37',
    dark: false,
  });
  expect([colors.primary, tones.primary.text, colors.accent]).toEqual([
    '#6b1d2f',
    '#6b1d2f',
    '#d4af37',
  ]);
});
