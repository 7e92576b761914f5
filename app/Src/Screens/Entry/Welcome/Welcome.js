import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandBlock, Button, Mark, Text } from '../../../Components';
import { useLargeText } from '../../../Theme';
import useStyles from './WelcomeStyles';

export default function Welcome({ navigation }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const markSize = useLargeText() ? 88 : 160;

  return (
    <BrandBlock top style={[styles.ground, { paddingBottom: bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.greeting}>
          <Mark size={markSize} />
          <Text variant="display" tone="onPrimary" heading>
            Cabletow
          </Text>
          <View style={styles.rule} />
          <Text tone="onPrimary" align="center" style={styles.sentence}>
            To begin, you need the lodge number from your Secretary.
          </Text>
        </View>
        <Button kind="accent" title="Add lodge" onPress={() => navigation.navigate('Activation')} />
      </ScrollView>
    </BrandBlock>
  );
}
