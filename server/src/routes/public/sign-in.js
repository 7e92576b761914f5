import { LICENCE_HEADER } from '#protocol/headers';
import { signedLicenceId } from '#server/access';
import { licenceClaim, licenceGrant } from '#server/plugins/app/licences/schemas';
import * as schemas from '#server/plugins/app/sign-in/schemas';

export default async function signInRoutes(app) {
  const { signIn } = app;

  // A licence that is unknown, as after a restore, must not stop its owner from signing in.
  async function recogniseDevice(request) {
    if (!request.headers[LICENCE_HEADER]) return;
    try {
      request.caller = app.sessions.admitDevice(await signedLicenceId(request));
    } catch (error) {
      if (error.kind !== 'unknown-licence') throw error;
    }
  }

  const limited = { onRequest: app.rateLimits.signIn };
  const opening = { ...limited, preValidation: recogniseDevice };

  const addStep = (url, take, { summary, body, ...hooks }) =>
    app.post(
      url,
      { ...hooks, schema: { summary, body, response: { 200: schemas.nextStep } } },
      (request) => take(request.body, request.caller),
    );

  addStep('/auth/login', signIn.login, {
    ...opening,
    summary: 'Begin signing in with a username or e-mail address and a password',
    body: schemas.login,
  });
  addStep('/admin/api/login', signIn.adminLogin, {
    ...limited,
    summary: 'Begin signing in as an admin; the last step gives the token',
    body: schemas.adminLogin,
  });
  addStep('/auth/forgot', signIn.forgot, {
    ...opening,
    summary: 'Begin resetting a forgotten password',
    body: schemas.forgottenPassword,
  });
  addStep('/auth/reset-code', signIn.answerResetCode, {
    summary: 'Give the e-mailed reset code',
    body: schemas.resetCodeAnswer,
  });
  addStep('/auth/new-password', signIn.choosePassword, {
    ...limited,
    summary: 'Choose a password in place of a temporary or forgotten one',
    body: schemas.passwordChoice,
  });
  addStep('/auth/enrol', signIn.chooseFactor, {
    summary: 'Choose a second factor',
    body: schemas.factorChoice,
  });
  addStep('/auth/mfa', signIn.answerFactor, {
    summary: 'Give the second factor’s code, or a recovery code',
    body: schemas.factorAnswer,
  });
  addStep('/auth/mfa/resend', signIn.resend, {
    summary: 'Send a new code for the current step',
    body: schemas.challengeOnly,
  });

  app.post(
    '/licence',
    {
      schema: {
        summary: 'Finish signing in with a request signed by the device key, and get its licence',
        body: licenceClaim,
        response: { 200: licenceGrant },
      },
    },
    async (request) => {
      // First, so that only a real sign-in can make the server store a nonce.
      signIn.current(request.body.challengeId);
      await app.signatures.assertHolds(request, request.body.devicePublicKey);
      return signIn.claimLicence(request.body);
    },
  );
}
