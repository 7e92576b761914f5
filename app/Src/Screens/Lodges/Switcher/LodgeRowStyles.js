import { makeStyles } from '../../../Theme';

export default makeStyles(({ colors, tones, space, radius }) => ({
  track: { borderRadius: radius.card },
  row: {
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  currentRow: { backgroundColor: tones.primary.tint, borderColor: tones.primary.text },
  words: { flex: 1 },
  action: {
    width: 96,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: tones.error.fill,
  },
  onAction: { color: tones.error.onFill },
}));
