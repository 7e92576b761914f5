import { makeStyles } from '../../../Theme';

export default makeStyles(({ space, touch }) => ({
  frame: { justifyContent: 'center' },
  button: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touch },
  crest: { position: 'absolute', pointerEvents: 'none' },
}));
