import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({ list: { gap: space.sm, paddingVertical: space.xs } }));
