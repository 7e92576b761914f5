import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({
  spaced: { gap: space.sm },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  sharing: { flexDirection: 'row', flexWrap: 'wrap' },
  share: { flexGrow: 1, flexBasis: 130 },
}));
