import {
  activate,
  atHomeOf,
  chooseOwnPassword,
  declineOffers,
  enterCode,
  enterCredentials,
  press,
  see,
  type,
  unlock,
} from '#test/app/support/journeys';
import { until } from '#test/app/support/until';
import { server } from '#test/app/support/server';
import { atSignIn, freshInstall, memberOfNewLodge, SECRETARY, signedIn } from './support';

const NEW_PASSWORD = 'walnut lantern harbour';

async function enterEmailedCode(phone, { email }) {
  const codes = async () => (await server.sent()).filter(({ to, code }) => code && to === email);
  const before = (await codes()).length;
  await press(phone, 'Forgotten your password?');
  await press(phone, 'E-mail me a code');
  await until(async () => expect(await codes()).toHaveLength(before + 1));
  await type(phone, 'Code', (await codes()).at(-1).code);
}

async function enterRecoveryCode(phone, code) {
  await type(phone, 'Recovery code', code);
  await press(phone, 'Continue');
}

test('a forgotten password is reset from Unlock, with an e-mailed code and his second factor', async () => {
  const { lodge, member, phone } = await signedIn({ email: 'forgetful@example.org' });
  await phone.relaunch();
  await enterEmailedCode(phone, member);
  await see(phone, 'Enter your code');
  await enterCode(phone, member);
  await chooseOwnPassword(phone, NEW_PASSWORD);
  await declineOffers(phone);

  await phone.relaunch();
  await unlock(phone, { password: NEW_PASSWORD });
  await atHomeOf(phone, lodge);
});

test('where his codes come by e-mail, a reset asks for a recovery code as well', async () => {
  const { lodge, member, phone } = await signedIn({ factor: 'email' });
  await phone.relaunch();
  await enterEmailedCode(phone, member);
  await enterRecoveryCode(phone, member.recoveryCodes[0]);
  await chooseOwnPassword(phone, NEW_PASSWORD);
  await declineOffers(phone);

  await atHomeOf(phone, lodge);
});

test('if he remembers the password after all, Back leads to Unlock and it still works', async () => {
  const { lodge, member, phone } = await signedIn();
  await phone.relaunch();
  await press(phone, 'Forgotten your password?');
  await see(phone, SECRETARY.email);
  await press(phone, 'Back');

  await unlock(phone, member);
  await atHomeOf(phone, lodge);
});

test('on a new phone, with the authenticator lost, a recovery code lets him in', async () => {
  const { lodge, member, phone } = await atSignIn();
  await enterCredentials(phone, member);
  await press(phone, 'I cannot get a code');
  await see(phone, SECRETARY.email);

  await enterRecoveryCode(phone, 'aaaa-bbbb-cccc');
  await see(phone, '2 attempts left');
  await enterRecoveryCode(phone, member.recoveryCodes[0].toUpperCase().replaceAll('-', ' '));
  await declineOffers(phone);
  await atHomeOf(phone, lodge);
});

test('after the Secretary resets his password he is told why, and chooses a new one', async () => {
  const { lodge, member, phone } = await signedIn();
  const path = `/admin/api/members/${member.id}/reset-password`;
  const { temporaryPassword } = await server.admin(lodge, 'POST', path);
  await phone.sync(lodge.lodgeId);

  await see(phone, /password (was|has been) reset/);
  await phone.screen.findByDisplayValue(member.username);
  await enterCredentials(phone, { ...member, password: temporaryPassword });
  await enterCode(phone, member);
  await chooseOwnPassword(phone, NEW_PASSWORD);
  await declineOffers(phone);
  await atHomeOf(phone, lodge);
});

test('after the Secretary resets his second factor he enrols another', async () => {
  const { lodge, member } = await memberOfNewLodge();
  await server.admin(lodge, 'POST', `/admin/api/members/${member.id}/reset-second-factor`);
  const phone = await freshInstall();
  await activate(phone, lodge);
  await enterCredentials(phone, member);
  await press(phone, /Authenticator app/);
  await enterCode(phone, member);

  await see(phone, 'Your recovery codes');
});
