import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { activate, declineOffers, enterCredentials } from './support/entry.js';
import { openStage } from './support/stage.js';

const stage = await openStage();
after(() => stage.close());

test('the code boxes take real keys, a correction, and then a paste with a space in it', async () => {
  const lodge = await stage.addSampleLodge();
  const member = await stage.server.addMember(lodge);
  const phone = await stage.openPhone();
  const { page } = phone;
  const boxes = page.getByLabel('Code', { exact: true });
  const shown = () =>
    boxes.evaluateAll((inputs) => inputs.map(({ value }) => value || '_').join(''));
  await activate(phone, lodge);
  await enterCredentials(phone, member);

  await boxes.nth(4).click();
  await page.keyboard.type('11x23');
  assert.equal(await shown(), '1123__');

  await boxes.last().click();
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('9');
  assert.equal(await shown(), '119___');

  const copied = (await stage.server.codeFor(member)).replace(/^.../, '$& ');
  await page.evaluate((text) => navigator.clipboard.writeText(text), copied);
  await page.keyboard.press('ControlOrMeta+V');
  await declineOffers(phone);
  assert.deepEqual(phone.takeErrors(), []);
});
