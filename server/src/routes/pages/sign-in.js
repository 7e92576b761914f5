import { Problem } from '#protocol/problem';
import { CHALLENGE_COOKIE, goTo, SESSION_COOKIE } from '#server/pages/cookies';
import { addAction, addForm, addPage } from '#server/pages/forms';
import { heldForAnHour } from '#server/pages/held';
import { SIGN_IN_FORMS } from '#server/pages/sign-in-steps';
import { adminLogin } from '#server/plugins/app/sign-in/schemas';

const START = '/admin/sign-in';

const addressOf = (step) =>
  `${START}/${Object.keys(SIGN_IN_FORMS).find((name) => SIGN_IN_FORMS[name].suits(step))}`;

export default async function signInPages(app) {
  const recoveryCodes = heldForAnHour(app);
  const stepOf = ({ cookies }) => app.signIn.current(cookies[CHALLENGE_COOKIE] ?? '');
  app.addHook('onRequest', app.rateLimits.signIn);

  function follow(step, reply) {
    if (step.step !== 'admin') {
      reply.setCookie(CHALLENGE_COOKIE, step.challengeId);
      return { to: addressOf(step) };
    }
    reply.clearCookie(CHALLENGE_COOKIE).setCookie(SESSION_COOKIE, step.token);
    if (!step.recoveryCodes) return { to: '/admin' };
    const id = recoveryCodes.put(app.adminSessions.actorOf(step.token), step.recoveryCodes);
    return { to: `/admin/recovery-codes/${id}` };
  }

  addForm(app, START, {
    summary: 'Sign in with my password',
    signedOut: true,
    template: 'sign-in',
    schema: adminLogin,
    describe: () => ({
      title: 'Sign in',
      intro: 'For the Secretary and the lodge’s other admins. Members use the app.',
      fields: [
        { name: 'lodgeNumber', label: 'Lodge number', autocomplete: 'on' },
        { name: 'username', label: 'Username or e-mail', autocomplete: 'username' },
        { name: 'password', label: 'Password', type: 'password', autocomplete: 'current-password' },
      ],
      button: 'Sign in',
      help: 'Forgotten your password? Reset it in the app, or ask another admin or the server’s operator.',
    }),
    async submit(input, request, reply) {
      try {
        return follow(await app.signIn.adminLogin(input), reply);
      } catch (error) {
        // His code was not sent, but he may still ask again or use a recovery code.
        if (!error.facts?.next) throw error;
        return { ...follow(error.facts.next, reply), warning: error.message };
      }
    },
  });

  for (const [name, { summary, suits, describe, answer }] of Object.entries(SIGN_IN_FORMS)) {
    addForm(app, `${START}/${name}`, {
      summary,
      signedOut: true,
      template: 'sign-in',
      async preHandler(request, reply) {
        const step = stepOf(request);
        if (!suits(step)) return goTo(reply, follow(step, reply));
      },
      describe: async (request) => ({
        back: { href: START, label: 'Start again' },
        button: 'Continue',
        ...(await describe(stepOf(request))),
      }),
      async submit(input, request, reply) {
        const { challengeId } = stepOf(request);
        return follow(await answer(app, { ...input, challengeId }), reply);
      },
    });
  }

  const showing = { summary: 'Show my new recovery codes' };
  addPage(app, '/admin/recovery-codes/:id', showing, ({ actor, params }, reply) => {
    const codes = recoveryCodes.get(actor, params.id);
    const detail = 'These codes are no longer shown. Make new ones in the app, under Security.';
    if (!codes) throw new Problem('not-found', { detail });
    return reply.page('recovery-codes', { codes });
  });

  addAction(app, '/admin/sign-out', { summary: 'Sign out' }, async ({ cookies }, reply) => {
    await app.adminSessions.signOut(cookies[SESSION_COOKIE]);
    return goTo(reply.clearCookie(SESSION_COOKIE), { to: START, outcome: 'You are signed out.' });
  });
}
