import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, tones, space, radius, touch }) => ({
  track: {
    padding: 2,
    borderRadius: radius.control + 3,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tint,
  },
  inLine: { flexDirection: 'row', flexWrap: 'wrap' },
  disabled: { opacity: 0.55 },
  segment: {
    flexGrow: 1,
    minHeight: touch,
    minWidth: touch,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: tones.primary.fill },
  chosenWords: { color: tones.primary.onFill },
}));
