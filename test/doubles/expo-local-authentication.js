import { hardware } from '#test/app/support/hardware';

export const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 };

/** `phone.biometrics`. The secure store's double asks the same sensor. */
export const sensor = hardware.state('expo-local-authentication', () => ({
  kind: 'fingerprint',
  answer: 'accept',
  prompts: 0,
  enrolledSet: 1,
  changeSet() {
    this.enrolledSet += 1;
  },
  prompt() {
    this.prompts += 1;
    return this.answer === 'accept';
  },
}));

export const supportedAuthenticationTypesAsync = async () => [
  sensor.kind === 'face' ? AuthenticationType.FACIAL_RECOGNITION : AuthenticationType.FINGERPRINT,
];

export async function authenticateAsync() {
  if (!sensor.kind) return { success: false, error: 'not_enrolled' };
  return sensor.prompt() ? { success: true } : { success: false, error: 'user_cancel' };
}
