import { ActivityIndicator, View } from 'react-native';
import { useLook } from '../../Theme';
import Text from '../Text/Text';
import useStyles from './SpinnerStyles';

export default function Spinner({ caption, fill }) {
  const { tones } = useLook();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={caption}
      style={[styles.spinner, fill && styles.fill]}
    >
      <ActivityIndicator aria-hidden size="large" color={tones.primary.text} />
      <Text tone="secondary" align="center">
        {caption}
      </Text>
    </View>
  );
}
