const fonts = {
  regular: 'Poppins_400Regular',
  italic: 'Poppins_400Regular_Italic',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });
const lift = (offset, blur, opacity) => ({
  boxShadow: `0px ${offset}px ${blur}px rgba(15, 28, 51, ${opacity})`,
});

export default {
  fonts,
  type: {
    display: face(fonts.bold, 32, 44),
    headline: face(fonts.bold, 28, 38),
    title: face(fonts.bold, 24, 33),
    subtitle: face(fonts.semibold, 20, 28),
    lead: face(fonts.semibold, 18, 26),
    body: face(fonts.regular, 16, 24),
    caption: face(fonts.regular, 14, 21),
  },
  // Reading text doubles. Headings start large and grow less, so that a long word still fits a line.
  growth: {
    display: 1.15,
    headline: 1.25,
    title: 1.4,
    subtitle: 1.65,
    lead: 1.8,
    body: 2,
    caption: 2,
  },
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 20 },
  radius: { control: 12, card: 16, sheet: 20, round: 999 },
  shadow: { low: lift(2, 4, 0.08), medium: lift(4, 8, 0.12), high: lift(8, 16, 0.16) },
  motion: { duration: 250, pressScale: 0.98 },
  touch: 48,
};
