import { View } from 'react-native';
import Text from '../Text/Text';
import useStyles from './SectionStyles';

export default function Section({ title, note, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text heading variant="lead">
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" tone="secondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
