import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({
  inLine: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  beside: { paddingRight: space.lg },
  under: { alignItems: 'flex-start', padding: space.lg, paddingTop: 0 },
}));
