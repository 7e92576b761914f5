import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, space, radius }) => ({
  close: { gap: space.xs },
  apart: { gap: space.xl },
  // Each has a box, so that one which large text breaks across two lines still reads as one.
  code: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.tint },
}));
