import { makeStyles } from '../../../Theme';

export default makeStyles(({ colors, space }) => ({
  head: {
    padding: space.lg,
    gap: space.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  tiles: { padding: space.md, gap: space.sm },
  answers: { gap: space.md },
}));
