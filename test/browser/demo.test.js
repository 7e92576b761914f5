import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { signInAdmin } from '#dev/admin-client';
import { MINUTE } from '#protocol/time';
import { launchChromium } from './support/chromium.js';
import { activate, declineOffers, enterCredentials, unlock } from './support/entry.js';
import { openPhone } from './support/phone.js';
import { startTool } from './support/tool.js';

const MEETING = 'Regular meeting and Passing';
const GUESTS = ['Charles Ingram', 'Seán Ó Briain'];

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'cabletow-demo-'));
after(() => fs.rmSync(folder, { recursive: true }));

const startDemo = (data, port, ...more) =>
  startTool('dev/demo/run.js', '--data', data, '--port', port, '--server-port', '0', ...more);

test('the demo works from nothing but what it prints', { timeout: 15 * MINUTE }, async (t) => {
  const data = path.join(folder, 'demo');
  const browser = await launchChromium();
  let demo = startDemo(data, '0');
  t.after(() => Promise.all([browser.close(), demo.interrupt()]));

  const [url] = await demo.read(/The app +(\S+)/);
  const phone = await openPhone({ browser, url });
  const codeSent = async (how) => (await demo.read(new RegExp(`Code (\\d{6}), sent by ${how}`)))[0];
  async function loginOf(username) {
    const [password, lodgeNumber] = await demo.read(new RegExp(`  ${username} +(.+?) {3,}(\\w+)`));
    return { username, password, lodgeNumber };
  }
  async function restart(...more) {
    assert.equal((await demo.interrupt()).code, 0);
    demo = startDemo(data, new URL(url).port, ...more);
    await demo.read(/Cabletow is running/);
    await phone.relaunch();
  }
  let secretary;

  await t.test('a member signs in, and attends with two guests', async () => {
    const arthur = await loginOf('arthur');
    await phone.control('setNotificationPermission', 'granted');
    await activate(phone, arthur);
    await enterCredentials(phone, arthur);
    await phone.type('Code', await codeSent('text'));
    await declineOffers(phone);
    await phone.press(`Attend: ${MEETING}`);
    await phone.tap(phone.page.getByText(MEETING, { exact: true }));
    for (const guest of GUESTS) {
      await phone.type('Guest’s name', guest);
      await phone.press('Add guest');
      await phone.see(guest);
    }
    await phone.see('The lodge has your reply');
  });

  await t.test('after a restart, the lodge and the phone still have his reply', async () => {
    await restart();
    await unlock(phone, await loginOf('arthur'));
    await phone.see('2 guests');

    const [serverUrl] = await demo.read(/pages +(\S+)\/admin/);
    const login = { ...(await loginOf('secretary')), sentCode: () => codeSent('e-mail') };
    secretary = (await signInAdmin(serverUrl, login)).request;
    const { id } = (await secretary('GET', '/admin/api/events')).find(
      ({ title }) => title === MEETING,
    );
    const { attending } = await secretary('GET', `/admin/api/events/${id}/attendance`);
    const { guests } = attending.find(({ displayName }) => displayName === 'Arthur Pemberton');
    assert.deepEqual(
      guests.map(({ name }) => name),
      GUESTS,
    );
  });

  await t.test('dragging the list down fetches what has changed', async () => {
    await secretary('PATCH', '/admin/api/lodge', { name: 'Harbour Light Lodge No. 4127' });
    await phone.pullDown();
    await phone.see('No. 4127');
  });

  await t.test('what the Secretary publishes is pushed to the phone', async () => {
    await secretary('POST', '/admin/api/notices', {
      title: 'Parking',
      body: 'The quay is closed.',
    });
    await phone.page.locator('[data-notification-of]').click();
    await phone.see('The quay is closed.');
  });

  await t.test(
    '--fresh gives new samples and a new phone, where the new member can start',
    async () => {
      await restart('--fresh');
      const neil = await loginOf('neil');
      await activate(phone, neil);
      await enterCredentials(phone, neil);
      await phone.see('Save password');
      assert.deepEqual(phone.takeErrors(), []);
    },
  );
});

test('the demo will not empty a folder that it did not make', async () => {
  const minutes = path.join(folder, 'minutes.txt');
  fs.writeFileSync(minutes, 'Kept');
  const { code, printed } = await startDemo(folder, '0', '--fresh').ended;
  assert.equal(code, 1);
  assert.match(printed, /holds files that the demo did not make/);
  assert.ok(fs.existsSync(minutes));
});
