import { Platform } from 'react-native';
import { DAY, MINUTE } from '#protocol/time';
import {
  atHomeOf,
  declineOffers,
  enterCode,
  enterCredentials,
  gone,
  openTab,
  press,
  see,
  unlock,
} from '#test/app/support/journeys';
import { atSignIn, leaveFor, signedIn } from './support';

const USE_BIOMETRICS = /^Use (Touch ID|your fingerprint)$/;

async function withBiometrics() {
  const { lodge, member, phone } = await atSignIn();
  await enterCredentials(phone, member);
  await enterCode(phone, member);
  await press(phone, USE_BIOMETRICS);
  await gone(phone, USE_BIOMETRICS);
  await declineOffers(phone);
  await phone.sync(lodge.lodgeId);
  return { lodge, member, phone };
}

test('acceptance 12: after a new fingerprint is added, unlocking needs the password and a code', async () => {
  const { lodge, member, phone } = await withBiometrics();
  await phone.relaunch();
  await atHomeOf(phone, lodge);

  phone.biometrics.changeSet();
  await phone.relaunch();
  await see(phone, /changed/);
  await enterCredentials(phone, member);
  await see(phone, 'Enter your code');
  expect(phone.lodge(lodge.lodgeId).access).toBe('signedOut');
  await enterCode(phone, member);
  await declineOffers(phone);
  await atHomeOf(phone, lodge);
});

test('a cancelled prompt is not repeated, and needs only the password', async () => {
  const { lodge, member, phone } = await withBiometrics();
  phone.biometrics.answer = 'cancel';
  const before = phone.biometrics.prompts;
  await phone.relaunch();
  await phone.screen.findByLabelText('Password');
  await leaveFor(phone, MINUTE);

  await unlock(phone, member);
  await atHomeOf(phone, lodge);
  expect(phone.biometrics.prompts).toBe(before + 1);
});

test('a cold start with no signal opens with the right password only', async () => {
  const { lodge, member, phone } = await signedIn();
  await phone.setOnline(false);
  await phone.relaunch();

  await unlock(phone, { password: 'not his password' });
  await see(phone, 'That password is not right.');
  await unlock(phone, member);
  await atHomeOf(phone, lodge);
  await see(phone, 'You are offline');
});

test('it locks after 5 minutes away, not after 4, and unlocks to where he was', async () => {
  const { member, phone } = await signedIn();
  await openTab(phone, 'More');
  await press(phone, /^Security/);
  await see(phone, 'Change password');

  await leaveFor(phone, 4 * MINUTE);
  expect(phone.screen.queryByText('Welcome back')).toBeNull();
  await leaveFor(phone, 5 * MINUTE);
  expect(phone.screen.queryByText('Change password', { includeHiddenElements: true })).toBeNull();

  await unlock(phone, member);
  await see(phone, 'Change password');
  await press(phone, 'Back');
  expect(await phone.screen.findByRole('tab', { name: 'More' })).toBeSelected();
});

test('he is warned before the tenth wrong password, which leads to a full sign-in', async () => {
  const { member, phone } = await signedIn();
  await phone.relaunch();
  for (let tries = 1; tries < 10; tries += 1) {
    await unlock(phone, { password: `wrong guess ${tries}` });
    await see(
      phone,
      tries < 5 ? 'That password is not right.' : new RegExp(`^${10 - tries} attempts? left`),
    );
  }

  await unlock(phone, { password: 'the last guess' });
  await phone.screen.findByDisplayValue(member.username);
});

test('the app switcher shows no content', async () => {
  const { phone } = await signedIn();
  const { switcherBlur, blockedBy } = phone.state('expo-screen-capture');
  expect(Platform.select({ ios: switcherBlur, android: blockedBy.size })).toBe(1);

  await phone.background();
  expect(phone.screen.getByLabelText('Cabletow is hidden')).toBeTruthy();
  await phone.foreground();
  expect(phone.screen.queryByLabelText('Cabletow is hidden')).toBeNull();
});

test('after 14 days he signs in with his username filled in, and is offered biometrics again', async () => {
  const { lodge, member, phone } = await withBiometrics();
  const { licenceId } = phone.lodge(lodge.lodgeId);
  await leaveFor(phone, 15 * DAY);
  await see(phone, /sign in again/);
  await phone.screen.findByDisplayValue(member.username);

  await enterCredentials(phone, member);
  await enterCode(phone, member);
  await press(phone, USE_BIOMETRICS);
  await atHomeOf(phone, lodge);
  await phone.relaunch();
  await atHomeOf(phone, lodge);
  expect(phone.lodge(lodge.lodgeId).licenceId).toBe(licenceId);
});
