import { tidyCode } from '#protocol/sign-in';
import { digestOf } from '#server/digest';
import { newPrintedCode } from '#server/printed-codes';

const CODES_IN_A_SET = 8;

const purposeOf = (memberId) => `recovery-codes ${memberId}`;
const digestOfCode = (typed) => digestOf(tidyCode(typed));

export function recoveryCodeStore(app) {
  const select = app.database
    .prepare('SELECT sealed_digests FROM recovery_codes WHERE member_id = ?')
    .pluck();
  const replace = app.database.prepare('REPLACE INTO recovery_codes VALUES (?, ?)');

  function load(memberId) {
    const sealed = select.get(memberId);
    return sealed ? JSON.parse(app.masterKey.open(sealed, purposeOf(memberId))) : [];
  }

  function save(memberId, digests) {
    replace.run(memberId, app.masterKey.seal(JSON.stringify(digests), purposeOf(memberId)));
    app.sync.touch('member', memberId);
  }

  return {
    countLeft: (memberId) => load(memberId).length,
    discard: (memberId) => save(memberId, []),

    renew(memberId) {
      const codes = Array.from({ length: CODES_IN_A_SET }, newPrintedCode);
      save(memberId, codes.map(digestOfCode));
      return codes;
    },

    spend(memberId, typed) {
      const digests = new Set(load(memberId));
      if (!digests.delete(digestOfCode(typed))) return false;
      save(memberId, [...digests]);
      app.activity.record(memberId, 'recovery-code-used');
      return true;
    },
  };
}
