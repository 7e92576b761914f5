import { makeStyles } from '../../Theme';

export default makeStyles(({ type, fonts }) => ({
  ...type,
  text: { minWidth: 0, maxWidth: '100%' },
  bold: { fontFamily: fonts.semibold },
}));
