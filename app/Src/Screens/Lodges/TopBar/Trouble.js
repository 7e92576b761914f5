import { View } from 'react-native';
import { Icon, notify, Text, Touchable } from '../../../Components';
import { useLargeText } from '../../../Theme';
import useStyles from './TopBarStyles';

/** The bar never scrolls away, so in large text this says a word or two, and a tap tells the rest. */
export default function Trouble({ icon, title, message, lastUpdated }) {
  const styles = useStyles();

  if (useLargeText()) {
    const explain = () => notify({ tone: 'warning', title: lastUpdated, message });
    return (
      <Touchable
        label={`${title}. ${message}`}
        aria-live="polite"
        onPress={explain}
        style={[styles.trouble, styles.brief]}
      >
        <Text variant="caption" style={styles.words}>
          {title}
        </Text>
        <Icon name="information-circle-outline" size={28} tone="warning" />
      </Touchable>
    );
  }

  return (
    <View accessible role="status" aria-live="polite" style={styles.trouble}>
      <Icon name={icon} size={18} tone="warning" />
      <Text variant="caption" style={styles.words}>
        {message}
      </Text>
    </View>
  );
}
