import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, space, radius, shadow }) => ({
  room: { flex: 1 },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    ...shadow.high,
  },
  answers: { gap: space.xs, marginTop: space.sm },
}));
