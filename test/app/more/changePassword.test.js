import { SIGN_OUT_REASONS } from '#protocol/signing';
import { atHomeOf, gone, press, see, signIn, type, unlock } from '#test/app/support/journeys';
import { server } from '#test/app/support/server';
import { until } from '#test/app/support/until';
import { newMember, openSecurity, pullToRefresh } from './support';

const NEW_PASSWORD = 'a crème brûlée 🍮 after lodge';
const WRONG = 'That is not your current password.';

const changesSent = () => server.proxy.requests({ path: '/auth/password' });

async function typePasswords(phone, current, password = NEW_PASSWORD, confirm = password) {
  await type(phone, 'Current password', current);
  await type(phone, 'New password', password);
  await type(phone, 'Confirm new password', confirm);
}

async function atTheForm() {
  const account = await newMember();
  const phone = await account.openPhone();
  await openSecurity(phone, 'Change password');
  return { ...account, phone };
}

test('acceptance 10: a password change on one phone leads the other to sign-in', async () => {
  const { lodge, member, openPhone } = await newMember();
  const other = await openPhone();
  await atHomeOf(other, lodge);
  const phone = await openPhone();
  await openSecurity(phone, 'Change password');

  await typePasswords(phone, member.password);
  await press(phone, 'Change password');
  await see(phone, '1 other device was signed out.');

  pullToRefresh(other);
  await see(other, SIGN_OUT_REASONS['password-changed']);
  expect(other.screen.getByLabelText('Username or e-mail')).toHaveDisplayValue(member.username);
  expect(await phone.sync(lodge.lodgeId)).toBeNull();

  await other.relaunch();
  await signIn(other, { ...member, password: NEW_PASSWORD });
  await atHomeOf(other, lodge);
});

test('a wrong current password stays as an error on its field, and he stays signed in', async () => {
  const { lodge, member, phone } = await atTheForm();
  await typePasswords(phone, 'not my password');
  await press(phone, 'Change password');
  await see(phone, WRONG);

  await type(phone, 'Confirm new password', 'something else');
  await see(phone, 'Type the same new password again.');
  expect(phone.screen.getByLabelText('Current password')).toHaveProp('aria-invalid', true);
  expect(phone.lodge(lodge.lodgeId).access).toBe('open');

  await typePasswords(phone, member.password);
  await gone(phone, WRONG);
  await press(phone, 'Change password');
  await see(phone, 'No other device was signed in.');
});

test('guessing at the current password ends in a wait, not a sign-out', async () => {
  const { lodge, phone } = await atTheForm();
  for (const guess of [1, 2, 3, 4, 5, 6]) {
    await typePasswords(phone, `guess ${guess}`);
    await gone(phone, WRONG);
    await press(phone, 'Change password');
    await see(phone, /That is not your current|Too many wrong tries/);
  }
  await see(phone, /Too many wrong tries/);
  expect(await phone.sync(lodge.lodgeId)).toBeNull();
});

test('the rules tick as he types, and a password that breaks one is never sent', async () => {
  const { member, phone } = await atTheForm();
  const unmet = () =>
    phone.screen
      .queryAllByLabelText(/not met yet$/)
      .map(({ props }) => props['aria-label'].split(':')[0]);

  await typePasswords(phone, member.password, 'ashlar 7');
  expect(unmet()).toEqual(['12 characters or more']);
  await typePasswords(phone, member.password, member.password);
  expect(unmet()).toEqual(['Different from your current one']);
  await typePasswords(phone, member.password, NEW_PASSWORD, `${NEW_PASSWORD} `);
  expect(unmet()).toEqual(['Both entries match']);
  await typePasswords(phone, member.password, NEW_PASSWORD, NEW_PASSWORD.normalize('NFD'));
  expect(unmet()).toEqual([]);
  await typePasswords(phone, member.password, '1qaz2wsx3edc');
  expect(unmet()).toEqual(['Not a common password']);

  await press(phone, 'Change password');
  await see(phone, 'That password is too common. Choose another.');
  expect(await changesSent()).toEqual([]);
});

