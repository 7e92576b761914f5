import { httpbis } from 'http-message-signatures';
import { LICENCE_HEADER } from '#protocol/headers';
import {
  contentDigest,
  coveredFields,
  DIGEST_HEADER,
  SIGNATURE_ALGORITHM,
  SIGNATURE_PARAMS,
} from '#protocol/signing';
import { sha256Base64 } from '../../Device/crypto';
import { signWith } from '../../Device/keys';

/** The axios interceptor that signs a request to RFC 9421 with this phone's key for the lodge. */
export async function signRequest(request) {
  const { privateKey, licenceToken, sessionToken, nonce, signedAt } = request.signing;
  const headers = {
    [DIGEST_HEADER]: contentDigest(await sha256Base64(request.data ?? '')),
    ...(licenceToken && { [LICENCE_HEADER]: licenceToken }),
    ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
  };
  const signed = await httpbis.signMessage(
    {
      key: { alg: SIGNATURE_ALGORITHM, sign: (base) => signWith(privateKey, base) },
      fields: coveredFields(headers),
      params: SIGNATURE_PARAMS,
      paramValues: { created: new Date(signedAt), nonce },
    },
    { method: request.method.toUpperCase(), url: request.url, headers },
  );
  request.headers.set(signed.headers);
  return request;
}
