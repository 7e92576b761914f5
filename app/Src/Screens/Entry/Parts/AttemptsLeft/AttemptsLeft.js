import { View } from 'react-native';
import { counted } from '#protocol/counted';
import { CODE_ATTEMPTS } from '#protocol/sign-in';
import { Cluster, Text } from '../../../../Components';
import useStyles from './AttemptsLeftStyles';

export default function AttemptsLeft({ count }) {
  const styles = useStyles();

  return (
    <Cluster centred>
      <View style={styles.dots}>
        {Array.from({ length: CODE_ATTEMPTS }, (_, attempt) => (
          <View key={attempt} style={[styles.dot, attempt < count && styles.unused]} />
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {`${counted(count, 'attempt')} left`}
      </Text>
    </Cluster>
  );
}
