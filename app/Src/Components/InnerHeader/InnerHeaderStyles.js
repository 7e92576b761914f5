import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, space }) => ({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { flex: 1 },
}));
