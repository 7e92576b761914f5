import { makeStyles } from '../../Theme';

export default makeStyles(() => ({
  cover: { position: 'absolute', inset: 0 },
  ground: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
