import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { commandIn } from '#test/support/command';
import { axeFaults } from './support/axe.js';
import { launchChromium } from './support/chromium.js';
import { activate, enterCredentials } from './support/entry.js';
import { layoutFaults } from './support/layout.js';
import { openPhone } from './support/phone.js';
import { startTool } from './support/tool.js';

const browser = await launchChromium();
after(() => browser.close());

test('the preview, on a server made with the cabletow command', async (t) => {
  const cabletow = commandIn();
  t.after(cabletow.remove);
  await cabletow.ok('init');
  await cabletow.ok('lodge', 'add', '--number', 'UNITY1', '--name', 'Unity', '--zone', 'UTC');
  const added = await cabletow.ok(
    'member',
    'add',
    '--lodge',
    'UNITY1',
    '--name',
    'Ivor Bell',
    '--username',
    'ivor',
    '--degree',
    '3',
  );
  const server = await cabletow.serve();
  const preview = startTool('dev/preview/host/run.js', '--server', server.url, '--port', '0');
  t.after(preview.interrupt);
  const [url] = await preview.read(/The app is at (\S+)/);
  const phone = await openPhone({ browser, url });

  await t.test('serves the app’s own typefaces', async () => {
    const faces = await phone.page.evaluate(() =>
      document.fonts.load('16px Poppins_400Regular').then((all) => all.length),
    );
    assert.equal(faces, 1);
  });

  await t.test('scales text as a phone does', async () => {
    const fontSize = () =>
      phone.page
        .getByText('Add lodge')
        .evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
    const usual = await fontSize();
    await phone.setLook({ fontScale: 1.5 });
    assert.equal(await fontSize(), 1.5 * usual);
  });

  await t.test('stays the size of a phone in a desktop window', async () => {
    await phone.setLook({ width: 1400, height: 1000 });
    assert.deepEqual(await phone.page.getByRole('main').boundingBox(), {
      x: 505,
      y: 78,
      width: 390,
      height: 844,
    });
  });

  await t.test('reaches that server without leaving its own origin', async () => {
    const origins = new Set();
    phone.page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await activate(phone, { lodgeNumber: 'UNITY1' });
    await enterCredentials(phone, {
      username: 'ivor',
      password: /password\W+([\w-]+)/i.exec(added)[1],
    });
    await phone.see('Save password');
    assert.deepEqual([...origins], [url]);
  });
});

describe('the checks that every screen must pass', () => {
  const WORDS = 'The lodge will be opened at six';
  async function faultsIn(check, html) {
    const page = await browser.newPage({ viewport: { width: 320, height: 568 } });
    await page.setContent(`<!doctype html><body style="font: 16px sans-serif">${html}`);
    return (await check(page).finally(() => page.close())).join('\n');
  }

  for (const [style, expected] of [
    ['white-space: nowrap; overflow: hidden; text-overflow: ellipsis', /cut off at the side/],
    ['white-space: nowrap', /spills out of its box at the side/],
    ['height: 20px; overflow: hidden', /cut off at the top or foot/],
    ['width: 30px; overflow-wrap: break-word', /broken across lines/],
    ['height: 20px; overflow-y: auto', /^$/],
    [
      'display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: clip',
      /^$/,
    ],
  ]) {
    test(`judge narrow text with ${style}`, async () => {
      const html = `<div style="width: 70px; ${style}">${WORDS}</div>`;
      assert.match(await faultsIn(layoutFaults, html), expected);
    });
  }

  test('find a button with no name', async () => {
    assert.match(await faultsIn(axeFaults, '<button></button>'), /axe button-name/);
  });
});
