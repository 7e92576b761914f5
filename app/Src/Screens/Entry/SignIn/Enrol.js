import FactorChoice from '../Parts/FactorChoice/FactorChoice';
import StepPage from '../Parts/StepPage/StepPage';

export default function Enrol({ flow, chooseFactor, restart }) {
  return (
    <StepPage
      icon="shield-checkmark-outline"
      title="How should you get your codes?"
      lead="Each time you sign in, the lodge asks for a short code as well as your password."
      onBack={restart}
    >
      <FactorChoice methods={flow.methods} onChoose={chooseFactor} />
    </StepPage>
  );
}
