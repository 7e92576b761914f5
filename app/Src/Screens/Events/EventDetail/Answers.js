import { useState } from 'react';
import { View } from 'react-native';
import { Button, ConfirmDialog } from '../../../Components';
import { guestsInWords } from '../../../Helpers/events/wording';
import { replyActions } from '../../../Hooks/events/replyActions';
import useStyles from './EventDetailStyles';

function whatCancellingDoes({ guests }) {
  const apologies = 'The lodge will get your apologies.';
  return guests.length > 0
    ? `${apologies} Your ${guestsInWords(guests)} will be removed too.`
    : apologies;
}

export default function Answers({ event, reply, closed }) {
  const { attend, decline } = replyActions(event);
  const [asking, setAsking] = useState(false);
  const isComing = reply.status === 'attending';

  function confirm() {
    setAsking(false);
    decline();
  }

  return (
    <View style={useStyles().answers}>
      {(closed || !isComing) && (
        <Button
          compact={closed}
          title="Attend"
          icon="checkmark"
          disabled={closed}
          onPress={attend}
        />
      )}
      {!closed && reply.status === 'none' && (
        <Button title="Send apologies" kind="outline" onPress={decline} />
      )}
      {(closed || isComing) && (
        <Button
          compact
          title="Cancel attendance"
          kind="dangerSoft"
          disabled={closed}
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmDialog
        destructive
        visible={asking && !closed}
        title="Cancel your attendance?"
        message={whatCancellingDoes(reply)}
        confirmTitle="Yes, cancel"
        cancelTitle="Keep my place"
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </View>
  );
}
