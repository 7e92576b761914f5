import { View } from 'react-native';
import { Fact } from '../../../../Components';
import { changesInWords } from '../../../../Helpers/events/changes';
import { hasEnded } from '../../../../Helpers/events/phases';
import { overAllowanceInWords } from '../../../../Helpers/events/wording';
import useStyles from './EventCardStyles';

/** What he should not miss about an event. */
export default function CardNotes({ event, mine, now, times, clash }) {
  const styles = useStyles();
  const changes = changesInWords(event, mine.changesSeenAt, times);
  const notes = [
    ['information-circle-outline', event.cancelReason],
    ['alert-circle-outline', mine.wasRefused && 'A change of yours was undone'],
    ['warning-outline', clash],
    ...changes.map((change) => ['swap-horizontal-outline', change]),
    ['people-outline', overAllowanceInWords(event, mine.reply)],
  ].filter(([, text]) => text);

  if (notes.length === 0 || hasEnded(event, now)) return null;
  return (
    <View style={styles.notes}>
      {notes.map(([icon, text]) => (
        <Fact key={text} icon={icon} tone="warning">
          {text}
        </Fact>
      ))}
    </View>
  );
}
