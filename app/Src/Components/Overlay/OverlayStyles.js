import { makeStyles } from '../../Theme';

export default makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.scrim },
}));
