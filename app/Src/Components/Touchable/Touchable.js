import { Pressable } from 'react-native';
import { feelPress } from '../../Device/haptics';
import { useCalmMotion } from '../../Theme';
import useStyles from './TouchableStyles';

export default function Touchable({ onPress, role = 'button', label, style, ...rest }) {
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
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !calm && styles.shrunk]}
      {...rest}
    />
  );
}
