import { View } from 'react-native';
import { useLook } from '../../Theme';
import Touchable from '../Touchable/Touchable';
import useStyles from './CardStyles';

export default function Card({ onPress, padded = true, tone, style, children }) {
  const { tones } = useLook();
  const styles = useStyles();
  const surface = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    tone && { backgroundColor: tones[tone].tint },
    style,
  ];
  if (!onPress) return <View style={surface}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={surface}>
      {children}
    </Touchable>
  );
}
