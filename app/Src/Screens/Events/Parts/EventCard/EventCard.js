import { View } from 'react-native';
import { Card, Crest, Icon, Text, Touchable } from '../../../../Components';
import { takesReplies } from '../../../../Helpers/events/phases';
import { standingOf, typeInWords } from '../../../../Helpers/events/wording';
import { useReply } from '../../../../Hooks/events/useReply';
import { useLargeText, useLook } from '../../../../Theme';
import CardAnswers from './CardAnswers';
import CardFacts from './CardFacts';
import CardNotes from './CardNotes';
import CardTitle from './CardTitle';
import useStyles from './EventCardStyles';

const UNSENT = { tone: 'warning', icon: 'time' };

export default function EventCard({ event, now, times, lodgeName, crestUrl, clash, onOpen }) {
  const { tones } = useLook();
  const styles = useStyles();
  const largeText = useLargeText();
  const mine = useReply(event);
  const standing = { ...standingOf(event, mine.reply, now), ...(mine.pendingSync && UNSENT) };
  const { tint, fill } = tones[standing.tone];
  const open = () => onOpen(event);

  return (
    <Card padded={false}>
      <Touchable onPress={open}>
        <View style={[styles.strip, { backgroundColor: tint }]}>
          <Text variant="caption">{typeInWords(event)}</Text>
          <View style={styles.standing}>
            {!largeText && <Icon name={standing.icon} size={18} tone={standing.tone} />}
            <Text bold variant="caption" tone={standing.tone} style={styles.standingWords}>
              {standing.text}
            </Text>
          </View>
        </View>
        <View style={styles.body}>
          {lodgeName && (
            <View style={styles.line}>
              <Crest name={lodgeName} uri={crestUrl} size={32} />
              <Text variant="caption" tone="primary" style={styles.words}>
                {lodgeName}
              </Text>
            </View>
          )}
          <CardTitle event={event} times={times} />
          <CardFacts event={event} mine={mine} now={now} times={times} />
          <CardNotes event={event} mine={mine} now={now} times={times} clash={clash} />
        </View>
      </Touchable>
      {takesReplies(event, now) && (
        <View style={styles.answers}>
          <CardAnswers event={event} reply={mine.reply} onOpen={open} />
        </View>
      )}
      <View style={[styles.foot, { backgroundColor: standing.tone === 'neutral' ? tint : fill }]} />
    </Card>
  );
}
