import { Mutex } from 'async-mutex';
import { importUnwrapKeys } from '../Device/keys';
import { deleteSecret, readSecret, writeSecret } from '../Device/secureStore';
import { PhoneProblem } from '../Helpers/failures';

const mutex = new Mutex();
const BACKGROUND = { neededInBackground: true };
const FOREGROUND = { neededInBackground: false };

/** One kind of secure-store item. The store cannot be listed, so each kind lists its own ids. */
function shelf(kind, access) {
  const nameOf = (id) => `${kind}.${id}`;
  const ids = async () => (await readSecret(kind)) ?? [];
  const saveIds = (list) =>
    list.length > 0 ? writeSecret(kind, list, BACKGROUND) : deleteSecret(kind);

  return {
    ids,
    read: (id) => readSecret(nameOf(id)),

    write: (id, value) =>
      mutex.runExclusive(async () => {
        const known = await ids();
        if (!known.includes(id)) await saveIds([...known, id]);
        await writeSecret(nameOf(id), value, access);
      }),

    /** Merges in what `change` returns. An item that was deleted meanwhile stays deleted. */
    update: (id, change) =>
      mutex.runExclusive(async () => {
        const old = await readSecret(nameOf(id));
        const next = old && { ...old, ...change(old) };
        if (next) await writeSecret(nameOf(id), next, access);
        return next;
      }),

    delete: (id) =>
      mutex.runExclusive(async () => {
        await deleteSecret(nameOf(id));
        await saveIds((await ids()).filter((other) => other !== id));
      }),
  };
}

/** By lodge: `{ publicKey, privateKey, memberId, licenceId, licenceToken }`. */
export const signingKeys = shelf('signing', BACKGROUND);

/** By lodge: `{ publicKey, privateKey }`. */
export const unwrapKeys = shelf('unwrap', FOREGROUND);

/** By lodge: the sealed session token, and each wrapped copy of the vault key. */
export const storedSessions = shelf('session', FOREGROUND);

/** By licence: `{ lodgeId, signing, unwrap }` of a member who gave way to another. */
export const keysSetAside = shelf('set-aside', BACKGROUND);

/** By licence: what it takes to tell a lodge that this phone has wiped it. */
export const farewells = shelf('farewell', BACKGROUND);

export async function unwrapKeysOf(lodgeId) {
  const keys = await unwrapKeys.read(lodgeId);
  if (!keys) throw new PhoneProblem('lodge-closed');
  return importUnwrapKeys(keys);
}
