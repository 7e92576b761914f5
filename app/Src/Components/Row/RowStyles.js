import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  disabled: { opacity: 0.55 },
  inLine: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  stacked: { flex: 1, alignItems: 'flex-start', gap: space.sm },
  wordsInLine: { flex: 1 },
  wordsStacked: { alignSelf: 'stretch' },
  extras: { marginTop: space.xs, gap: space.sm },
}));
