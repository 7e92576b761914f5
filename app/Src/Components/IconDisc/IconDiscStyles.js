import { makeStyles } from '../../Theme';

export default makeStyles(({ colors, radius, shadow }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  raised: { backgroundColor: colors.card, ...shadow.medium },
}));
