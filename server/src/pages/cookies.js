export const SESSION_COOKIE = 'cabletow-admin';
export const CHALLENGE_COOKIE = 'cabletow-challenge';

const MESSAGE_COOKIES = { outcome: 'cabletow-outcome', warning: 'cabletow-warning' };

export const cookieOptions = ({ publicUrl }) => ({
  path: '/admin',
  httpOnly: true,
  sameSite: 'lax',
  secure: publicUrl?.startsWith('https:') || 'auto',
});

/**
 * Ends a form with a redirect, so that a reload repeats nothing. The next page shows the `outcome`
 * or `warning`.
 */
export function goTo(reply, { to, ...messages }) {
  for (const [kind, words] of Object.entries(messages))
    reply.setCookie(MESSAGE_COOKIES[kind], words);
  return reply.redirect(to, 303);
}

export function takeMessages({ cookies }, reply) {
  const waiting = Object.entries(MESSAGE_COOKIES).filter(([, name]) => cookies[name]);
  for (const [, name] of waiting) reply.clearCookie(name);
  return Object.fromEntries(waiting.map(([kind, name]) => [kind, cookies[name]]));
}
