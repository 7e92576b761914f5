export async function openSecurity(phone, row) {
  await phone.press('More');
  await phone.press(/^Security/);
  if (row) await phone.press(new RegExp(`^${row}`));
}

export async function typePasswords(phone, current, password, confirm = password) {
  await phone.type('Current password', current);
  await phone.type('New password', password);
  await phone.type('Confirm new password', confirm);
}

export async function confirmWithPassword(phone, password, answer) {
  await phone.type('Your password', password);
  await phone.press(answer);
}
