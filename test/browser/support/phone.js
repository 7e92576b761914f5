import { SECOND } from '#protocol/time';
import { axeFaults } from './axe.js';
import { LOOKS, settle } from './display.js';
import { newFinger } from './finger.js';
import { layoutFaults } from './layout.js';

const PATIENCE = 30 * SECOND;
const APP_FILES = /^http:\/\/[^/]+\/(\?|preview\/|assets)/;
const PRESSABLE_ROLES = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox'];
// Chromium's own note of a refused or failed request, which the app is there to handle.
const NETWORK_NOTE = /^Failed to load resource/;

function collectErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(`Page error: ${error.stack ?? error}`));
  page.on('console', (message) => {
    if (message.type() !== 'error' || NETWORK_NOTE.test(message.text())) return;
    errors.push(`Console error: ${message.text()}`);
  });
  return errors;
}

function handsOn(page) {
  // Screens under the top one stay in the page, hidden only from screen readers.
  const onTop = page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)');
  const first = (locator) => locator.and(onTop).filter({ visible: true }).first();
  const pressable = (name) =>
    PRESSABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true })).reduce((all, one) =>
      all.or(one),
    );
  const tap = newFinger();
  return {
    tap,
    press: (name, click) => tap(first(pressable(name)), click),
    type: (label, text) => first(page.getByLabel(label, { exact: true })).fill(text),
    see: (text) => first(page.getByText(text)).waitFor(),
    gone: (text) => first(page.getByText(text)).waitFor({ state: 'detached' }),
    async pullDown() {
      await page.mouse.move(8, 250);
      await page.mouse.down();
      await page.mouse.move(8, 450);
      await page.mouse.up();
    },
  };
}

async function holdRequests(page, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(
    (url) => url.pathname.includes(path),
    (route) => released.then(() => route.fallback()),
  );
  return release;
}

// A phone with no signal still has the app itself, so those files are fetched on its behalf.
async function setOffline(context, offline) {
  await context.unroute(APP_FILES);
  if (offline) {
    await context.route(APP_FILES, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(offline);
}

/** The app in a browser context of its own, as one member's phone. */
export async function openPhone({ browser, server, url }, options = {}) {
  const { timeZone = 'Europe/London', locale = 'en-GB', path = '/', pixelRatio = 1 } = options;
  let look = { ...LOOKS.light, ...options };
  const context = await browser.newContext({
    viewport: { width: look.width, height: look.height },
    colorScheme: look.dark ? 'dark' : 'light',
    deviceScaleFactor: pixelRatio,
    timezoneId: timeZone,
    locale,
    reducedMotion: options.motion ? 'no-preference' : 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  context.setDefaultTimeout(PATIENCE);
  const page = await context.newPage();
  const errors = collectErrors(page);
  const control = (name, ...values) =>
    page.evaluate((call) => window.phone[call.name](...call.values), { name, values });

  async function launch(at) {
    await page.goto(`${url}${at}?fontScale=${look.fontScale}`);
    if (await page.evaluate(() => !window.phone?.sync))
      throw new Error(`The app did not start.\n${errors.join('\n')}`);
    await page
      .locator('#root [role]')
      .first()
      .waitFor({ state: 'attached' })
      .catch(() => {
        throw new Error(`The app drew nothing.\n${errors.join('\n')}`);
      });
  }
  await launch(path);

  return {
    page,
    control,
    ...handsOn(page),
    hold: (heldPath) => holdRequests(page, heldPath),
    setOffline: (offline) => setOffline(context, offline),
    relaunch: () => launch('/'),
    close: () => context.close(),
    look: () => look,
    takeErrors: () => errors.splice(0),
    faults: async () => [
      ...(await axeFaults(page)),
      ...(await layoutFaults(page)),
      ...errors.splice(0),
    ],

    async setLook(changes) {
      look = { ...look, ...changes };
      await Promise.all([
        page.setViewportSize({ width: look.width, height: look.height }),
        page.emulateMedia({ colorScheme: look.dark ? 'dark' : 'light' }),
        control('setFontScale', look.fontScale),
      ]);
      await settle(page);
    },

    async signIn({ lodgeId, lodgeNumber }, member) {
      const { username, password } = member;
      await control('startSignIn', lodgeNumber, { username, password });
      await control('finishSignIn', await server.codeFor(member));
      await control('sync', lodgeId);
    },
  };
}
