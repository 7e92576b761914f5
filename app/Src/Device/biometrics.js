import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { fromBase64Url, toBase64Url } from '../Helpers/bytes';
import { PhoneProblem } from '../Helpers/failures';

const ITEM = 'biometric-key.v1';
const PROMPT = 'Unlock Cabletow';
const GUARDED = {
  // A service of its own, because Android drops a whole service's key when biometrics change.
  keychainService: 'biometrics',
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  requireAuthentication: true,
  authenticationPrompt: PROMPT,
};

function refuse(cause) {
  throw new PhoneProblem('biometrics-refused', { cause });
}

/** 'face' or 'fingerprint', or null where none is enrolled that is strong enough to guard a key. */
export async function biometricKind() {
  if (!SecureStore.canUseBiometricAuthentication()) return null;
  const sensors = await LocalAuthentication.supportedAuthenticationTypesAsync();
  const { FINGERPRINT } = LocalAuthentication.AuthenticationType;
  return sensors.includes(FINGERPRINT) ? 'fingerprint' : 'face';
}

/** Prompts. Null means that the set of fingerprints or faces has changed since the key was made. */
export async function readBiometricKey() {
  const text = await SecureStore.getItemAsync(ITEM, GUARDED).catch(refuse);
  return text === null ? null : fromBase64Url(text);
}

export const deleteBiometricKey = () => SecureStore.deleteItemAsync(ITEM, GUARDED);

export async function writeBiometricKey(key) {
  await deleteBiometricKey();
  // Android prompts as it stores a guarded item, and iOS only as it reads one.
  if (Platform.OS === 'ios') {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage: PROMPT,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    if (!success) refuse();
  }
  await SecureStore.setItemAsync(ITEM, toBase64Url(key), GUARDED).catch(refuse);
}
