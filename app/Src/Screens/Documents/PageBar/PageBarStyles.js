import { makeStyles } from '../../../Theme';

export default makeStyles(({ colors, space, touch }) => ({
  foot: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  middle: { flex: 1, minHeight: touch, alignItems: 'center', justifyContent: 'center' },
  entry: {
    minHeight: touch,
    flexDirection: 'row',
    gap: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  subEntry: { paddingLeft: space.lg },
  entryTitle: { flex: 1 },
}));
