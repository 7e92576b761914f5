import { Card, Divider, Page, Text } from '../../../Components';
import { useOpenNotice } from '../../../Hooks/content/useOpenNotice';
import { useTimeFormat } from '../../../Hooks/useTimeFormat';
import Unavailable from '../../Documents/Unavailable/Unavailable';

export default function NoticeDetail({ navigation, route }) {
  const notice = useOpenNotice(route.params.noticeId);
  const times = useTimeFormat();
  if (!notice) return <Unavailable />;
  return (
    <Page title="Notice" onBack={navigation.goBack}>
      <Card>
        <Text heading variant="subtitle">
          {notice.title}
        </Text>
        <Text variant="caption" tone="secondary">
          {times.dateTime(notice.publishedAt)}
        </Text>
        <Divider />
        <Text>{notice.body}</Text>
      </Card>
    </Page>
  );
}
