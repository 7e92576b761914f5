import { INSTALL_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';
import { SECOND } from '#protocol/time';
import { newId } from '#server/random';
import { lodgeEntry } from './schemas.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const refusal = (message) => Problem.invalid([{ field: 'url', message }]);

// Phones will pin the key in this entry, so it may cross a network only under HTTPS.
function secureOrigin(typed) {
  const address = typed.trim();
  const url = URL.parse(address.includes('://') ? address : `https://${address}`);
  if (url?.protocol === 'https:' || LOOPBACK_HOSTS.includes(url?.hostname)) return url.origin;
  throw refusal(`${address} is not an HTTPS address.`);
}

async function askFor(number, origin) {
  try {
    const response = await fetch(`${origin}/lodges/lookup?${new URLSearchParams({ number })}`, {
      headers: { [INSTALL_HEADER]: newId() },
      redirect: 'error',
      signal: AbortSignal.timeout(20 * SECOND),
    });
    return await response.json();
  } catch (error) {
    throw refusal(`No Cabletow server answers at ${origin}: ${(error.cause ?? error).message}`);
  }
}

/** Asks another server for its lodge's entry, as a phone would. */
export async function fetchEntry(app, number, url) {
  const origin = secureOrigin(url);
  const answer = await askFor(number, origin);
  if (answer?.lodgeNumber !== number) {
    const cause = Problem.fromJSON(answer)?.message ?? 'something other than this lodge';
    throw refusal(`${origin} answered: ${cause}`);
  }
  const entry = app.checkInput(lodgeEntry, answer);
  if (entry.apiBase === origin) return entry;
  throw refusal(`${origin} gives its own address as ${entry.apiBase}. Check its CABLETOW_URL.`);
}
