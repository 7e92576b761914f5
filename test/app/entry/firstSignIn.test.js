import { authenticatorCode } from '#dev/admin-client';
import { DAY, MINUTE } from '#protocol/time';
import {
  activate,
  atHomeOf,
  chooseOwnPassword,
  enterCode,
  enterCredentials,
  gone,
  press,
  see,
  type,
  unlock,
} from '#test/app/support/journeys';
import { atSignIn, leaveFor, passTime, SECRETARY } from './support';

const OWN_PASSWORD = 'walnut lantern harbour';
const RECOVERY_CODE = /^\w{4}-\w{4}-\w{4}$/;

const withSlip = (details, phoneOptions) => atSignIn({ factor: null, ...details }, phoneOptions);

async function atRecoveryCodes(phoneOptions) {
  const { lodge, member, phone } = await withSlip({ mobile: '+447700900123' }, phoneOptions);
  await enterCredentials(phone, member);
  await chooseOwnPassword(phone, OWN_PASSWORD);
  await press(phone, /Text message/);
  await enterCode(phone, member);
  await see(phone, RECOVERY_CODE);
  return { lodge, phone };
}

test('from a slip of paper to Lodge Home, with the authenticator on the same phone', async () => {
  const { lodge, member, phone } = await withSlip();
  await enterCredentials(phone, member);
  await chooseOwnPassword(phone, OWN_PASSWORD);

  await press(phone, /Authenticator app/);
  await press(phone, 'Open the app');
  const key = new URL(phone.state('expo-linking').opened[0]).searchParams.get('secret');
  await press(phone, 'Show QR code and key');
  await phone.screen.findByLabelText('QR code for your authenticator');
  await press(phone, 'Copy key');
  expect(phone.state('expo-clipboard').text).toBe(key);
  await type(phone, 'Code', authenticatorCode(key));

  const firstCode = (await see(phone, RECOVERY_CODE)).props.children;
  await press(phone, 'Copy codes');
  expect(phone.state('expo-clipboard').text).toContain(firstCode);
  await press(phone, 'I have saved them');
  await press(phone, /^Use (Touch ID|your fingerprint)$/);
  await press(phone, 'Turn on notifications');

  await atHomeOf(phone, lodge);
  expect(phone.lodge(lodge.lodgeId).biometrics).toBe(true);
  expect((await phone.load('Device/notifications').notificationPermission()).granted).toBe(true);
  expect([member.password, OWN_PASSWORD, key, firstCode].flatMap(phone.holds)).toEqual([]);
});

test('his own password is refused, with the cause, when short, mistyped or the temporary one', async () => {
  const { member, phone } = await withSlip();
  await enterCredentials(phone, member);

  await chooseOwnPassword(phone, 'too short');
  await see(phone, 'Use 12 characters or more.');
  await type(phone, 'New password', OWN_PASSWORD);
  await see(phone, 'Type the same new password again.');
  await chooseOwnPassword(phone, member.password);
  await see(phone, /^Choose a password/);
});

test('a password manager finds his username beside his own password, and its least length', async () => {
  const { member, phone } = await withSlip();
  await enterCredentials(phone, member);
  await see(phone, 'Choose your own password');

  const fields = ['Username', 'New password'].map(
    (label) => phone.screen.getByLabelText(label).props,
  );
  expect(fields).toMatchObject([
    { autoComplete: 'username', value: member.username },
    { autoComplete: 'new-password', passwordRules: 'minlength: 12;' },
  ]);
});

test('with no authenticator app he is told what to do, and can choose another way', async () => {
  const { member, phone } = await withSlip({ email: 'arthur@example.org' });
  phone.state('expo-linking').missingSchemes.push('otpauth');
  await enterCredentials(phone, member);
  await chooseOwnPassword(phone, OWN_PASSWORD);
  await press(phone, /Authenticator app/);
  await press(phone, 'Open the app');
  await see(phone, 'You need the app first');

  await press(phone, 'Choose another way');
  await press(phone, /E-mail/);
  await enterCode(phone, member);
  await see(phone, 'Your recovery codes');
});

test('a first sign-in that was cut short can be started again from the slip', async () => {
  const { lodge, member, phone } = await withSlip();
  await enterCredentials(phone, member);
  await chooseOwnPassword(phone, OWN_PASSWORD);
  await see(phone, 'Authenticator app');
  await phone.relaunch();

  await activate(phone, lodge);
  await enterCredentials(phone, member);
  await chooseOwnPassword(phone, OWN_PASSWORD);
  await press(phone, /Authenticator app/);
  await enterCode(phone, member);
  await see(phone, 'Your recovery codes');
});

test('recovery codes wait behind the lock while he looks for a pen', async () => {
  const { phone } = await atRecoveryCodes();
  await leaveFor(phone, 6 * MINUTE);
  await gone(phone, RECOVERY_CODE);

  await unlock(phone, { password: OWN_PASSWORD });
  await see(phone, RECOVERY_CODE);
});

test('a phone without biometrics is not offered them', async () => {
  const { lodge, phone } = await atRecoveryCodes({ biometrics: null });
  await press(phone, 'I have saved them');

  await see(phone, 'Hear from your lodge?');
  await press(phone, 'Not now');
  await atHomeOf(phone, lodge);
});

test('a slip more than 7 days old leads to the Secretary, by call or e-mail', async () => {
  const { member, phone } = await withSlip();
  await passTime(phone, 8 * DAY);
  await enterCredentials(phone, member);

  await see(phone, `Your Secretary, ${SECRETARY.name}`);
  await press(phone, /Call/);
  await press(phone, /E-mail/);
  expect(phone.state('expo-linking').opened).toEqual([
    'tel:+442079460123',
    `mailto:${SECRETARY.email}`,
  ]);
});
