import { PhoneProblem } from '../../Helpers/failures';

/** By lodge, while it is unlocked: `{ vaultKey, sessionToken }`. They exist in clear nowhere else. */
export const openVaults = new Map();

export function vaultOf(lodgeId) {
  if (!openVaults.has(lodgeId)) throw new PhoneProblem('lodge-closed');
  return openVaults.get(lodgeId);
}
