import { View } from 'react-native';
import { useLook } from '../../Theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import useStyles from './PillStyles';

export default function Pill({ text, tone = 'neutral', icon, solid }) {
  const shades = useLook().tones[tone];
  const styles = useStyles();
  const color = solid ? shades.onFill : shades.text;
  return (
    <View style={[styles.pill, { backgroundColor: solid ? shades.fill : shades.tint }]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text bold variant="caption" style={[styles.words, { color }]}>
        {text}
      </Text>
    </View>
  );
}
