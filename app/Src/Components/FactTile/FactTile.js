import { View } from 'react-native';
import Fact from '../Fact/Fact';
import Text from '../Text/Text';
import Touchable from '../Touchable/Touchable';
import useStyles from './FactTileStyles';

export default function FactTile({ icon, label, value, note, onPress }) {
  const styles = useStyles();
  const Tile = onPress ? Touchable : View;
  return (
    <Tile accessible onPress={onPress} style={styles.tile}>
      <Fact icon={icon}>{label}</Fact>
      <Text bold>{value}</Text>
      {note ? (
        <Text variant="caption" bold={Boolean(onPress)} tone={onPress ? 'primary' : 'secondary'}>
          {note}
        </Text>
      ) : null}
    </Tile>
  );
}
