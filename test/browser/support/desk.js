import assert from 'node:assert/strict';
import path from 'node:path';
import { authenticatorCode } from '#dev/admin-client';
import { axeFaults } from './axe.js';

const WINDOWS = { phone: { width: 320, height: 640 }, desk: { width: 1200, height: 700 } };
const REFUSED_PAGE_NOTE = /^Failed to load resource/;

/** The Secretary's browser. CABLETOW_PAGE_PICTURES names a folder for a picture of each state. */
export async function openDesk(browser, url) {
  const page = await browser.newPage({ baseURL: url, viewport: WINDOWS.desk, locale: 'en-GB' });
  const errors = [];
  page.on('pageerror', (error) => errors.push(String(error)));
  page.on('console', (message) => {
    const isFault = message.type() === 'error' && !REFUSED_PAGE_NOTE.test(message.text());
    if (isFault) errors.push(message.text());
  });
  page.on('response', (response) => {
    const isAsset = !response.request().isNavigationRequest();
    if (isAsset && response.status() >= 400) errors.push(`Missing: ${response.url()}`);
  });

  async function press(name) {
    const named = (role) => page.getByRole(role, { name, exact: true });
    await Promise.all([
      page.waitForEvent('load'),
      named('button').or(named('link')).first().click(),
    ]);
  }

  /** Fills the fields with these labels, then presses the button. */
  async function submit(values, button) {
    for (const [label, value] of Object.entries(values)) {
      const field = page.getByLabel(new RegExp(`^\\s*${label}`)).first();
      if (value === true) await field.check();
      else if (value.buffer)
        await field.setInputFiles({ mimeType: 'application/octet-stream', ...value });
      else if (value.label) await field.selectOption(value);
      else await field.fill(value);
    }
    await press(button);
  }

  const see = (text) => page.getByText(text).first().waitFor();

  /** Holds the page, in a wide and a narrow window, to axe, to its width and to its own CSP. */
  async function check(name, expectedText) {
    await see(expectedText);
    for (const [size, viewport] of Object.entries(WINDOWS)) {
      await page.setViewportSize(viewport);
      const folder = process.env.CABLETOW_PAGE_PICTURES;
      if (folder)
        await page.screenshot({
          path: path.join(folder, size, `${name}.png`),
          fullPage: true,
          caret: 'initial',
        });
      const width = await page.evaluate(() => document.documentElement.scrollWidth);
      const faults = [...(await axeFaults(page)), ...errors.splice(0)];
      assert.deepEqual({ name, faults, width }, { name, faults: [], width: viewport.width });
    }
  }

  async function enterPassword({ lodgeNumber }, { username, password }) {
    await page.goto('/admin');
    await submit(
      { 'Lodge number': lodgeNumber, Username: username, Password: password },
      'Sign in',
    );
  }

  async function scanAuthenticator() {
    const key = (await page.locator('code').innerText()).replaceAll(' ', '');
    await submit({ Code: authenticatorCode(key) }, 'Continue');
  }

  return { page, press, submit, see, check, enterPassword, scanAuthenticator };
}
