import { toProblem } from '#server/problem-replies';
import { goTo, SESSION_COOKIE } from './cookies.js';

const STALE_FORM = {
  title: 'That form has expired',
  message: 'Nothing was changed. Go back, reload the page and try again. Cookies must be allowed.',
};

function askToSignIn({ cookies }, reply) {
  const to = '/admin/sign-in';
  if (!cookies[SESSION_COOKIE]) return goTo(reply, { to });
  const warning = 'Your session has ended. Please sign in again.';
  return goTo(reply.clearCookie(SESSION_COOKIE), { to, warning });
}

/** An upload that the browser gave up on is no fault of the server. */
export function logIfOurs(error, { log, raw }) {
  if (toProblem(error).status >= 500 && !raw.errored) log.error({ err: error }, 'Page failed');
}

export function showFault(error, request, reply) {
  if (error.code?.startsWith('FST_CSRF')) return reply.code(403).page('fault', STALE_FORM);

  const { kind, status, message } = toProblem(error);
  if (kind === 'signed-out') return askToSignIn(request, reply);
  logIfOurs(error, request);
  const title = kind === 'not-found' ? 'Not found' : 'That did not work';
  return reply.code(status).page('fault', { title, message });
}
