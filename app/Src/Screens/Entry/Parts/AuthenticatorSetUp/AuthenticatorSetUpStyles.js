import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, space, radius }) => ({
  key: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
    letterSpacing: 1,
  },
}));
