import { useState } from 'react';
import { Banner, Message, Page, Text } from '../../../Components';
import { FACTORS } from '../../../Helpers/factors';
import { hasTimedOut } from '../../../Helpers/signInSteps';
import { useFactorChange } from '../../../Hooks/more/useFactorChange';
import { useMember } from '../../../Hooks/more/useMember';
import CodeEntry from '../../Entry/Parts/CodeEntry/CodeEntry';
import FactorChoice from '../../Entry/Parts/FactorChoice/FactorChoice';
import PasswordDialog from '../Parts/PasswordDialog/PasswordDialog';

const UNKNOWN_FACTOR = { title: 'Your sign-in code', icon: 'keypad-outline' };

function PresentFactor({ step, begin }) {
  const member = useMember();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {hasTimedOut(step) && (
        <Banner
          tone="warning"
          title="That timed out"
          message="Nothing was changed. Please start again."
        />
      )}
      <Message
        {...(FACTORS[member?.mfaMethod] ?? UNKNOWN_FACTOR)}
        message="This is where your 6-digit code comes from when you sign in. You can choose another way, or move to a new authenticator."
        action={{ title: 'Change it', onPress: () => setAsking(true) }}
      />
      {asking && (
        <PasswordDialog
          title="First, your password"
          confirmTitle="Continue"
          onPassword={begin}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Choice({ step, choose }) {
  return (
    <>
      <Text tone="secondary">
        Choose the new way. The old one keeps working until you have finished.
      </Text>
      <FactorChoice methods={step.methods} onChoose={choose} />
    </>
  );
}

function Proof({ step, confirm, resend, chooseAnother }) {
  return (
    <CodeEntry step={step} onCode={confirm} onResend={resend} onChooseAnother={chooseAnother} />
  );
}

function Changed({ onDone }) {
  return (
    <Message
      icon="shield-checkmark-outline"
      tone="success"
      title="That is changed"
      message="Use the new way the next time you sign in. Your recovery codes still work."
      action={{ title: 'Done', onPress: onDone }}
    />
  );
}

const BODIES = { enrol: Choice, mfa: Proof, done: Changed };

export default function SecondFactor({ navigation }) {
  const change = useFactorChange();
  const Body = BODIES[change.step.step] ?? PresentFactor;
  return (
    <Page key={change.step.step} title="How you get codes" onBack={navigation.goBack}>
      <Body {...change} onDone={navigation.goBack} />
    </Page>
  );
}
