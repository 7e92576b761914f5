import { makeStyles } from '../../Theme';

export default makeStyles(({ tones, radius, touch }) => ({
  button: {
    width: touch,
    height: touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  filled: { backgroundColor: tones.primary.tint },
  disabled: { opacity: 0.4 },
}));
