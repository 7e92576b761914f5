import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, radius }) => ({
  track: {
    alignSelf: 'stretch',
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  done: { height: '100%', borderRadius: radius.round },
}));
