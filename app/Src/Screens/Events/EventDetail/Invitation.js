import { View } from 'react-native';
import { BrandBlock, Card, Cluster, FactTile, Text } from '../../../Components';
import { counted } from '../../../Helpers/counted';
import { typeInWords } from '../../../Helpers/events/wording';
import useStyles from './EventDetailStyles';

function Head({ event, times }) {
  const onPhone = times.onPhone(event.startAt);
  return (
    <BrandBlock style={useStyles().head}>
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
  );
}

export default function Invitation({ event, times, onOpenMap }) {
  const { location, rsvpDeadline, guestAllowance, hasMeal, diningCost, dress } = event;
  return (
    <Card padded={false}>
      <Head event={event} times={times} />
      <View style={useStyles().tiles}>
        {location ? (
          <FactTile
            icon="location-outline"
            label="Place"
            value={location}
            note="Open in maps"
            onPress={onOpenMap}
          />
        ) : null}
        {!event.cancelled && (
          <>
            <FactTile
              icon="hourglass-outline"
              label="RSVP deadline"
              value={times.dateTime(rsvpDeadline)}
              note={times.onPhone(rsvpDeadline)}
            />
            <Cluster fill>
              <FactTile
                icon="people-outline"
                label="You may bring"
                value={guestAllowance > 0 ? counted(guestAllowance, 'guest') : 'No guests'}
              />
              {hasMeal && (
                <FactTile
                  icon="restaurant-outline"
                  label="Dining"
                  value={diningCost || 'Meal served'}
                />
              )}
            </Cluster>
            {dress ? <FactTile icon="shirt-outline" label="Dress" value={dress} /> : null}
          </>
        )}
      </View>
    </Card>
  );
}
