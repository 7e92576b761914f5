import { makeStyles } from '../../../Theme';

export default makeStyles(({ space, radius }) => ({
  plate: { alignItems: 'center', padding: space.xxl, borderRadius: radius.card },
}));
