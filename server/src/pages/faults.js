import { toProblem } from '#server/problem-replies';

const STALE_FORM = {
  title: 'That form has expired',
  message: 'Nothing was changed. Go back, reload the page and try again. Cookies must be allowed.',
};

export function showFault(error, request, reply) {
  if (error.code?.startsWith('FST_CSRF')) return reply.code(403).page('fault', STALE_FORM);

  const { kind, status, message } = toProblem(error);
  if (kind === 'signed-out') return reply.redirect('/admin/sign-in', 303);
  if (status >= 500) request.log.error({ err: error }, 'Page failed');
  const title = kind === 'not-found' ? 'Not found' : 'That did not work';
  return reply.code(status).page('fault', { title, message });
}
