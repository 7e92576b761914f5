import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const BLOCK_KEY = 'app-switcher';
const FULL_BLUR = 1;

/**
 * The phone pictures the app for its switcher before JavaScript can draw, so this is native.
 * Android's only way also blocks screenshots. Returns a function that undoes it.
 */
export function hideFromAppSwitcher() {
  if (Platform.OS === 'ios') {
    ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
    return () => ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  ScreenCapture.preventScreenCaptureAsync(BLOCK_KEY);
  return () => ScreenCapture.allowScreenCaptureAsync(BLOCK_KEY);
}
