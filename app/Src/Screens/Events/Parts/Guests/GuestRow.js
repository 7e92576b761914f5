import { Button, Cluster, Fact, IconDisc, Row } from '../../../../Components';
import { NOT_SENT } from '../../../../Helpers/events/wording';
import useStyles from './GuestsStyles';

function mealInWords({ dining, dietaryNeeds }) {
  if (!dining) return 'Meeting only';
  return dietaryNeeds ? `Dining: ${dietaryNeeds}` : 'Dining';
}

export default function GuestRow({ guest, place, event, isSaved, closed, onEdit, onRemove }) {
  const styles = useStyles();
  const named = (title) => ({
    title,
    label: `${title} ${guest.name}`,
    disabled: closed,
    compact: true,
  });
  return (
    <Row
      title={guest.name}
      subtitle={event.hasMeal ? mealInWords(guest) : undefined}
      leading={<IconDisc text={String(place)} size={32} />}
    >
      {place > event.guestAllowance && (
        <Fact icon="people-outline" tone="warning">
          Over the allowance
        </Fact>
      )}
      {!isSaved && (
        <Fact icon="cloud-upload-outline" tone="warning">
          {NOT_SENT}
        </Fact>
      )}
      <Cluster fill>
        <Button {...named('Edit')} kind="plain" style={styles.action} onPress={onEdit} />
        <Button {...named('Remove')} kind="plain" style={styles.action} onPress={onRemove} />
      </Cluster>
    </Row>
  );
}
