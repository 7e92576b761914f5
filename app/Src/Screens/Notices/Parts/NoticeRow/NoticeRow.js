import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card, IconDisc, Pill, Text } from '../../../../Components';
import { useNoticeRead } from '../../../../Hooks/content/useNoticeRead';
import { useTimeFormat } from '../../../../Hooks/useTimeFormat';
import { useLargeText } from '../../../../Theme';
import useStyles from './NoticeRowStyles';

export default function NoticeRow({ notice: { id, title, body, publishedAt } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const largeText = useLargeText();
  const unread = !useNoticeRead(id);
  const date = useTimeFormat().date(publishedAt);
  return (
    <Card
      tone={unread ? 'primary' : undefined}
      onPress={() => navigation.navigate('NoticeDetail', { noticeId: id })}
      style={styles.card}
    >
      {!largeText && <IconDisc icon="megaphone-outline" solid={unread} />}
      <View style={styles.words}>
        <Text bold>{title}</Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {body.replace(/\s+/g, ' ')}
        </Text>
        <View style={styles.foot}>
          <Text variant="caption" tone="secondary">
            {date}
          </Text>
          {unread && <Pill solid text="Unread" tone="primary" />}
        </View>
      </View>
    </Card>
  );
}
