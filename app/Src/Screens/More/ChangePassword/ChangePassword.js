import { useState } from 'react';
import { Button, Message, notify, Page, Text } from '../../../Components';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import { useLodges } from '../../../Hooks/useLodges';
import { othersSignedOut } from '../Parts/wording';
import PasswordForm from './PasswordForm';

export default function ChangePassword({ navigation }) {
  const lodge = useCurrentLodge();
  const elsewhere = useLodges().length > 1 ? ' Your other lodges are not affected.' : '';
  const [changed, setChanged] = useState(false);

  function confirmChange({ signedOutDevices }) {
    setChanged(true);
    notify({ title: 'Password changed', message: othersSignedOut(signedOutDevices) });
  }

  return (
    <Page key={String(changed)} title="Change password" onBack={navigation.goBack}>
      {changed ? (
        <Message
          icon="shield-checkmark-outline"
          tone="success"
          title="Only this phone is signed in"
          message={`Use your new password for ${lodge.name} from now on.${elsewhere}`}
        >
          <Button title="Done" onPress={navigation.goBack} />
          <Button
            kind="plain"
            title="See my devices"
            onPress={() => navigation.replace('MyDevices')}
          />
        </Message>
      ) : (
        <>
          <Text tone="secondary">{`A new password signs your other devices out of ${lodge.name}.${elsewhere}`}</Text>
          <PasswordForm onChanged={confirmChange} />
        </>
      )}
    </Page>
  );
}
