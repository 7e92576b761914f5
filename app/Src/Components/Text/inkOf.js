/** The colour of text or an icon in a given tone. */
export default function inkOf({ colors, tones }, tone = 'default') {
  const plain = {
    default: colors.text,
    secondary: colors.textSecondary,
    onPrimary: colors.onPrimary,
  };
  return plain[tone] ?? tones[tone].text;
}
