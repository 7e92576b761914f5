import * as ScreenCapture from 'expo-screen-capture';

const BLOCK_KEY = 'documents';

// Counted, because a notification can open one document on top of another.
let blocks = 0;

/** Returns a function that lifts the block. */
export function blockScreenshots() {
  blocks += 1;
  ScreenCapture.preventScreenCaptureAsync(BLOCK_KEY);
  return () => {
    blocks -= 1;
    if (blocks === 0) ScreenCapture.allowScreenCaptureAsync(BLOCK_KEY);
  };
}
