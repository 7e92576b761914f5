import { hardware } from '#test/app/support/hardware';
import { sensor } from './expo-local-authentication';

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock, this device only';
export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 'when unlocked, this device only';
export const WHEN_PASSCODE_SET_THIS_DEVICE_ONLY = 'when passcode set, this device only';

// The library sets no limit, but its docs warn that some iOS releases refuse more than this.
const SAFE_BYTES = 2048;

const items = hardware.state('expo-secure-store', () => new Map());
const isIos = hardware.platform === 'ios';

function nameOf(key, { keychainService = 'app' }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return `${keychainService}/${key}`;
}

function authenticate() {
  if (!sensor.prompt()) throw new Error('User canceled the operation.');
}

export const canUseBiometricAuthentication = () => sensor.kind !== null;

export async function getItemAsync(key, options = {}) {
  const item = items.get(nameOf(key, options));
  if (!item) return null;
  const needsUnlockedPhone = item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (isIos && hardware.screenLocked && needsUnlockedPhone) {
    throw new Error('User interaction is not allowed.');
  }
  if (item.requireAuthentication) {
    if (!sensor.kind || item.enrolledSet !== sensor.enrolledSet) return null;
    authenticate();
  }
  return item.value;
}

export async function setItemAsync(key, value, options = {}) {
  const name = nameOf(key, options);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  if (Buffer.byteLength(value) > SAFE_BYTES) throw new Error('The value is too large.');
  if (options.requireAuthentication) {
    if (!sensor.kind) throw new Error('No biometrics are currently enrolled.');
    // iOS asks only before it replaces a guarded item.
    if (!isIos || items.has(name)) authenticate();
  }
  hardware.write();
  items.set(name, { ...options, value, enrolledSet: sensor.enrolledSet });
}

export async function deleteItemAsync(key, options = {}) {
  const name = nameOf(key, options);
  if (items.has(name)) hardware.write();
  items.delete(name);
}
