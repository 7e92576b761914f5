import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({
  fact: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  icon: { justifyContent: 'center' },
  words: { flexShrink: 1 },
}));
