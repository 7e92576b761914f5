import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, tones, space, radius, touch }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { minHeight: touch, minWidth: touch, maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: tones.primary.fill, backgroundColor: tones.primary.fill },
  chosenWords: { color: tones.primary.onFill },
}));
