import CodeEntry from '../Parts/CodeEntry/CodeEntry';
import SecretaryContact from '../Parts/SecretaryContact/SecretaryContact';
import StepPage from '../Parts/StepPage/StepPage';

export default function ResetCode({ flow, submitResetCode, resendCode, restart }) {
  return (
    <StepPage icon="mail-outline" title="Check your inbox" onBack={restart}>
      <CodeEntry step={flow} onCode={submitResetCode} onResend={resendCode} />
      <SecretaryContact
        secretary={flow.lodge.secretary}
        advice="If nothing comes, even to your junk folder, ask him for a temporary password."
      />
    </StepPage>
  );
}
