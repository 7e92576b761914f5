import { ActivityIndicator } from 'react-native';
import { useLargeText, useLook } from '../../Theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import useStyles, { paintOf } from './ButtonStyles';

export default function Button({
  title,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  compact,
  label,
  style,
}) {
  const styles = useStyles();
  const largeText = useLargeText();
  const { color, ...ground } = paintOf(useLook(), kind, disabled);
  return (
    <Touchable
      onPress={onPress}
      label={label}
      disabled={Boolean(disabled || busy)}
      aria-busy={Boolean(busy)}
      style={[styles.button, compact && styles.compact, ground, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {icon && !busy && !largeText && <Icon name={icon} size={20} color={color} />}
      <Text bold align="center" style={[styles.title, { color }]}>
        {title}
      </Text>
    </Touchable>
  );
}
