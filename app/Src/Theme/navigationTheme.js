const weight = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });

export default function navigationTheme({ dark, colors, tones, fonts }) {
  return {
    dark,
    colors: {
      primary: tones.primary.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: tones.error.fill,
    },
    fonts: {
      regular: weight(fonts.regular),
      medium: weight(fonts.semibold),
      bold: weight(fonts.semibold),
      heavy: weight(fonts.bold),
    },
  };
}
