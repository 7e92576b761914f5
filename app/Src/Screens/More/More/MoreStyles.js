import { makeStyles } from '../../../Theme';

export default makeStyles(({ space, radius, shadow }) => ({
  profile: { gap: space.lg, padding: space.xl, borderRadius: radius.card, ...shadow.medium },
  inLine: { flexDirection: 'row', alignItems: 'center' },
  beside: { flex: 1 },
}));
