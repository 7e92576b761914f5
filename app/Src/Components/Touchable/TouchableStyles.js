import { makeStyles } from '../../Theme';

export default makeStyles(({ motion }) => ({
  dimmed: { opacity: 0.8 },
  shrunk: { transform: [{ scale: motion.pressScale }] },
}));
