import { activityEntry } from '#server/plugins/app/activity/schemas';
import { confirmation, passwordChange, signedOut } from '#server/plugins/app/passwords/schemas';
import { nextStep } from '#server/plugins/app/sign-in/schemas';
import { anyText, fields, listOf, noContent } from '#server/schemas';

export default async function accountRoutes(app) {
  app.post(
    '/auth/logout',
    { schema: { summary: 'Sign this device out', response: { 204: noContent } } },
    async ({ caller }, reply) => {
      await app.sessions.signOut(caller);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password',
    {
      schema: {
        summary: 'Change my password and sign out my other devices',
        body: passwordChange,
        response: { 200: signedOut },
      },
    },
    ({ caller, body }) => app.passwords.change(caller, body),
  );

  app.post(
    '/auth/second-factor',
    {
      schema: {
        summary: 'Begin changing my second factor',
        body: confirmation,
        response: { 200: nextStep },
      },
    },
    ({ caller, body }) => app.signIn.changeFactor(caller, body),
  );

  app.post(
    '/auth/recovery-codes',
    {
      schema: {
        summary: 'Replace my recovery codes',
        body: confirmation,
        response: { 200: fields({ recoveryCodes: listOf(anyText) }) },
      },
    },
    ({ caller, body }) => app.factors.renewRecoveryCodes(caller, body),
  );

  app.get(
    '/activity',
    {
      schema: {
        summary: 'List recent activity on my account, newest first',
        response: { 200: listOf(activityEntry) },
      },
    },
    async ({ caller }) => app.activity.list(caller),
  );
}
