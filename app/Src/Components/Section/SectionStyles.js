import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({ section: { gap: space.md, marginTop: space.xs } }));
