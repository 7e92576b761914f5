import * as SecureStore from 'expo-secure-store';
import { PhoneProblem } from '../Helpers/failures';

const ITEM_VERSION = 1;

function explainFailure(cause) {
  throw new PhoneProblem('storage-fault', { cause });
}

export async function readSecret(name) {
  const text = await SecureStore.getItemAsync(name).catch(explainFailure);
  return text === null ? null : JSON.parse(text).value;
}

/** Only an item that background work needs can be read while the phone itself is locked. */
export function writeSecret(name, value, { neededInBackground }) {
  const keychainAccessible = neededInBackground
    ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    : SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  const text = JSON.stringify({ version: ITEM_VERSION, value });
  return SecureStore.setItemAsync(name, text, { keychainAccessible }).catch(explainFailure);
}

export const deleteSecret = (name) => SecureStore.deleteItemAsync(name).catch(explainFailure);
