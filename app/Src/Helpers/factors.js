// The ways that need nothing installed come first.
export const FACTORS = {
  sms: { title: 'Text message', icon: 'chatbubble-outline' },
  email: { title: 'E-mail', icon: 'mail-outline' },
  authenticator: { title: 'Authenticator app', icon: 'keypad-outline' },
};
