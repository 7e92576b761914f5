import { compactVerify } from 'jose/jws/compact/verify';
import { LODGE_KEY_ALGORITHM, VERDICT_TYPE } from '#protocol/signing';
import { toText } from '../../Helpers/bytes';

/** The claims of a JWS, if the pinned key signed it as this type with these values. Else null. */
export async function signedByLodge({ signingKey }, jws, type, expected) {
  const options = { algorithms: [LODGE_KEY_ALGORITHM] };
  const verified = await compactVerify(jws, signingKey, options).catch(() => null);
  if (verified?.protectedHeader.typ !== type) return null;
  const claims = JSON.parse(toText(verified.payload));
  return Object.entries(expected).every(([name, value]) => claims[name] === value) ? claims : null;
}

/** A refusal's verdict, if the lodge signed it for this licence and the very request it answers. */
export const verdictIn = ({ kind, nonce, facts }, lodge, licenceId) =>
  signedByLodge(lodge, facts.verdict, VERDICT_TYPE, { kind, nonce, licenceId });
