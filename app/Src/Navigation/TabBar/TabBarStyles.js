import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, tones, space, radius }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  lozenge: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selectedLozenge: { backgroundColor: tones.primary.tint },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: space.sm },
  label: { fontSize: 13, lineHeight: 19 },
}));
