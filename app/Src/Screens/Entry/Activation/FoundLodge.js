import { View } from 'react-native';
import { Button, Card, Crest, Text } from '../../../Components';
import { useLargeText } from '../../../Theme';
import useStyles from './FoundLodgeStyles';

export default function FoundLodge({ lodge, onAccept, onReject }) {
  const styles = useStyles();
  const crestSize = useLargeText() ? 72 : 100;

  return (
    <Card>
      <View style={styles.lodge}>
        <Crest name={lodge.name} uri={lodge.crestUrl} size={crestSize} />
        <Text variant="subtitle" align="center" heading>
          {lodge.name}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {`Lodge number ${lodge.lodgeNumber}`}
        </Text>
      </View>
      <Button kind="accent" title="This is my lodge" onPress={onAccept} />
      <Button kind="outline" title="Not mine" onPress={onReject} />
    </Card>
  );
}
