import { makeStyles } from '../../../Theme';

export default makeStyles(({ colors }) => ({
  view: { flex: 1, backgroundColor: colors.tint },
}));
