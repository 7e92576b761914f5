import { PhoneProblem } from '../../../app/Src/Helpers/failures';
import { addControls } from '../Phone/controls';

const sensor = () => ({
  kind: 'fingerprint',
  answer: 'accept',
  key: null,
  ...JSON.parse(localStorage.getItem('biometrics')),
});

const setBiometrics = (changes) =>
  localStorage.setItem('biometrics', JSON.stringify({ ...sensor(), ...changes }));

async function askMember() {
  if (sensor().answer === 'wait') await new Promise(() => {});
  if (sensor().answer !== 'accept') throw new PhoneProblem('biometrics-refused');
}

export const biometricKind = async () => sensor().kind;

export const deleteBiometricKey = async () => setBiometrics({ key: null });

export async function readBiometricKey() {
  if (!sensor().key) return null;
  await askMember();
  return Uint8Array.from(sensor().key);
}

export async function writeBiometricKey(key) {
  await askMember();
  setBiometrics({ key: [...key] });
}

addControls({ setBiometrics, changeBiometricSet: deleteBiometricKey });
