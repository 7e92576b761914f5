import { View } from 'react-native';
import Text from '../Text/Text';
import useStyles from './BadgeStyles';

const MOST_SHOWN = 99;

export default function Badge({ count }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View accessible role="img" aria-label={`${count} unread`} style={styles.badge}>
      <Text bold variant="caption" maxFontSizeMultiplier={1.2} style={styles.count}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}
