import { Mutex } from 'async-mutex';
import { ignoreFailure } from '../../Helpers/failures';
import { send } from '../client/send';
import { farewells } from '../keychain';

const CONFIRM_WIPE = { method: 'POST', path: '/licence/wiped' };
const GIVE_UP_LICENCE = { method: 'DELETE', path: '/licence' };

const mutex = new Mutex();

export const planFarewell = ({ lodgeId, apiBase }, keys, revoked = false) =>
  farewells.write(keys.licenceId, { lodge: { lodgeId, apiBase }, keys, revoked });

async function sendFarewell(licenceId) {
  const farewell = await farewells.read(licenceId);
  if (farewell) {
    const { lodge, keys, revoked } = farewell;
    await send(lodge, revoked ? CONFIRM_WIPE : GIVE_UP_LICENCE, keys).catch(async (error) => {
      if (error.kind === 'revoked') await send(lodge, CONFIRM_WIPE, keys);
      else if (error.kind !== 'unknown-licence') throw error;
    });
  }
  await farewells.delete(licenceId);
}

async function sendAll() {
  const licenceIds = await farewells.ids();
  await Promise.all(licenceIds.map((licenceId) => sendFarewell(licenceId).catch(ignoreFailure)));
}

/** Tells each wiped lodge so. The signing key, which opens nothing, is kept until it has heard. */
export const sendFarewells = () => mutex.runExclusive(sendAll).catch(ignoreFailure);
