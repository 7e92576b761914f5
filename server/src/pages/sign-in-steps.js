import { PASSWORD_MIN_LENGTH } from '#protocol/passwords';
import { Problem } from '#protocol/problem';
import { factorAnswer, factorChoice, passwordChoice } from '#server/plugins/app/sign-in/schemas';
import { qrCodeOf } from '#server/qr-code';

const METHOD_WORDS = {
  authenticator: () => 'From an authenticator app',
  sms: (sentTo) => `By text message to ${sentTo}`,
  email: (sentTo) => `By e-mail to ${sentTo}`,
};

const newPassword = { type: 'password', autocomplete: 'new-password' };

async function answerFactor(app, answer) {
  try {
    return await app.signIn.answerFactor(app.checkInput(factorAnswer, answer));
  } catch (error) {
    if (error.kind !== 'wrong-code') throw error;
    const message = `${error.message} Tries left: ${error.facts.attemptsLeft}.`;
    throw Problem.invalid([{ field: 'code' in answer ? 'code' : 'recoveryCode', message }]);
  }
}

/** The forms after the password. The first that `suits` a step of the sign-in is the usual one. */
export const SIGN_IN_FORMS = {
  password: {
    summary: 'Choose my own password',
    suits: ({ step }) => step === 'new-password',
    describe: () => ({
      title: 'Choose your password',
      intro: 'It takes the place of the temporary one, here and in the app.',
      fields: [
        {
          name: 'password',
          label: 'New password',
          hint: `At least ${PASSWORD_MIN_LENGTH} characters. A few unrelated words work well.`,
          ...newPassword,
        },
        { name: 'repeated', label: 'New password again', ...newPassword },
      ],
    }),
    answer(app, { repeated, ...choice }) {
      if (repeated !== choice.password) {
        throw Problem.invalid([{ field: 'repeated', message: 'The two passwords differ.' }]);
      }
      return app.signIn.choosePassword(app.checkInput(passwordChoice, choice));
    },
  },

  code: {
    summary: 'Give my code',
    suits: ({ step }) => step === 'mfa',
    describe: async ({ sentTo, enrolling, authenticator }) => ({
      title: authenticator ? 'Set up your authenticator' : 'Enter your code',
      intro: sentTo ? `It goes to ${sentTo}.` : 'Your authenticator app shows a 6-digit code.',
      authenticator: authenticator && {
        ...authenticator,
        qrCode: await qrCodeOf(authenticator.uri),
      },
      fields: [
        { name: 'code', label: 'Code', autocomplete: 'one-time-code', autofocus: !authenticator },
      ],
      otherWays: [
        sentTo && { label: 'Send a new code', href: '/admin/sign-in/resend' },
        !enrolling && { label: 'Use a recovery code', href: '/admin/sign-in/recovery' },
      ],
    }),
    answer: answerFactor,
  },

  method: {
    summary: 'Choose my second factor',
    suits: ({ step }) => step === 'enrol',
    describe: ({ methods }) => ({
      title: 'Set up sign-in codes',
      intro: 'Each sign-in needs a code as well as your password.',
      fields: [
        {
          name: 'method',
          label: 'How will you get your codes?',
          type: 'radio',
          options: methods.map(({ method, sentTo }) => [method, METHOD_WORDS[method](sentTo)]),
        },
      ],
      values: methods[0],
    }),
    answer: (app, choice) => app.signIn.chooseFactor(app.checkInput(factorChoice, choice)),
  },

  recovery: {
    summary: 'Give a recovery code',
    suits: ({ step, enrolling }) => step === 'mfa' && !enrolling,
    describe: () => ({
      title: 'Use a recovery code',
      intro: 'You were given these when you first signed in. Each works once.',
      fields: [{ name: 'recoveryCode', label: 'Recovery code' }],
    }),
    answer: answerFactor,
  },

  resend: {
    summary: 'Have my code sent again',
    suits: ({ step, sentTo }) => step === 'mfa' && Boolean(sentTo),
    describe: ({ sentTo }) => ({
      title: 'Send a new code',
      back: { href: '/admin/sign-in/code', label: 'Enter your code' },
      explanation: `It goes to ${sentTo}, and the last one stops working.`,
      button: 'Send it',
    }),
    answer: (app, challenge) => app.signIn.resend(challenge),
  },
};
