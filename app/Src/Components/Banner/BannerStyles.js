import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, space, radius }) => ({
  banner: {
    columnGap: space.md,
    rowGap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
  },
  inLine: { flexDirection: 'row', alignItems: 'flex-start' },
  body: { gap: space.sm },
  beside: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { maxWidth: '100%', paddingHorizontal: space.lg, backgroundColor: colors.card },
}));
