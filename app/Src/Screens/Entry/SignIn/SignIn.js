import { useSignIn } from '../../../Hooks/entry/useSignIn';
import SetUp from '../SetUp/SetUp';
import Credentials from './Credentials';
import Enrol from './Enrol';
import Licence from './Licence';
import OwnPassword from './OwnPassword';
import ResetCode from './ResetCode';
import SecondFactor from './SecondFactor';

const STEPS = {
  credentials: Credentials,
  'reset-code': ResetCode,
  'new-password': OwnPassword,
  enrol: Enrol,
  mfa: SecondFactor,
  licence: Licence,
  done: SetUp,
};

/** The lodge decides the order of the steps. */
export default function SignIn() {
  const signIn = useSignIn();
  const Step = STEPS[signIn.flow?.step];
  return Step ? <Step {...signIn} /> : null;
}
