import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, space, radius }) => ({
  code: { alignSelf: 'center', borderRadius: radius.control, overflow: 'hidden' },
  key: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
    letterSpacing: 1,
  },
}));
