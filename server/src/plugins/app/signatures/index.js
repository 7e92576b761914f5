import fastifyPlugin from 'fastify-plugin';
import { decodeJwt } from 'jose';
import { LRUCache } from 'lru-cache';
import { LICENCE_HEADER } from '#protocol/headers';
import { isId } from '#protocol/ids';
import { Problem } from '#protocol/problem';
import { VERDICT_KINDS, VERDICT_TYPE } from '#protocol/signing';
import { importDeviceKey } from './device-keys.js';
import { freshness } from './freshness.js';
import { verifyMessage } from './message.js';

function termsOf(licenceToken) {
  try {
    return decodeJwt(licenceToken);
  } catch {
    return {};
  }
}

async function signatures(app) {
  const assertFresh = freshness(app);

  // Only what never changes about a licence. It is compared with the stored one, which is as good
  // as verifying the lodge's signature on it and much cheaper.
  const licences = new LRUCache({
    max: 5000,
    memoMethod(token) {
      const { licenceId: id, lodgeId } = termsOf(token);
      const stored = isId(id) ? app.licences.findKeys(id) : undefined;
      if (!stored || stored.token !== token) throw new Problem('unknown-licence');
      const key = importDeviceKey(stored.devicePublicKey);
      return { id, lodgeId, issuedAt: stored.issuedAt, key };
    },
  });

  app.decorate('signatures', {
    /** Proves which licensed device sent the request, and that it is new. */
    async identify(request) {
      if (!request.headers.signature) throw new Problem('bad-signature');
      const licence = licences.memo(request.headers[LICENCE_HEADER] ?? '');
      const signature = await verifyMessage(request, licence.key);
      await assertFresh(licence, signature);
      return { lodgeId: licence.lodgeId, licenceId: licence.id, nonce: signature.nonce };
    },

    /** Proves that the sender holds the key for which he asks a licence. */
    async assertHolds(request, devicePublicKey) {
      const signature = await verifyMessage(request, importDeviceKey(devicePublicKey));
      await assertFresh({ id: devicePublicKey }, signature);
    },

    /** Signs a refusal that the phone must act on, for this licence and this request alone. */
    async addVerdict(problem, { lodgeId, licenceId, nonce }) {
      const { kind, facts } = problem;
      if (!VERDICT_KINDS.includes(kind)) return;
      const verdict = { kind, reason: facts.reason ?? null, licenceId, nonce };
      facts.verdict = await app.lodges.sign(lodgeId, VERDICT_TYPE, verdict);
    },
  });
}

export default fastifyPlugin(signatures, { name: 'signatures' });
