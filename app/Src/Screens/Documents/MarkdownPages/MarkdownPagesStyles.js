import { makeStyles } from '../../../Theme';

export default makeStyles(({ space }) => ({
  page: { gap: space.lg, padding: space.gutter, paddingBottom: space.xxxl },
}));
