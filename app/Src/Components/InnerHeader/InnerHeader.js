import { View } from 'react-native';
import IconButton from '../IconButton/IconButton';
import Text from '../Text/Text';
import useStyles from './InnerHeaderStyles';

// The header never scrolls away, so it leaves the room for large text to the page.
const TITLE_GROWTH = 1.25;

export default function InnerHeader({ title, onBack, action }) {
  const styles = useStyles();
  return (
    <View style={[styles.header, title && styles.ruled]}>
      {onBack && <IconButton filled icon="arrow-back" label="Back" onPress={onBack} />}
      <View style={styles.title}>
        {title ? (
          <Text heading numberOfLines={2} variant="subtitle" maxFontSizeMultiplier={TITLE_GROWTH}>
            {title}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
