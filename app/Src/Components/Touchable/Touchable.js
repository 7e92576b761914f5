import { Pressable } from 'react-native';
import { feelPress } from '../../Device/haptics';
import { useCalmMotion } from '../../Theme';
import oncePerTap from './oncePerTap';
import useStyles from './TouchableStyles';

/** `repeats` is for a control that he means to tap again and again, such as a page turner. */
export default function Touchable({ onPress, role = 'button', label, repeats, style, ...rest }) {
  const styles = useStyles();
  const calm = useCalmMotion();
  const press = () => {
    feelPress();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={repeats ? press : oncePerTap(press)}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !calm && styles.shrunk]}
      {...rest}
    />
  );
}
