import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { createSigner, httpbis } from 'http-message-signatures';
import { bodyOf, messageOf, send } from '#dev/http-client';
import { LICENCE_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';
import {
  contentDigest,
  coveredFields,
  DIGEST_HEADER,
  SIGNATURE_ALGORITHM,
  SIGNATURE_PARAMS,
} from '#protocol/signing';

const POINT_BYTES = 65;

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const pointOf = ({ publicKey }) =>
  publicKey.export({ format: 'der', type: 'spki' }).subarray(-POINT_BYTES).toString('base64url');

/** The kind of problem that a reply holds, or undefined. */
export const kindOf = ({ body }) => Problem.fromJSON(body)?.kind;

/** A phone as the server sees it: two keys, and once signed in a licence and a session. */
export function newSigningPhone(url, details = {}) {
  const { platform = 'ios', deviceName = 'Test phone' } = details;
  const [deviceKeys, unwrapKeys] = details.keys ?? [newKeys(), newKeys()];
  const device = {
    platform,
    deviceName,
    devicePublicKey: pointOf(deviceKeys),
    unwrapPublicKey: pointOf(unwrapKeys),
  };

  const phone = {
    ...device,
    deviceKeys,
    unwrapKeys,

    /**
     * Options: extra `headers`; the signature's `created`, `nonce` and `fields`; and another
     * `licenceToken`, `sessionToken` or `deviceKeys` than its own (null leaves a token out).
     */
    async sign(method, path, body, options = {}) {
      const { licenceToken, sessionToken, deviceKeys: keys } = { ...phone, ...options };
      const { created = Date.now(), nonce = randomUUID() } = options;
      const message = messageOf(method, path, body, options.headers);
      const headers = {
        ...message.headers,
        [DIGEST_HEADER]: contentDigest(hash('sha256', message.body ?? '', 'base64')),
        ...(licenceToken && { [LICENCE_HEADER]: licenceToken }),
        ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
      };
      const signed = await httpbis.signMessage(
        {
          key: createSigner(keys.privateKey, SIGNATURE_ALGORITHM),
          fields: options.fields ?? coveredFields(headers),
          params: SIGNATURE_PARAMS,
          paramValues: { created: new Date(created), nonce },
        },
        { method, url: url + path, headers },
      );
      return { ...message, headers: signed.headers };
    },

    send: (message) => send(url, message),

    /** Like the app, it signs once more if it is told that its clock is wrong. */
    async request(...call) {
      const attempt = async () => phone.send(await phone.sign(...call));
      const reply = await attempt();
      return kindOf(reply) === 'clock-skew' ? attempt() : reply;
    },

    askForLicence: (challengeId) => phone.request('POST', '/licence', { challengeId, ...device }),

    /** Gains `licenceId`, `licenceToken`, `sessionToken`, `vaultKey` and `member`. */
    takeLicence: async (challengeId) =>
      Object.assign(phone, bodyOf(await phone.askForLicence(challengeId))),
  };
  return phone;
}
