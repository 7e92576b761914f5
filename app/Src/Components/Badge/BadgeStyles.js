import { makeStyles } from '../../Theme';

export default makeStyles(({ tones, radius }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: tones.error.fill,
  },
  count: { color: tones.error.onFill },
}));
