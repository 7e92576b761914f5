import { makeStyles } from '../../../../Theme';

export default makeStyles(({ colors, space, radius }) => ({
  code: { paddingVertical: space.sm, borderRadius: radius.control },
  stripe: { backgroundColor: colors.tint },
}));
