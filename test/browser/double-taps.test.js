import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openStage } from '#test/browser/support/stage';
import { bookOf, publisherOf } from '#test/support/documents';
import { secretaryOf } from '#test/support/event-fixtures';

const stage = await openStage();
after(() => stage.close());

const { server } = stage;
const lodge = await server.addLodge();
const member = await server.addMember(lodge);
const secretary = secretaryOf(server, lodge);
const event = await secretary.publish();
await publisherOf(server, lodge).book({}, bookOf(4));
const phone = await stage.openPhone();
await phone.signIn(lodge, member);

/** Stamped a fifth of a second apart, however long the screen takes to show `between` them. */
async function doubleTap(name, between) {
  const button = phone.page.getByRole('button', { name });
  await button.hover();
  const { x, y, height } = await button.boundingBox();
  const devTools = await phone.page.context().newCDPSession(phone.page);
  async function tapAt(timestamp) {
    const touch = { x: x + 20, y: y + height - 10, button: 'left', clickCount: 1, timestamp };
    for (const type of ['mousePressed', 'mouseReleased']) {
      await devTools.send('Input.dispatchMouseEvent', { ...touch, type });
    }
  }
  const seconds = Date.now() / 1000;
  await tapAt(seconds);
  await phone.see(between);
  await tapAt(seconds + 0.2);
}

test('a double tap on Send apologies does not press the Attend that takes its place', async () => {
  await phone.press(new RegExp(`^Meeting .*${event.title}`));
  await doubleTap('Send apologies', 'The lodge has your reply');
  await phone.press('Back');
  await phone.control('sync', lodge.lodgeId);
  assert.equal((await secretary.lineOf(event, member)).status, 'declined');
});

test('two quick taps on Next page turn two pages', async () => {
  await phone.press('Library');
  await phone.press('Download: The Guide');
  await phone.see('Ready');
  await phone.press(/^The Guide/);
  await doubleTap('Next page', 'Page 2 of');
  await phone.see('Page 3 of');
});
