import { isListed } from './common-passwords.cjs';

export const PASSWORD_MIN_LENGTH = 12;
export const PASSWORD_MAX_LENGTH = 256;

/** Keyboards spell accents in different ways. Spaces count, so a password is never trimmed. */
export const normalisePassword = (typed) => typed.normalize('NFKC');

const isCommon = (password) => new Set(password).size <= 2 || isListed(password.toLowerCase());

function lengthRule(password) {
  const { length } = [...password];
  const label =
    length > PASSWORD_MAX_LENGTH
      ? `${PASSWORD_MAX_LENGTH} characters or fewer`
      : `${PASSWORD_MIN_LENGTH} characters or more`;
  return {
    name: 'length',
    label,
    message: `Use ${label}.`,
    met: length >= PASSWORD_MIN_LENGTH && length <= PASSWORD_MAX_LENGTH,
  };
}

/** Each rule for a new password: `label` is for a live list, `message` for when it is not met. */
export function passwordRules(typed, currentPassword = '') {
  const password = normalisePassword(typed);
  return [
    lengthRule(password),
    {
      name: 'different',
      label: 'Different from your current one',
      message: 'Choose a password different from your current one.',
      met: password !== '' && password !== normalisePassword(currentPassword),
    },
    {
      name: 'uncommon',
      label: 'Not a common password',
      message: 'That password is too common. Choose another.',
      met: !isCommon(password),
    },
  ];
}

/** The message of the first rule that a new password breaks, or null. */
export const passwordFault = (typed, currentPassword) =>
  passwordRules(typed, currentPassword).find(({ met }) => !met)?.message ?? null;
