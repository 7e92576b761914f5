import {
  activate,
  chooseOwnPassword,
  enterCode,
  enterCredentials,
} from '#test/browser/support/entry';
import { refuseOnce } from '#test/browser/support/refusals';

const CONTACTS = { email: 'arthur@example.org', mobile: '+447700900123' };
const OWN_PASSWORD = 'walnut lantern harbour';

export default {
  async 'a first sign-in'({ server, phone, page, shot, addSampleLodge }) {
    const lodge = await addSampleLodge();
    const member = await server.addMember(lodge, { factor: null, ...CONTACTS });
    await activate(phone, lodge);
    await shot('sign-in');
    await enterCredentials(phone, member);
    await phone.see('Choose your own password');
    await shot('own-password');
    await chooseOwnPassword(phone, 'too short');
    await phone.see('Use 12 characters');
    await shot('own-password-refused');
    await chooseOwnPassword(phone, OWN_PASSWORD);
    await phone.see('Authenticator app');
    await shot('choose-factor');

    await phone.press(/Authenticator app/);
    await phone.see('Open the app');
    await shot('authenticator');
    await phone.control('refuseLinks');
    await phone.press('Open the app');
    await phone.press('Show QR code and key');
    await shot('authenticator-by-hand');

    await phone.press('Choose another way');
    await phone.press(/Text message/);
    await page.route('**/licence', (route) => route.abort(), { times: 1 });
    const release = await phone.hold('/licence');
    await enterCode(phone, server, { ...member, factor: 'sms' });
    await phone.see('Registering this phone');
    await shot('licence');
    release();
    await phone.see('Cannot reach the lodge');
    await shot('licence-failed');
    await phone.press('Retry');
    await phone.see('Your recovery codes');
    await shot('recovery-codes');
    await phone.press('I have saved them');
    await phone.see('Unlock with');
    await shot('biometrics-offer');
    await phone.press(/^Use /);
    await phone.see('Hear from your lodge?');
    await shot('notifications-offer');
    await phone.press('Not now');

    await phone.control('setBiometrics', { answer: 'wait' });
    await phone.relaunch();
    await phone.see('Use password');
    await shot('unlock-by-biometrics');
    await phone.control('setBiometrics', { answer: 'cancel' });
    await phone.relaunch();
    await phone.see('Forgotten your password?');
    await shot('unlock-after-cancelled-prompt');
    await phone.control('changeBiometricSet');
    await phone.press(/^Use /);
    await phone.see('changed');
    await shot('biometrics-changed');
  },

  async 'wrong passwords and codes'({ server, phone, page, shot, addSampleLodge }) {
    const lodge = await addSampleLodge({ sample: 1 });
    const member = await server.addMember(lodge, { factor: 'sms' });
    await activate(phone, lodge);
    await phone.press('Sign in');
    await phone.see('Enter your password');
    await shot('sign-in-empty');
    await enterCredentials(phone, { ...member, password: 'not his password' });
    await phone.see('is not right');
    await shot('sign-in-wrong');
    await refuseOnce(page, '/auth/login', 'password-expired');
    await phone.press('Sign in');
    await phone.see('Your Secretary,');
    await shot('sign-in-dead-end');
    await phone.setOffline(true);
    await enterCredentials(phone, member);
    await phone.see('You are offline');
    await shot('sign-in-offline');
    await phone.setOffline(false);
    await phone.press('Retry');
    await phone.see('Enter your code');
    await shot('code');

    await phone.press('I cannot get a code');
    await shot('recovery-code');
    await phone.press('Back');
    for (const outcome of ['2 attempts left', '1 attempt left']) {
      await phone.type('Code', '000000');
      await phone.see(outcome);
    }
    await shot('code-wrong');
    await phone.type('Code', '000000');
    await phone.see('Too many wrong tries');
    await shot('lockout');
    await phone.relaunch();
    await phone.see('Too many wrong tries');
    await shot('lockout-after-restart');
  },

  async 'a code that cannot be sent'({ server, phone, shot, addSampleLodge }) {
    const lodge = await addSampleLodge();
    const member = await server.addMember(lodge, { factor: 'email' });
    await activate(phone, lodge);
    await server.setMailDown(true);
    await enterCredentials(phone, member);
    await phone.see('could not be sent').finally(() => server.setMailDown(false));
    await shot('code-not-sent');
  },

  async 'coming back'({ server, phone, shot, addSampleLodge }) {
    const lodge = await addSampleLodge();
    const member = await server.addMember(lodge, CONTACTS);
    await phone.signIn(lodge, member);
    await phone.relaunch();
    await phone.see('Welcome back');
    await shot('unlock');
    await phone.type('Password', 'not his password');
    await phone.press('Unlock');
    await phone.see('is not right');
    await shot('unlock-wrong');
    await phone.press('Forgotten your password?');
    await shot('forgotten-password');
    await phone.press('E-mail me a code');
    await phone.see('Check your inbox');
    await shot('reset-code');

    await server.admin(lodge, 'POST', `/admin/api/members/${member.id}/reset-password`);
    await phone.relaunch();
    await phone.see(/^Sign in$/);
    await shot('signed-out');

    const [device] = await server.app.licences.list(lodge.actor);
    await server.app.licences.revoke(lodge.actor, device.id);
    await phone.relaunch();
    await phone.see('This device has been removed');
    await shot('revoked');
  },
};
