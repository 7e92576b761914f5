import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, tones, space, radius }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.accent,
  },
  standing: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  standingWords: { flexShrink: 1 },
  body: { padding: space.lg, paddingTop: space.md, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.xs },
  leaf: {
    minWidth: 52,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  leafMonth: { marginTop: -space.xs },
  words: { flex: 1 },
  notes: {
    marginTop: space.sm,
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.control,
    backgroundColor: tones.warning.tint,
  },
  answers: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  foot: { height: space.xs },
}));
