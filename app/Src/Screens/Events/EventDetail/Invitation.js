import { View } from 'react-native';
import { BrandBlock, Card, FactTile, Text } from '../../../Components';
import { typeInWords } from '../../../Helpers/events/wording';
import useStyles from './EventDetailStyles';

/** What, when and where. */
export default function Invitation({ event, times, onOpenMap }) {
  const styles = useStyles();
  const onPhone = times.onPhone(event.startAt);
  return (
    <Card padded={false}>
      <BrandBlock style={styles.head}>
        <Text bold variant="caption" tone="onPrimary">
          {typeInWords(event)}
        </Text>
        <Text heading variant="subtitle" tone="onPrimary">
          {event.title}
        </Text>
        <Text tone="onPrimary">
          {`${times.day(event.startAt)}, ${times.hours(event.startAt, event.endAt)}`}
        </Text>
        {onPhone && <Text variant="caption" tone="onPrimary">{`Starts ${onPhone}`}</Text>}
      </BrandBlock>
      {event.location ? (
        <View style={styles.tiles}>
          <FactTile
            icon="location-outline"
            label="Place"
            value={event.location}
            note="Open in maps"
            onPress={onOpenMap}
          />
        </View>
      ) : null}
    </Card>
  );
}
