import { CODE_LIFETIME } from '#protocol/sign-in';
import { MINUTE } from '#protocol/time';

const TERMS = `It works once, for ${CODE_LIFETIME / MINUTE} minutes. Give it to nobody.`;
const NOT_YOU = 'If you did not ask for this, you need do nothing.';

// No lodge is named in a text or a subject line, which may show on a locked screen.
export const signInText = (code) => `${code} is your Cabletow sign-in code. ${TERMS}`;

export const signInMail = (code, lodge) => ({
  subject: 'Your Cabletow sign-in code',
  text:
    `Your code is ${code}\n\nUse it to sign in to ${lodge.name}. ${TERMS}\n\n` +
    'If you are not signing in, somebody else has your password: please change it.\n',
});

export const resetMail = (code, lodge) => ({
  subject: 'Your Cabletow password reset code',
  text: `Your code is ${code}\n\nUse it to reset your password for ${lodge.name}. ${TERMS}\n\n${NOT_YOU}\n`,
});

export const noResetMail = (lodge) => ({
  subject: 'Resetting your Cabletow password',
  text:
    `Your password for ${lodge.name} cannot be reset by e-mail, because you have not yet set up ` +
    `sign-in codes. Please ask your Secretary for a new temporary password.\n\n${NOT_YOU}\n`,
});
