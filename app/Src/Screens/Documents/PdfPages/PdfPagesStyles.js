import { makeStyles } from '../../../Theme';

export default makeStyles(({ colors, space }) => ({
  note: { padding: space.sm },
  view: { flex: 1, backgroundColor: colors.tint },
}));
