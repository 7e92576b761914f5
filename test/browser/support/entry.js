export async function findLodge(phone, number) {
  await phone.type('Lodge number', number);
  await phone.press('Find my lodge');
}

export async function activate(phone, { lodgeNumber }) {
  await phone.press('Add lodge');
  await findLodge(phone, lodgeNumber);
  await phone.press('This is my lodge');
}

export async function enterCredentials(phone, { username, password }) {
  await phone.type('Username or e-mail', username);
  await phone.type('Password', password);
  await phone.press('Sign in');
}

export async function enterCode(phone, server, member) {
  await phone.see('6-digit code');
  await phone.type('Code', await server.codeFor(member));
}

export async function chooseOwnPassword(phone, password) {
  await phone.type('New password', password);
  await phone.type('Confirm new password', password);
  await phone.press('Save password');
}

/** Says "Not now" to whatever is offered after a sign-in, until Lodge Home shows. */
export async function declineOffers({ page, tap }) {
  const home = page.getByRole('tablist');
  const offer = page.getByRole('button', { name: 'Not now' });
  for (;;) {
    await home.or(offer).waitFor();
    if (await home.isVisible()) return;
    await tap(offer);
  }
}

export async function unlock(phone, { password }) {
  await phone.type('Password', password);
  await phone.press('Unlock');
  await phone.page.getByRole('tablist').waitFor();
}

export const openSwitcher = (phone) => phone.press(/switch lodge/);
