import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, space, radius, shadow }) => ({
  note: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1.5,
    backgroundColor: colors.card,
    ...shadow.high,
  },
  words: { flex: 1 },
}));
