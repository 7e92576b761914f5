import { makeStyles } from '../../../../Theme';

export default makeStyles(({ space }) => ({
  card: { flexDirection: 'row' },
  words: { flex: 1, gap: space.xs },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: space.sm,
  },
}));
