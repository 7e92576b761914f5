import { useState } from 'react';
import { counted } from '#protocol/counted';
import { DiscardGuard, Message, Page } from '../../../Components';
import { useMember } from '../../../Hooks/more/useMember';
import { useNewRecoveryCodes } from '../../../Hooks/more/useNewRecoveryCodes';
import { useCurrentLodge } from '../../../Hooks/useCurrentLodge';
import RecoveryCodes from '../../Entry/Parts/RecoveryCodes/RecoveryCodes';
import PasswordDialog from '../Parts/PasswordDialog/PasswordDialog';

export default function NewRecoveryCodes({ navigation }) {
  const lodge = useCurrentLodge();
  const member = useMember();
  const { codes, renew, forget } = useNewRecoveryCodes();
  const [asking, setAsking] = useState(false);
  return (
    <Page key={codes ? 'new' : 'left'} title="Recovery codes" onBack={navigation.goBack}>
      {codes ? (
        <RecoveryCodes codes={codes} lodgeName={lodge.name} onDone={forget} />
      ) : (
        <Message
          icon="document-lock-outline"
          title={
            member
              ? `You have ${counted(member.recoveryCodesLeft, 'code')} left`
              : 'Your way back in'
          }
          message="Each one signs you in once when you cannot get your usual code. Make new ones if yours are lost, running out, or someone has seen them."
          action={{ title: 'Make new codes', onPress: () => setAsking(true) }}
        />
      )}
      {asking && (
        <PasswordDialog
          title="Replace your recovery codes?"
          message="The old ones stop working at once."
          confirmTitle="Replace them"
          onPassword={renew}
          onClose={() => setAsking(false)}
        />
      )}
      <DiscardGuard
        when={Boolean(codes)}
        title="Have you saved your codes?"
        message="They will not be shown again, and your old ones no longer work."
        confirmTitle="Leave anyway"
        cancelTitle="Show them again"
      />
    </Page>
  );
}
