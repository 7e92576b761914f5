import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SIGN_OUT_REASONS } from '#protocol/signing';
import { declineOffers, enterCode, enterCredentials } from './support/entry.js';
import { openSecurity, typePasswords } from './support/security.js';
import { openStage } from './support/stage.js';

const stage = await openStage();
after(() => stage.close());

test('acceptance 10: a password change on one phone leads the other to sign-in', async () => {
  const lodge = await stage.addSampleLodge();
  const member = await stage.server.addMember(lodge);
  const [mine, other] = await Promise.all([stage.openPhone(), stage.openPhone()]);
  await mine.signIn(lodge, member);
  await other.signIn(lodge, member);
  const password = 'a crème brûlée 🍮 after lodge';

  await openSecurity(mine, 'Change password');
  await typePasswords(mine, member.password, password);
  await mine.press('Change password');
  await mine.see('1 other device was signed out.');

  await openSecurity(other, 'My devices');
  await other.see(SIGN_OUT_REASONS['password-changed']);
  assert.equal(await other.page.getByLabel('Username or e-mail').inputValue(), member.username);

  await mine.press('See my devices');
  await mine.see('No other device is signed in.');

  await enterCredentials(other, { ...member, password });
  await enterCode(other, stage.server, member);
  await declineOffers(other);
  assert.deepEqual([...mine.takeErrors(), ...other.takeErrors()], []);
});

test('with large text, a wrong current password brings its field back into sight', async () => {
  const lodge = await stage.addSampleLodge();
  const phone = await stage.openPhone({ width: 320, height: 568, fontScale: 2 });
  await phone.signIn(lodge, await stage.server.addMember(lodge));
  await openSecurity(phone, 'Change password');
  await typePasswords(phone, 'not my password', 'three candles in the east');
  await phone.press('Change password');

  const field = phone.page.locator('[aria-label="Current password"][aria-invalid="true"]:focus');
  assert.ok((await field.boundingBox()).y > 0);
});
