import { makeStyles } from '../../../Theme';

export default makeStyles(({ space }) => ({
  controls: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
