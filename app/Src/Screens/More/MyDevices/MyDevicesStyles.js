import { makeStyles } from '../../../Theme';

export default makeStyles(({ space }) => ({
  part: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
