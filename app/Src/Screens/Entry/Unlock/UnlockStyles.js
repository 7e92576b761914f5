import { makeStyles } from '../../../Theme';

export default makeStyles(({ space }) => ({
  head: { alignItems: 'center', gap: space.xl, paddingBottom: space.sm },
}));
