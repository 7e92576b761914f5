import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useLook } from '../../Theme';

const SWINGS = [-10, 10, -6, 6, 0];

/** Reanimated itself skips the movement when the phone asks for less motion. */
export default function useShake() {
  const duration = useLook().motion.duration / SWINGS.length;
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.value }] }));
  const shake = () => {
    offset.value = withSequence(...SWINGS.map((to) => withTiming(to, { duration })));
  };
  return [style, shake];
}
