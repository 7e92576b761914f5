import { makeStyles } from '../../Theme';

export default makeStyles(({ type, fonts }) => ({ ...type, bold: { fontFamily: fonts.semibold } }));
