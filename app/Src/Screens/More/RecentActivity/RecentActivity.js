import { Banner, Card, Page, Row } from '../../../Components';
import { useActivity } from '../../../Hooks/more/useActivity';
import { useTimeFormat } from '../../../Hooks/useTimeFormat';
import LiveList from '../Parts/LiveList/LiveList';

const ICONS = [
  [/signed-in/, 'log-in-outline'],
  [/signed-out/, 'log-out-outline'],
  [/device/, 'phone-portrait-outline'],
  [/second-factor/, 'keypad-outline'],
  [/recovery/, 'document-lock-outline'],
];
const iconOf = (kind) => ICONS.find(([pattern]) => pattern.test(kind))?.[1] ?? 'key-outline';

const NOTHING_YET = {
  icon: 'time-outline',
  title: 'Nothing yet',
  message: 'Sign-ins, new devices and password changes appear here.',
};

function Entry({ entry: { kind, summary, deviceName, at } }) {
  const when = useTimeFormat().dateTime(at);
  return (
    <Card padded={false}>
      <Row
        icon={iconOf(kind)}
        title={summary}
        subtitle={deviceName ? `${deviceName}\n${when}` : when}
      />
    </Card>
  );
}

const renderEntry = ({ item }) => <Entry entry={item} />;

export default function RecentActivity({ navigation }) {
  const list = useActivity();
  const advice = list.rows.length > 0 && (
    <Banner
      quiet
      title="Was any of this not you?"
      action={{ title: 'Change password', onPress: () => navigation.replace('ChangePassword') }}
    />
  );
  return (
    <Page title="Recent activity" onBack={navigation.goBack} scroll={false}>
      <LiveList list={list} renderItem={renderEntry} empty={NOTHING_YET} footer={advice} />
    </Page>
  );
}
