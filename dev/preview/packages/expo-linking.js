import { addControls } from '../Phone/controls';

const listeners = new Set();
const handedOn = [];
let hasOtherApps = true;

addControls({
  followLink: (url) => listeners.forEach((listener) => listener({ url })),
  openedLinks: () => handedOn,
  refuseLinks: () => (hasOtherApps = false),
});

// The preview's /activate/NUMBER stands for cabletow://activate/NUMBER, for this launch only.
const launchedWith = location.pathname === '/' ? null : `cabletow:/${location.pathname}`;
history.replaceState(null, '', `/${location.search}`);

export const getInitialURL = async () => launchedWith;

export function addEventListener(_type, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function openURL(url) {
  if (!hasOtherApps) throw new Error(`Unable to open URL: ${url}`);
  handedOn.push(url);
  // A browser that a test drives must stay on this machine.
  if (!navigator.webdriver) open(url, '_blank', 'noopener');
  return true;
}

export async function openSettings() {
  handedOn.push('app-settings:');
}
