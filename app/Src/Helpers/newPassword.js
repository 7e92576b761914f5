import { normalisePassword, passwordFault, passwordRules } from '#protocol/passwords';

const bothMatch = (password, confirm) =>
  confirm !== '' && normalisePassword(password) === normalisePassword(confirm);

/** The live list under a new password. It names the current one only where he types that too. */
export function newPasswordChecks({ password, confirm, current }) {
  const rules = passwordRules(password, current)
    .filter(({ name }) => name !== 'different' || current !== undefined)
    .map(({ label, met }) => ({ text: label, met }));
  return [...rules, { text: 'Both entries match', met: bothMatch(password, confirm) }];
}

/** The same rules as errors for a form with these fields. */
export function validateNewPassword({ password, confirm, current }) {
  const fault = passwordFault(password, current);
  return {
    ...(current === '' && { current: 'Enter your current password.' }),
    ...(fault && { password: fault }),
    ...(!bothMatch(password, confirm) && { confirm: 'Type the same new password again.' }),
  };
}
