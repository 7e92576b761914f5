import { randomBytes } from 'node:crypto';
import { LICENCE_TYPE } from '#protocol/signing';
import { toWireTime } from '#protocol/time';
import { newId } from '#server/random';
import { readFields, readName } from '#server/typed/fields';
import { importDeviceKey } from '../signatures/device-keys.js';

const VAULT_KEY_BYTES = 32;

const purposeOf = (licenceId) => `vault-key ${licenceId}`;

export function licenceIssuing(app) {
  const { database } = app;
  const selectId = database
    .prepare(
      'SELECT id FROM licences WHERE member_id = ? AND device_public_key = ? AND revoked_at IS NULL',
    )
    .pluck();
  const selectKeys = database.prepare(`
    SELECT token, issued_at AS issuedAt, device_public_key AS devicePublicKey,
      unwrap_public_key AS unwrapPublicKey, sealed_vault_key AS sealedVaultKey
    FROM licences WHERE id = ?`);
  const insert = database.prepare(`
    INSERT INTO licences (id, lodge_id, member_id, issued_at, last_seen_at, platform, device_name,
      device_public_key, unwrap_public_key, sealed_vault_key, token)
    VALUES (@licenceId, @lodgeId, @memberId, @now, @now, @platform, @deviceName,
      @devicePublicKey, @unwrapPublicKey, @sealedVaultKey, @token)`);
  const refresh = database.prepare(`
    UPDATE licences
    SET last_seen_at = @now, device_name = @deviceName, unwrap_public_key = @unwrapPublicKey
    WHERE id = @licenceId`);

  const findId = (memberId, devicePublicKey) => selectId.get(memberId, devicePublicKey);

  return {
    findId,
    findKeys: (licenceId) => selectKeys.get(licenceId),

    /** In base64url, as the phone gave it. */
    unwrapKeyOf: (licenceId) => selectKeys.get(licenceId).unwrapPublicKey,

    /** Signs a licence ahead of the write that may grant it, since signing is asynchronous. */
    async draft(input) {
      const device = { ...input, ...readFields(input, { deviceName: readName }) };
      importDeviceKey(device.unwrapPublicKey, 'unwrapPublicKey');
      const { lodgeId, memberId, devicePublicKey } = device;
      const licenceId = newId();
      const now = Date.now();
      const terms = { licenceId, lodgeId, memberId, devicePublicKey, issuedAt: toWireTime(now) };
      const token = await app.lodges.sign(lodgeId, LICENCE_TYPE, terms);
      return { ...device, licenceId, now, token };
    },

    /** The same member with the same key keeps his licence, and with it all that his phone holds. */
    grant(draft) {
      const heldId = findId(draft.memberId, draft.devicePublicKey);
      if (heldId) {
        refresh.run({ ...draft, licenceId: heldId });
        return heldId;
      }
      const vaultKey = randomBytes(VAULT_KEY_BYTES);
      const sealedVaultKey = app.masterKey.seal(vaultKey, purposeOf(draft.licenceId));
      insert.run({ ...draft, sealedVaultKey });
      return draft.licenceId;
    },

    secretsOf(licenceId) {
      const { token, sealedVaultKey } = selectKeys.get(licenceId);
      const vaultKey = app.masterKey.open(sealedVaultKey, purposeOf(licenceId));
      return { licenceToken: token, vaultKey: vaultKey.toString('base64url') };
    },
  };
}
