import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, tones, space, radius }) => ({
  dots: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  unused: { backgroundColor: tones.primary.text, borderColor: tones.primary.text },
}));
