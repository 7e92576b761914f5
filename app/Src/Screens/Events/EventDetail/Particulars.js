import { View } from 'react-native';
import { counted } from '#protocol/counted';
import { Card, Cluster, FactTile, Section, Text } from '../../../Components';
import useStyles from './EventDetailStyles';

function Terms({ event: { rsvpDeadline, guestAllowance, hasMeal, diningCost, dress }, times }) {
  return (
    <View style={useStyles().tiles}>
      <Cluster fill>
        {hasMeal && (
          <FactTile icon="restaurant-outline" label="Dining" value={diningCost || 'Meal served'} />
        )}
        <FactTile
          icon="people-outline"
          label="You may bring"
          value={guestAllowance > 0 ? counted(guestAllowance, 'guest') : 'No guests'}
        />
      </Cluster>
      <FactTile
        icon="hourglass-outline"
        label="RSVP deadline"
        value={times.dateTime(rsvpDeadline)}
        note={times.onPhone(rsvpDeadline)}
      />
      {dress ? <FactTile icon="shirt-outline" label="Dress" value={dress} /> : null}
    </View>
  );
}

export default function Particulars({ event, times }) {
  if (event.cancelled && !event.description) return null;
  return (
    <Section title="About this event">
      {!event.cancelled && (
        <Card padded={false}>
          <Terms event={event} times={times} />
        </Card>
      )}
      {event.description ? (
        <Card>
          <Text>{event.description}</Text>
        </Card>
      ) : null}
    </Section>
  );
}
