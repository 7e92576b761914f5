import { deviceName, modelName } from 'expo-device';
import { Platform } from 'react-native';
import { DEVICE_NAME_MAX_LENGTH } from '#protocol/sign-in';

// iOS tells apps that every phone is called "iPhone", so its model says more.
const name = (Platform.OS === 'android' && deviceName) || modelName || 'Phone';

/** How this phone is listed in My devices and to the Secretary. */
export const phoneIdentity = {
  platform: Platform.OS,
  deviceName: [...name].slice(0, DEVICE_NAME_MAX_LENGTH).join(''),
};
