import { makeStyles } from '../../Theme';

export default makeStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
