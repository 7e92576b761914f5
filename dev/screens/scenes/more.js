import { refuseOnce } from '#test/browser/support/refusals';
import { confirmWithPassword, openSecurity, typePasswords } from '#test/browser/support/security';

const NEW_PASSWORD = 'three candles in the east';

async function signedIn({ server, phone, addSampleLodge }, details) {
  const lodge = await addSampleLodge(details);
  const member = await server.addMember(lodge, {
    displayName: 'Arthur Pemberton',
    email: 'arthur@pemberton.example',
    mobile: '+447700900123',
  });
  await phone.signIn(lodge, member);
  return member;
}

export default {
  async 'more and about'(stage) {
    const { phone, shot } = stage;
    await phone.control('setNotificationPermission', 'granted');
    await signedIn(stage, { sample: 1 });
    await signedIn(stage, { events: true });
    await phone.press('More');
    await phone.press(/^Unlock with/);
    await shot('more');
    await phone.press('Sign out of this lodge');
    await shot('sign-out');
    await phone.press('Cancel');

    await phone.setOffline(true);
    await phone.press('Events');
    await phone.press(/^Attend\b/);
    await phone.press('More');
    await phone.press('Sign out of this lodge');
    await phone.see('1 unsent change will wait');
    await shot('sign-out-unsent');
    await phone.press('Cancel');
    await phone.press('About');
    await shot('about');
  },

  async 'notifications refused, in white and yellow'(stage) {
    const { phone, shot } = stage;
    await phone.control('setNotificationPermission', 'denied');
    await signedIn(stage, { primaryColor: '#FFFFFF', accentColor: '#FFFF00' });
    await phone.press('More');
    await phone.see('Notifications are off on this phone');
    await shot('notifications-refused');
  },

  async 'changing the password'(stage) {
    const { server, phone, shot } = stage;
    await signedIn(stage, { sample: 1 });
    const member = await signedIn(stage);
    await server.signIn(member);
    await openSecurity(phone);
    await shot('security');
    await phone.press(/^Change password/);
    await shot('password-empty');

    await typePasswords(phone, '', 'too short', 'another');
    await phone.press('Change password');
    await phone.see('Enter your current password.');
    await shot('password-mistakes');
    await phone.press('Back');
    await shot('password-discard');
    await phone.press('Keep editing');

    await typePasswords(phone, 'not my password', NEW_PASSWORD);
    await phone.press('Change password');
    await phone.see('That is not your current password.');
    await shot('password-wrong');
    await phone.type('Current password', member.password);
    await phone.setOffline(true);
    await phone.see('needs a connection');
    await shot('password-offline');
    await phone.setOffline(false);
    await refuseOnce(phone.page, '/auth/password', 'locked-out');
    await phone.press('Change password');
    await phone.see('Too many wrong tries');
    await shot('password-lockout');

    await phone.page.route('**/auth/password', (route) => route.abort(), { times: 1 });
    await phone.press('Change password');
    await phone.see('Your password may have changed');
    await shot('password-unconfirmed');
    await phone.press('Back');
    await shot('password-unconfirmed-leaving');
    await phone.press('Stay here');

    const release = await phone.hold('/auth/password');
    await phone.press('Retry');
    await shot('password-sending', { looks: ['light'] });
    release();
    await phone.see('1 other device was signed out.');
    await shot('password-changed');
  },

  async 'my devices and activity'(stage) {
    const { server, phone, shot } = stage;
    const member = await signedIn(stage);
    await server.signIn(member, { deviceName: 'iPad Air' });
    const lost = await server.signIn(member, { platform: 'android', deviceName: 'Galaxy A54' });
    await phone.setOffline(true);
    await openSecurity(phone, 'My devices');
    await phone.see('Could not load this');
    await shot('devices-offline');
    const release = await phone.hold('/devices');
    await phone.setOffline(false);
    await phone.see('Loading');
    await shot('devices-loading', { looks: ['light'] });
    release();
    await phone.see('iPad Air');
    await shot('devices');
    await phone.page.route('**/devices', (route) => route.abort(), { times: 1 });
    await phone.pullDown();
    await phone.see('This list may be out of date');
    await shot('devices-out-of-date');
    await phone.press('Retry');
    await phone.gone('This list may be out of date');

    await phone.press('Remove Galaxy A54');
    await confirmWithPassword(phone, 'not my password', 'Remove and erase');
    await phone.see('That is not your current password.');
    await shot('devices-remove');
    await confirmWithPassword(phone, member.password, 'Remove and erase');
    await phone.see('Waiting for the phone');
    await shot('devices-waiting');

    await lost.request('POST', '/licence/wiped');
    await phone.press('Sign out all other devices');
    await confirmWithPassword(phone, member.password, 'Sign them out');
    await phone.see('Removed and erased');
    await shot('devices-erased');
    await phone.page.getByRole('alert').click();
    await phone.press('Back');
    await phone.press(/^Recent activity/);
    await phone.see('Device removed');
    await shot('activity');
  },

  async codes(stage) {
    const { server, phone, shot } = stage;
    const member = await signedIn(stage);
    await openSecurity(phone, 'Recovery codes');
    await shot('recovery-codes');
    await phone.press('Make new codes');
    await confirmWithPassword(phone, member.password, 'Replace them');
    await phone.see('shown only now');
    await shot('recovery-codes-new');
    await phone.press('Back');
    await shot('recovery-codes-unsaved');
    await phone.press('Leave anyway');

    await phone.press(/^How you get codes/);
    await shot('factor');
    await phone.press('Change it');
    await confirmWithPassword(phone, member.password, 'Continue');
    await refuseOnce(phone.page, '/auth/enrol', 'challenge-over');
    await phone.press(/^Text message/);
    await phone.see('That timed out');
    await shot('factor-timed-out');
    await phone.press('Change it');
    await confirmWithPassword(phone, member.password, 'Continue');
    await phone.see('Choose the new way');
    await shot('factor-choice');
    await phone.press(/^Text message/);
    await phone.see('6-digit code');
    await shot('factor-code');
    await phone.type('Code', await server.codeFor(member));
    await phone.see('That is changed');
    await shot('factor-changed');
  },
};
