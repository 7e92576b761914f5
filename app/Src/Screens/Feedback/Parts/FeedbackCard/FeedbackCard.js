import { FEEDBACK_CATEGORIES } from '#protocol/feedback';
import { Banner, Card, Cluster, Pill, Text } from '../../../../Components';
import { useTimeFormat } from '../../../../Hooks/useTimeFormat';
import LinkedItem from '../ItemLink/LinkedItem';

const PILLS = {
  queued: { text: 'Queued', icon: 'time-outline', tone: 'warning' },
  sent: { text: 'Sent', icon: 'checkmark', tone: 'primary' },
  answered: { text: 'Answered', icon: 'chatbubble-outline', tone: 'success' },
  refused: { text: 'Not accepted', icon: 'alert-circle-outline', tone: 'error' },
};

export default function FeedbackCard({ feedback }) {
  const { status, category, subject, body, refType, refId, createdAt, reply, refusal } = feedback;
  const times = useTimeFormat();
  return (
    <Card>
      <Cluster>
        <Pill {...PILLS[status]} />
        <Pill text={FEEDBACK_CATEGORIES[category]} />
      </Cluster>
      <Text bold>{subject}</Text>
      <Text>{body}</Text>
      {refId ? <LinkedItem refType={refType} refId={refId} /> : null}
      <Text variant="caption" tone="secondary">
        {status === 'queued'
          ? 'It will go as soon as the lodge can be reached.'
          : times.date(createdAt)}
      </Text>
      {reply ? (
        <Banner quiet icon="chatbubble-outline" title="The lodge’s reply" message={reply} />
      ) : null}
      {refusal && (
        <Banner
          tone="error"
          message={refusal.reason}
          action={{ title: 'Delete this message', onPress: refusal.dismiss }}
        />
      )}
    </Card>
  );
}
