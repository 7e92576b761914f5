import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({
  spinner: { alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.lg },
  fill: { flexGrow: 1, minHeight: 240 },
}));
