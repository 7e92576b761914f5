import { authenticatorCode } from '#dev/admin-client';
import { newAuthenticatorKey } from '#server/plugins/app/factors/authenticator';
import { ownPasswords } from '#server/plugins/app/passwords/hashing';

const USUAL_PASSWORD = 'level and plumb rule';

const hashes = new Map();
let serial = 0;

function hashOnce(password) {
  if (!hashes.has(password)) hashes.set(password, ownPasswords.hash(password));
  return hashes.get(password);
}

export async function addLodge(app, { crest, secretary = {}, ...details } = {}) {
  serial += 1;
  const lodge = await app.lodges.add(
    {
      number: `TEST${serial}`,
      name: `Harmony Lodge No. ${serial}`,
      timeZone: 'Europe/London',
      secretaryName: secretary.name,
      secretaryEmail: secretary.email,
      secretaryPhone: secretary.phone,
      ...details,
    },
    crest,
  );
  return { ...lodge, actor: { lodgeId: lodge.lodgeId, memberId: null, name: 'A test' } };
}

/** A member as he is after his first sign-in or, with `factor: null`, before it. */
export async function addMember(app, lodge, options = {}) {
  serial += 1;
  const { factor = 'authenticator', password = USUAL_PASSWORD, ...details } = options;
  const { member, temporaryPassword } = await app.members.add(lodge.actor, {
    displayName: 'Arthur Penrose',
    degree: 3,
    email: factor === 'email' ? `member${serial}@lodge.example` : null,
    mobile: factor === 'sms' ? `+447700${900000 + serial}` : null,
    ...details,
  });
  if (!factor) return { ...member, factor, password: temporaryPassword };

  const hash = await hashOnce(password);
  const authenticatorKey = factor === 'authenticator' ? newAuthenticatorKey() : undefined;
  const recoveryCodes = await app.write(() => {
    app.passwords.store(member.id, hash, 'password-reset');
    app.passwords.dropTemporary(member.id);
    app.factors.enrol(member.id, { method: factor, key: authenticatorKey });
    return app.factors.recoveryCodes.renew(member.id);
  });
  return { ...app.members.byId(member.id), factor, password, authenticatorKey, recoveryCodes };
}

function latestChallengeOf({ database, masterKey }, memberId) {
  const row = database
    .prepare('SELECT * FROM challenges WHERE member_id = ? ORDER BY rowid DESC')
    .get(memberId);
  return row && JSON.parse(masterKey.open(row.sealed_state, `challenge ${row.id_digest}`));
}

// Forgets the last step used, so that a test need not wait 30 seconds between two sign-ins.
function freshAuthenticatorKeyOf({ database, masterKey }, memberId) {
  const sealed = database
    .prepare('UPDATE second_factors SET last_step_at = 0 WHERE member_id = ? RETURNING sealed_key')
    .pluck()
    .get(memberId);
  return sealed && masterKey.open(sealed, `authenticator ${memberId}`).toString();
}

/** The code that the member's latest sign-in is waiting for. `sent` is every message so far. */
export async function codeFor(app, { id }, sent) {
  const challenge = latestChallengeOf(app, id);
  const key = !challenge?.sent && (challenge?.factor?.key ?? freshAuthenticatorKeyOf(app, id));
  if (key) return authenticatorCode(key);

  await app.mail.settled();
  const { email, mobile, username } = app.members.byId(id);
  const message = sent.findLast(({ to, code }) => code && [email, mobile].includes(to));
  if (!message) throw new Error(`No code has been sent to ${username}.`);
  return message.code;
}
