import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, type, fonts, space, radius }) => ({
  field: { gap: space.sm },
  boxes: { gap: 6 },
  box: {
    flex: 1,
    width: 'auto',
    minWidth: 0,
    height: 'auto',
    minHeight: 56,
    margin: 0,
    padding: 0,
    borderWidth: 2,
    borderBottomWidth: 2,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.semibold,
    fontSize: type.title.fontSize,
    fontWeight: 'normal',
  },
}));
