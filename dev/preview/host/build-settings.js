export const PREVIEW_SETTINGS = {
  // Never called: the expo-constants twin puts the preview's own address in its place.
  CABLETOW_LOOKUP_URL: 'https://preview.invalid',
  CABLETOW_DEVICE_FOLDER: 'dev/preview/Device',
  CABLETOW_METRO_MODULE: 'dev/preview/host/metro-aliases.cjs',
  CABLETOW_PUSH_CHANNEL: 'dev/push/channel.js',
  // The page loads one script.
  EXPO_NO_BUNDLE_SPLITTING: '1',
};
