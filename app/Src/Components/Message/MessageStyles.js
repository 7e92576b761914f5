import { makeStyles } from '../../Theme';

export default makeStyles(({ space }) => ({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    paddingVertical: space.xxxl,
  },
  column: { width: '100%', maxWidth: 400, gap: space.md },
}));
