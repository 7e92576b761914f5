import { Cluster, Icon, Text, Touchable } from '../../../../Components';
import { useEarlierGuests } from '../../../../Hooks/events/useEarlierGuests';
import useStyles from './GuestsStyles';

export default function EarlierGuests({ lodgeId, party, onPick }) {
  const styles = useStyles();
  const offered = useEarlierGuests(lodgeId, party);
  if (offered.length === 0) return null;

  return (
    <>
      <Text variant="caption" tone="secondary">
        Or tap someone you have invited before
      </Text>
      <Cluster>
        {offered.map((guest) => (
          <Touchable
            key={guest.name}
            label={`Add ${guest.name}`}
            style={styles.offer}
            onPress={() => onPick(guest)}
          >
            <Icon name="add" size={18} tone="primary" />
            <Text bold variant="caption" tone="primary" style={styles.offerName}>
              {guest.name}
            </Text>
          </Touchable>
        ))}
      </Cluster>
    </>
  );
}
