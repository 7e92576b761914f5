import { makeStyles } from '../../../Theme';

export default makeStyles(({ colors, tones, space, radius }) => ({
  track: { borderRadius: radius.card },
  backing: { borderRadius: radius.card, backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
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
