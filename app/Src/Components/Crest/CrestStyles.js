import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, radius }) => ({
  ring: { borderColor: colors.accent, borderRadius: radius.round, overflow: 'hidden' },
  picture: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.round },
  // Crests are drawn for white paper, so one with a clear ground keeps it in the dark too.
  loaded: { backgroundColor: colors.paper },
}));
