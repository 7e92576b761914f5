import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, space, radius }) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
}));
