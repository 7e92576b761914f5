import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { openStage } from '#test/browser/support/stage';
import { publisherOf } from '#test/support/documents';

const CABLETOW_PUSH_MODULE = fileURLToPath(import.meta.resolve('#dev/senders/push'));
const stage = await openStage({ env: { CABLETOW_PUSH_MODULE } });
after(() => stage.close());

test('a published file comes by the local push channel, and a tap opens it', async () => {
  const { server } = stage;
  const lodge = await stage.addSampleLodge({});
  const phone = await stage.openPhone();
  await phone.control('setNotificationPermission', 'granted');
  const registered = phone.page.waitForResponse((reply) => reply.url().endsWith('/push'));
  await phone.signIn(lodge, await server.addMember(lodge));
  assert.equal((await registered).status(), 204);

  await publisherOf(server, lodge).file({ title: 'May minutes' });
  await phone.press(/^New file/);

  await phone.page.getByRole('heading', { name: 'May minutes' }).waitFor();
  await phone.page.getByAltText('Page 1').waitFor();
  assert.deepEqual(phone.takeErrors(), []);
});
