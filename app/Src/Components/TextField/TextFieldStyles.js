import { makeStyles } from '../../Theme';

const edged = (colour) => ({ borderColor: colour, boxShadow: `0px 0px 0px 1px ${colour}` });

export default makeStyles(({ colors, tones, type, fonts, space, radius, touch }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: edged(tones.primary.text),
  faulty: edged(tones.error.text),
  readOnly: { borderColor: colors.tint, backgroundColor: colors.tint },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: type.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: {
    minHeight: 68,
    fontFamily: fonts.semibold,
    fontSize: type.headline.fontSize,
    letterSpacing: 2,
    textAlign: 'center',
  },
  multiline: { minHeight: 140, paddingVertical: space.md, textAlignVertical: 'top' },
}));
