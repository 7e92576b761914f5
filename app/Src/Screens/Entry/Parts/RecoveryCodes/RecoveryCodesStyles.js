import { makeStyles } from '../../../../Theme';

export default makeStyles(({ space }) => ({
  codes: { flexDirection: 'row', flexWrap: 'wrap' },
  code: { flexGrow: 1, minWidth: '50%', paddingVertical: space.sm },
}));
