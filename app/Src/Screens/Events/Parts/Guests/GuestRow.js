import { View } from 'react-native';
import { IconButton, IconDisc, Pill, Row } from '../../../../Components';
import { UNSENT_PILL } from '../../../../Helpers/events/wording';
import useStyles from './GuestsStyles';

function mealInWords({ dining, dietaryNeeds }) {
  if (!dining) return 'Meeting only';
  return dietaryNeeds ? `Dining: ${dietaryNeeds}` : 'Dining';
}

export default function GuestRow({ guest, place, event, isSaved, closed, onEdit, onRemove }) {
  const styles = useStyles();
  const tone = place > event.guestAllowance ? 'warning' : 'primary';
  return (
    <Row
      title={guest.name}
      subtitle={event.hasMeal ? mealInWords(guest) : undefined}
      leading={<IconDisc text={String(place)} size={32} tone={tone} />}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="create-outline"
            label={`Edit ${guest.name}`}
            disabled={closed}
            onPress={onEdit}
          />
          <IconButton
            icon="trash-outline"
            tone="error"
            label={`Remove ${guest.name}`}
            disabled={closed}
            onPress={onRemove}
          />
        </View>
      }
    >
      {!isSaved && <Pill {...UNSENT_PILL} />}
    </Row>
  );
}
