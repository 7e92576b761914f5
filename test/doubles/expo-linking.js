import { hardware } from '#test/app/support/hardware';

// `missingSchemes` are those that no app on this phone opens.
const state = hardware.state('expo-linking', () => ({
  launchedWith: null,
  opened: [],
  missingSchemes: [],
}));

export const getInitialURL = async () => state.launchedWith;

export const addEventListener = (type, listener) => hardware.on(type, listener);

export async function openURL(url) {
  if (state.missingSchemes.includes(url.split(':')[0]))
    throw new Error(`Unable to open URL: ${url}`);
  state.opened.push(url);
  return true;
}

export async function openSettings() {
  state.opened.push('app-settings:');
}
