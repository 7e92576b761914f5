import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({
  gap: { height: space.md },
  lowered: { paddingTop: 2 * space.xxxl },
  header: { gap: space.md, paddingBottom: space.lg },
  footer: { gap: space.md, paddingTop: space.lg },
}));
