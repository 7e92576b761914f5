import { addControls } from '../Phone/controls';

const listeners = new Set();
let hasApps = true;

addControls({
  followLink: (url) => listeners.forEach((listener) => listener(url)),
  setAppsInstalled(installed) {
    hasApps = installed;
  },
});

// A tab of its own, because leaving this one would end the app.
export async function openLink(url) {
  if (hasApps) window.open(url, '_blank', 'noopener');
  return hasApps;
}

export const openPhoneSettings = async () => window.alert('A phone opens its Settings here.');

export const launchLink = async () => `cabletow:/${window.location.pathname}`;

export function onLink(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
