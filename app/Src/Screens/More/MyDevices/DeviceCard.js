import { View } from 'react-native';
import { Button, Card, Cluster, Fact, Pill, Row } from '../../../Components';
import { useTimeFormat } from '../../../Hooks/useTimeFormat';
import useStyles from './MyDevicesStyles';

const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };

const STANDINGS = {
  current: { text: 'This device', tone: 'primary', solid: true },
  signedIn: { text: 'Signed in', tone: 'success' },
  signedOut: { text: 'Signed out' },
  awaitingWipe: { text: 'Waiting for the phone', tone: 'warning' },
  wiped: { text: 'Removed and erased' },
};

function History({ device: { platform, status, current, issuedAt, lastSeenAt, wipedAt } }) {
  const times = useTimeFormat();
  return (
    <>
      <Fact icon="ribbon-outline">{`${PLATFORM_NAMES[platform]}, licensed on ${times.date(issuedAt)}`}</Fact>
      <Fact icon="time-outline">
        {current ? 'In use now' : `Last seen ${times.dateTime(lastSeenAt)}`}
      </Fact>
      {status === 'awaitingWipe' && (
        <Fact icon="hourglass-outline" tone="warning">
          Removed. It will erase this lodge when it next connects.
        </Fact>
      )}
      {status === 'wiped' && (
        <Fact
          icon="checkmark-circle-outline"
          tone="success"
        >{`Erased ${times.dateTime(wipedAt)}`}</Fact>
      )}
    </>
  );
}

export default function DeviceCard({ device, onSignOut, onRemove }) {
  const styles = useStyles();
  const { deviceName, status, current, revokedAt } = device;
  return (
    <Card padded={false}>
      <Row icon="phone-portrait-outline" title={deviceName}>
        <Pill {...STANDINGS[current ? 'current' : status]} />
      </Row>
      <View style={styles.part}>
        <History device={device} />
      </View>
      {!current && !revokedAt && (
        <View style={styles.part}>
          <Cluster fill>
            {status === 'signedIn' && (
              <Button
                compact
                kind="outline"
                title="Sign out"
                label={`Sign out ${deviceName}`}
                onPress={onSignOut}
              />
            )}
            <Button
              compact
              kind="dangerSoft"
              title="Remove"
              label={`Remove ${deviceName}`}
              onPress={onRemove}
            />
          </Cluster>
        </View>
      )}
    </Card>
  );
}
