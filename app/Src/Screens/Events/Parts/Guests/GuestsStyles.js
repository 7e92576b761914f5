import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, space, radius, touch }) => ({
  action: { marginTop: space.xs, backgroundColor: colors.tint },
  offer: {
    maxWidth: '100%',
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  offerName: { flexShrink: 1 },
}));
