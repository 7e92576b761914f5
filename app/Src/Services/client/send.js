import axios from 'axios';
import { TIME_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';
import { SECOND } from '#protocol/time';
import { newId } from '../../Device/crypto';
import { toText } from '../../Helpers/bytes';
import { Unreachable } from '../../Helpers/failures';
import { lodgeNow, setLodgeTime } from '../clock';
import { isOnline } from '../connection';
import { signRequest } from './signRequest';

const CERTIFICATE_WORDS = /certific|chain validation/i;
const GATEWAY_STATUSES = [502, 503, 504];

// When a connection drops, the phone's own networking may send a request again unasked. The lodge
// refuses that copy as a replay, though it has acted on the first.
const WORTH_SIGNING_AGAIN = ['clock-skew', 'bad-signature'];

const http = axios.create({
  timeout: 20 * SECOND,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
  withCredentials: false,
  // The body goes out as the very text that was signed, and the reply is parsed below.
  transformRequest: [],
  transformResponse: [],
});
http.interceptors.request.use(signRequest, null, { runWhen: ({ signing }) => Boolean(signing) });

function urlOf(apiBase, path, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  return apiBase + path + (given.length > 0 ? `?${new URLSearchParams(given)}` : '');
}

function whyUnanswered(error) {
  if (axios.isCancel(error)) return 'cancelled';
  if (!isOnline()) return 'offline';
  // React Native leaves the platform's own words for the fault where a text reply would have been.
  // On Android they are the only sign of a timeout.
  const words = error.config?.responseType === 'text' ? error.request?.responseText : '';
  if (error.code === 'ETIMEDOUT' || words === 'timeout') return 'timeout';
  return CERTIFICATE_WORDS.test(words) ? 'certificate' : 'no-answer';
}

// An axios error holds the whole request, password and token included, so none is passed on.
function explainSilence(error) {
  throw axios.isAxiosError(error) ? new Unreachable(whyUnanswered(error)) : error;
}

function parseJson(body) {
  try {
    return body ? JSON.parse(typeof body === 'string' ? body : toText(body)) : null;
  } catch {
    throw new Unreachable('intercepted');
  }
}

async function sendOnce({ lodgeId, apiBase }, request, credentials) {
  const { method = 'GET', path, query, body, responseType, signal } = request;
  const wantsBytes = responseType === 'arraybuffer';
  const nonce = newId();
  const { status, headers, data } = await http
    .request({
      method,
      url: urlOf(apiBase, path, query),
      data: body && JSON.stringify(body),
      headers: { 'content-type': body ? 'application/json' : false, ...request.headers },
      responseType: wantsBytes ? 'arraybuffer' : 'text',
      signal,
      signing: credentials && { ...credentials, nonce, signedAt: lodgeNow(lodgeId) },
    })
    .catch(explainSilence);

  const serverTime = Number(headers[TIME_HEADER]);
  if (!serverTime) {
    throw new Unreachable(GATEWAY_STATUSES.includes(status) ? 'no-answer' : 'intercepted');
  }
  if (lodgeId) setLodgeTime(lodgeId, serverTime);
  if (status < 300) {
    return { status, headers, data: wantsBytes ? new Uint8Array(data) : parseJson(data) };
  }
  const problem = Problem.fromJSON(parseJson(data));
  throw problem ? Object.assign(problem, { nonce }) : new Unreachable('intercepted');
}

/**
 * The one way out to the network. With `credentials` the request is signed. A refusal is thrown as
 * a Problem that also carries the `nonce` of the request that it answers.
 */
export const send = (lodge, request, credentials) =>
  sendOnce(lodge, request, credentials).catch((error) => {
    if (!WORTH_SIGNING_AGAIN.includes(error.kind)) throw error;
    return sendOnce(lodge, request, credentials);
  });
