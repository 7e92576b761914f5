import { hash, verify } from 'node:crypto';
import { promisify } from 'node:util';
import { httpbis } from 'http-message-signatures';
import { Problem } from '#protocol/problem';
import {
  contentDigest,
  coveredFields,
  DIGEST_HEADER,
  SIGNATURE_ALGORITHM,
  SIGNATURE_PARAMS,
} from '#protocol/signing';

// With a callback the work is done on the thread pool.
const verifyOffThread = promisify(verify);

/** Checks a request against RFC 9421 and its body against the digest. Freshness is judged apart. */
export async function verifyMessage({ method, url, headers, rawBody = '' }, publicKey) {
  if (!headers.signature) throw new Problem('bad-signature');
  if (headers[DIGEST_HEADER] !== contentDigest(hash('sha256', rawBody, 'base64'))) {
    throw new Problem('bad-signature', { detail: 'The request’s body is not what was signed.' });
  }

  // The target exactly as the router read it, where the library would normalise it first.
  const [path] = url.split('?', 1);
  const target = { '@path': [path], '@query': [url.slice(path.length) || '?'] };
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  let params;

  const rules = {
    requiredFields: coveredFields(headers),
    requiredParams: SIGNATURE_PARAMS,
    tolerance: Infinity,
    componentParser: (name) => target[name],
    keyLookup(found) {
      // Only the first signature is weighed, so one request cannot cost many verifications.
      if (params) return null;
      params = found;
      return {
        algs: [SIGNATURE_ALGORITHM],
        verify: (base, signature) => verifyOffThread('sha256', base, key, signature),
      };
    },
  };
  const verified = await httpbis.verifyMessage(rules, { method, url, headers }).catch(() => false);
  const signedAt = Number(params?.created);
  if (verified !== true || typeof params.nonce !== 'string' || !Number.isSafeInteger(signedAt)) {
    throw new Problem('bad-signature');
  }
  return { nonce: params.nonce, signedAt };
}
