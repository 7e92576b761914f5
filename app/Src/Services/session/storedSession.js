import { toBytes, toText } from '../../Helpers/bytes';
import { storedSessions } from '../keychain';
import { wrapUnderPassword } from '../vault/passwordWraps';
import { sealAsText, unsealText } from '../vault/sealing';

const TOKEN_LABEL = 'session token';

export const storeSession = async (lodgeId, { vaultKey, sessionToken, password }) =>
  storedSessions.write(lodgeId, {
    sealedToken: await sealAsText(vaultKey, TOKEN_LABEL, toBytes(sessionToken)),
    byPassword: await wrapUnderPassword(vaultKey, password),
    byUnconfirmedPasswords: [],
    byBiometrics: null,
    passwordTries: 0,
  });

export const sessionTokenOf = async (session, vaultKey) =>
  toText(await unsealText(vaultKey, TOKEN_LABEL, session.sealedToken));
