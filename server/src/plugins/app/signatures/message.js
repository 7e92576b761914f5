import { hash, verify } from 'node:crypto';
import { promisify } from 'node:util';
import { parseDictionary } from 'structured-headers';
import { Problem } from '#protocol/problem';
import { contentDigest, coveredFields, DIGEST_HEADER } from '#protocol/signing';
import { SECOND } from '#protocol/time';

// With a callback the work is done on the thread pool.
const verifyOffThread = promisify(verify);

const digestOfBody = (body) => contentDigest(hash('sha256', body, 'base64'));
const NO_BODY_DIGEST = digestOfBody('');

/** The request's one signature, and the text that it must be of (RFC 9421, section 2.5). */
function readSignature({ method, url, headers }) {
  const input = headers['signature-input'];
  const [[label, [, params]]] = parseDictionary(input);
  const [bytes] = parseDictionary(headers.signature).get(label);

  // The target exactly as the router read it. The protocol chooses the fields, never the sender.
  const [path] = url.split('?', 1);
  const target = { '@method': method, '@path': path, '@query': url.slice(path.length) || '?' };
  const lines = coveredFields(headers).map((name) => `"${name}": ${target[name] ?? headers[name]}`);
  const base = `${lines.join('\n')}\n"@signature-params": ${input.slice(label.length + 1)}`;
  return { base, bytes, nonce: params.get('nonce'), created: params.get('created') };
}

async function soundSignatureOf(request, publicKey) {
  const { base, bytes, nonce, created } = readSignature(request);
  if (typeof nonce !== 'string' || !Number.isInteger(created)) return null;
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  const isSound = await verifyOffThread('sha256', Buffer.from(base), key, new DataView(bytes));
  return isSound ? { nonce, signedAt: created * SECOND } : null;
}

/** Checks a request's signature, and its body against the digest. Freshness is judged apart. */
export async function verifyMessage(request, publicKey) {
  const { headers, rawBody } = request;
  if (!headers.signature) throw new Problem('bad-signature');
  if (headers[DIGEST_HEADER] !== (rawBody ? digestOfBody(rawBody) : NO_BODY_DIGEST)) {
    throw new Problem('bad-signature', { detail: 'The request’s body is not what was signed.' });
  }
  const signature = await soundSignatureOf(request, publicKey).catch(() => null);
  if (!signature) throw new Problem('bad-signature');
  return signature;
}
