import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, space, radius, shadow }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    ...shadow.low,
  },
  padded: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
}));
