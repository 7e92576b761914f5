import { hardware } from '#test/app/support/hardware';

// Both belong to the app's window, so each launch starts without them.
const state = Object.assign(
  hardware.state('expo-screen-capture', () => ({})),
  { blockedBy: new Set(), switcherBlur: null },
);

export const preventScreenCaptureAsync = async (key = 'default') => void state.blockedBy.add(key);

export const allowScreenCaptureAsync = async (key = 'default') => void state.blockedBy.delete(key);

async function setSwitcherBlur(intensity) {
  if (hardware.platform !== 'ios') throw new Error('App switcher protection is for iOS only.');
  state.switcherBlur = intensity;
}

export const enableAppSwitcherProtectionAsync = (intensity = 0.5) => setSwitcherBlur(intensity);

export const disableAppSwitcherProtectionAsync = () => setSwitcherBlur(null);
