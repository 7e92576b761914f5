import { makeStyles } from '../../../Theme';

export default makeStyles(({ space }) => ({
  lodge: { alignItems: 'center', gap: space.sm, paddingVertical: space.md },
}));
