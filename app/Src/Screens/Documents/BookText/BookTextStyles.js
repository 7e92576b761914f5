/** The keys are react-native-markdown-display's, which hands text styles down to the words. */
export default function bookStyles({ colors, tones, fonts, space, radius }, fontSize, fontScale) {
  const face = (fontFamily, size, leading) => ({
    fontFamily,
    fontSize: size,
    lineHeight: Math.round(size * leading),
  });
  // The larger the phone's text, the less a heading adds, so that a long word still fits a line.
  const heading = (extra) => ({
    ...face(fonts.semibold, fontSize + extra / fontScale ** 3, 1.35),
    color: tones.primary.text,
  });
  const body = { ...face(fonts.regular, fontSize, 1.65), color: colors.text };
  const code = { backgroundColor: colors.tint, borderWidth: 0, borderRadius: radius.control };
  const cell = { minWidth: Math.ceil(6.5 * fontSize * fontScale) };

  return {
    body: { ...body, gap: space.lg },
    headingBlock: { marginTop: space.xs },
    heading1: heading(10),
    heading2: heading(6),
    heading3: heading(2),
    heading4: heading(0),
    heading5: heading(0),
    heading6: heading(0),
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: { fontFamily: fonts.semibold, fontWeight: undefined },
    em: { fontFamily: fonts.italic, fontStyle: undefined },
    hr: { backgroundColor: colors.border },
    blockquote: {
      gap: space.md,
      marginLeft: 0,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      backgroundColor: colors.tint,
      borderColor: colors.accent,
    },
    bullet_list: { gap: space.sm },
    ordered_list: { gap: space.sm },
    itemMarker: { ...body, marginRight: space.sm, minWidth: fontSize * fontScale },
    itemWords: { flex: 1, gap: space.sm },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    tableRows: { flexGrow: 1, flexDirection: 'column' },
    tr: { flexWrap: 'wrap', borderColor: colors.border },
    th: { ...cell, fontFamily: fonts.semibold },
    td: cell,
    pictureNote: { ...body, color: colors.textSecondary },
  };
}
