import { useState } from 'react';
import { Button, Page, Text } from '../../../Components';
import { useDevices } from '../../../Hooks/more/useDevices';
import LiveList from '../Parts/LiveList/LiveList';
import PasswordDialog from '../Parts/PasswordDialog/PasswordDialog';
import DeviceCard from './DeviceCard';
import { questionsFor } from './questions';

function Others({ devices, onSignOut }) {
  if (devices.some(({ current, status }) => !current && status === 'signedIn')) {
    return <Button title="Sign out all other devices" onPress={onSignOut} />;
  }
  return (
    <Text tone="secondary" align="center">
      No other device is signed in.
    </Text>
  );
}

export default function MyDevices({ navigation }) {
  const { list, ...actions } = useDevices();
  const questions = questionsFor(actions);
  const [question, ask] = useState(null);
  return (
    <Page title="My devices" onBack={navigation.goBack} scroll={false}>
      <LiveList
        list={list}
        renderItem={({ item }) => (
          <DeviceCard
            device={item}
            onSignOut={() => ask(questions.signOut(item))}
            onRemove={() => ask(questions.remove(item))}
          />
        )}
        footer={
          list.rows.length > 0 && (
            <Others devices={list.rows} onSignOut={() => ask(questions.signOutOthers())} />
          )
        }
      />
      {question && <PasswordDialog {...question} onClose={() => ask(null)} />}
    </Page>
  );
}
