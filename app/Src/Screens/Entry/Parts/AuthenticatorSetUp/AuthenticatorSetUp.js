import { useState } from 'react';
import { Banner, Button, Card, Text } from '../../../../Components';
import { useOtherApps } from '../../../../Hooks/entry/useOtherApps';
import useStyles from './AuthenticatorSetUpStyles';
import QrCode from './QrCode';

const inFours = (key) => key.match(/.{1,4}/g).join(' ');

export default function AuthenticatorSetUp({ authenticator: { uri, key } }) {
  const styles = useStyles();
  const { open, copy } = useOtherApps();
  const [noApp, setNoApp] = useState(false);
  const [byHand, setByHand] = useState(false);

  return (
    <Card>
      <Text variant="lead" heading>
        1. Add your lodge
      </Text>
      <Text>Open your authenticator app, and say yes when it asks.</Text>
      <Button
        icon="open-outline"
        title="Open the app"
        onPress={async () => setNoApp(!(await open(uri)))}
      />
      {noApp && (
        <Banner
          tone="warning"
          title="You need the app first"
          message="Install a free one, such as Google Authenticator or Microsoft Authenticator, then come back."
        />
      )}
      {byHand ? (
        <>
          <Text>Scan this from another device, or give the app the key below.</Text>
          <QrCode text={uri} label="QR code for your authenticator" />
          <Text bold selectable align="center" style={styles.key}>
            {inFours(key)}
          </Text>
          <Button
            compact
            kind="outline"
            icon="copy-outline"
            title="Copy key"
            onPress={() => copy(key, 'Key copied')}
          />
        </>
      ) : (
        <Button compact kind="plain" title="Show QR code and key" onPress={() => setByHand(true)} />
      )}
    </Card>
  );
}
