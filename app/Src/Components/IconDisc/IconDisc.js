import { View } from 'react-native';
import { useLook } from '../../Theme';
import Icon from '../Icon/Icon';
import Text from '../Text/Text';
import useStyles from './IconDiscStyles';

export default function IconDisc({ icon, text, size = 50, tone = 'primary', solid, raised }) {
  const shades = useLook().tones[tone];
  const styles = useStyles();
  const color = solid ? shades.onFill : shades.text;
  const shape = { width: size, height: size, backgroundColor: solid ? shades.fill : shades.tint };
  return (
    <View aria-hidden style={[styles.disc, shape, raised && styles.raised]}>
      {icon ? (
        <Icon name={icon} size={Math.round(size * 0.53)} color={color} />
      ) : (
        <Text
          bold
          allowFontScaling={false}
          style={{ color, fontSize: Math.max(14, size * 0.38), lineHeight: size * 0.7 }}
        >
          {text}
        </Text>
      )}
    </View>
  );
}