test('password managers are told which field is which, and the eye shows one', async () => {
  const { phone } = await atTheForm();
  await press(phone, 'Show new password');
  const fields = ['Username', 'Current password', 'New password', 'Confirm new password'].map(
    (label) => phone.screen.getByLabelText(label).props,
  );
  expect(fields).toMatchObject([
    { autoComplete: 'username' },
    { autoComplete: 'current-password', secureTextEntry: true },
    { autoComplete: 'new-password', secureTextEntry: false },
    { autoComplete: 'new-password', secureTextEntry: true },
  ]);
});

test('offline it asks for a connection, and keeps what he typed until there is one', async () => {
  const { member, phone } = await atTheForm();
  await typePasswords(phone, member.password);
  await phone.setOnline(false);
  await see(phone, 'Changing your password needs a connection.');
  expect(phone.screen.getByRole('button', { name: 'Connect to continue' })).toBeDisabled();

  await phone.setOnline(true);
  await press(phone, 'Change password');
  await see(phone, 'Password changed');
});

test('after a lost reply Retry succeeds, and only the new password unlocks offline', async () => {
  const { lodge, member, phone } = await atTheForm();
  await server.proxy.add({ fault: 'lose-reply', path: '/auth/password', times: 1 });
  await typePasswords(phone, member.password);
  await press(phone, 'Change password');
  await see(phone, 'Your password may have changed');
  await press(phone, 'Retry');
  await see(phone, 'Password changed');

  await phone.setOnline(false);
  await phone.relaunch();
  await unlock(phone, member);
  await see(phone, /That password is not right/);
  await unlock(phone, { password: NEW_PASSWORD });
  expect(await atHomeOf(phone, lodge)).toBeTruthy();
});

test('the signal goes before the answer: he is told that it may have changed, and asked before leaving', async () => {
  const { member, phone } = await atTheForm();
  await server.proxy.add({ fault: 'hold-reply', path: '/auth/password' });
  await typePasswords(phone, member.password);
  await press(phone, 'Change password');
  await until(async () => (await server.proxy.heldCount()) === 1);
  await press(phone, 'Back');
  await press(phone, 'Stay here');

  await phone.setOnline(false);
  await server.proxy.release();
  await see(phone, 'Your password may have changed');
  await press(phone, 'Back');
  await see(phone, 'You will not know whether your password has changed.');
});

test('leaving with something typed asks first', async () => {
  const { phone } = await atTheForm();
  await type(phone, 'New password', NEW_PASSWORD);
  await press(phone, 'Back');
  await press(phone, 'Keep editing');
  expect(phone.screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);

  await press(phone, 'Back');
  await press(phone, 'Discard');
  await see(phone, 'Recent activity');
});

test('a half-typed form does not keep the lodge from locking', async () => {
  const { phone } = await atTheForm();
  await type(phone, 'New password', NEW_PASSWORD);
  await phone.background();
  phone.moveClock(6 * 60_000);
  await phone.foreground();
  await see(phone, 'Welcome back');
  expect(
    phone.screen.queryByDisplayValue(NEW_PASSWORD, { includeHiddenElements: true }),
  ).toBeNull();
});

test('no password reaches navigation state, Redux, storage or the server’s log', async () => {
  const { member, phone } = await atTheForm();
  await typePasswords(phone, member.password);
  const [{ props }] = phone.screen.UNSAFE_root.findAll(
    (node) => node.props.route?.name === 'Home' && node.props.navigation,
  );
  const states = [props.navigation.getState()];
  props.navigation.addListener('state', ({ data }) => states.push(data.state));

  await press(phone, 'Change password');
  await press(phone, 'See my devices');
  await see(phone, 'This device');

  const visited = JSON.stringify(states);
  expect(visited).toMatch(/ChangePassword.*MyDevices/);
  for (const password of [member.password, NEW_PASSWORD]) {
    expect(visited).not.toContain(password);
    expect(phone.holds(password)).toEqual([]);
    expect(await server.log()).not.toContain(password);
  }
});
