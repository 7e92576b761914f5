import { fireEvent, waitFor } from '@testing-library/react-native/pure';
import { MINUTE } from '#protocol/time';
import { newPhone } from './phone';

// With an empty cache the first launch compiles the whole app, which no test's time should pay for.
beforeAll(async () => (await newPhone().launch({ screens: true })).kill(), 15 * MINUTE);

/** Waits for these words, as a whole text or a pattern. */
export const see = async (phone, words) => (await phone.screen.findAllByText(words))[0];

export const gone = (phone, words) =>
  waitFor(() => expect(phone.screen.queryAllByText(words).length).toBe(0));

export async function press(phone, name, role = 'button') {
  fireEvent.press(await phone.screen.findByRole(role, { name, disabled: false }));
}

export async function type(phone, label, text) {
  const [field] = await phone.screen.findAllByLabelText(label);
  fireEvent.changeText(field, text);
}

export const openTab = (phone, label) => press(phone, new RegExp(`^${label}`), 'tab');

export const openSwitcher = (phone) => press(phone, /switch lodge/);

/** Waits for Lodge Home, and gives its top bar's button. */
export const atHomeOf = (phone, { name }) =>
  phone.screen.findByLabelText(new RegExp(`^${name}, .*switch lodge$`));

export async function findLodge(phone, number) {
  await type(phone, 'Lodge number', number);
  await press(phone, 'Find my lodge');
}

/** From Welcome, or the open Switcher, to Sign-in. */
export async function activate(phone, { lodgeNumber }) {
  await press(phone, 'Add lodge');
  await findLodge(phone, lodgeNumber);
  await press(phone, 'This is my lodge');
}

export async function enterCredentials(phone, { username, password }) {
  await type(phone, 'Username or e-mail', username);
  await type(phone, 'Password', password);
  await press(phone, 'Sign in');
}

export async function enterCode(phone, member, server = phone.options.server) {
  await see(phone, /6-digit code/);
  await type(phone, 'Code', await server.codeFor(member));
}

export async function chooseOwnPassword(phone, password) {
  await type(phone, 'New password', password);
  await type(phone, 'Confirm new password', password);
  await press(phone, 'Save password');
}

/** Says "Not now" to whatever is offered after a sign-in, until Lodge Home shows. */
export async function declineOffers(phone) {
  for (;;) {
    await see(phone, /^(Not now|More)$/);
    const offer = phone.screen.queryByText('Not now');
    if (!offer) return;
    fireEvent.press(offer);
  }
}

/** From Sign-in to Lodge Home. */
export async function signIn(phone, member, server) {
  await enterCredentials(phone, member);
  await enterCode(phone, member, server);
  await declineOffers(phone);
}

export async function unlock(phone, { password }) {
  await see(phone, 'Welcome back');
  await type(phone, 'Password', password);
  await press(phone, 'Unlock');
}
