import { makeStyles } from '../../Theme';

export default makeStyles(({ colors }) => ({
  root: { flex: 1 },
  clear: { opacity: 0 },
  scrim: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.scrim },
}));
