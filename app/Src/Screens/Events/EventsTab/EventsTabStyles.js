import { Platform, StyleSheet } from 'react-native';
import { makeStyles } from '../../../Theme';

export default makeStyles(() => ({
  list: StyleSheet.absoluteFill,
  // Hidden with its layout kept, since the list would otherwise measure every card again.
  hidden: Platform.select({
    web: { visibility: 'hidden' },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
}));
