import fastifyPlugin from 'fastify-plugin';
import { answerStep } from './answers.js';
import { beginFactorChange, beginReset, beginWithPassword } from './beginning.js';
import { chooseFactor, choosePassword } from './choices.js';
import { claimLicence } from './licensing.js';
import { sendCode } from './sent-codes.js';
import { awaitsSentCode, describeStep } from './steps.js';

/** The step machine that phones, the admin API and the Secretary's pages all sign in through. */
async function signIn(app) {
  /** Sends the code of a step that has just been reached, and describes that step. */
  async function present(pendingChallenge) {
    const challenge = await pendingChallenge;
    const needsCode = awaitsSentCode(challenge) && !challenge.sent;
    return needsCode ? sendCode(app, challenge.id) : describeStep(app, challenge);
  }

  app.decorate('signIn', {
    login: ({ lodgeId, username, password }, device) =>
      present(beginWithPassword(app, { lodgeId, username, password, device })),

    async adminLogin({ lodgeNumber, username, password }) {
      const { lodgeId } = app.lodges.byNumber(lodgeNumber);
      return present(beginWithPassword(app, { lodgeId, username, password, toAdmin: true }));
    },

    forgot: ({ lodgeId, username }, device) =>
      present(beginReset(app, { lodgeId, username, device })),
    changeFactor: (caller, proof) => present(beginFactorChange(app, caller, proof)),

    current: (challengeId) => describeStep(app, app.challenges.load(challengeId)),
    answerResetCode: (answer) => present(answerStep(app, 'reset-code', answer)),
    choosePassword: (choice) => present(choosePassword(app, choice)),
    chooseFactor: (choice) => present(chooseFactor(app, choice)),
    answerFactor: (answer) => present(answerStep(app, 'mfa', answer)),
    resend: ({ challengeId }) => sendCode(app, challengeId),
    claimLicence: (claim) => claimLicence(app, claim),
  });
}

export default fastifyPlugin(signIn, { name: 'sign-in' });
