import { counted } from '../../../Helpers/counted';

export const FACTOR_NAMES = {
  authenticator: 'Authenticator app',
  sms: 'Text message',
  email: 'E-mail',
};

export function othersSignedOut(count) {
  if (count === 0) return 'No other device was signed in.';
  return `${counted(count, 'other device was', 'other devices were')} signed out.`;
}
