import { SESSION_COOKIE } from '#server/pages/cookies';

function bodyOf(fields) {
  if (!Object.values(fields).some((value) => value instanceof Blob))
    return new URLSearchParams(fields);
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

/** Stands for a browser at the Secretary's pages: it keeps cookies and follows redirects. */
export function newVisitor(server, sessionToken) {
  const cookies = new Map(sessionToken && [[SESSION_COOKIE, sessionToken]]);
  const cookieLines = [];
  const cookieHeader = () => [...cookies].map((pair) => pair.join('=')).join('; ');

  async function request(path, { headers, ...options } = {}) {
    const reply = await fetch(server.url + path, {
      ...options,
      headers: { cookie: cookieHeader(), ...headers },
      redirect: 'manual',
    });
    for (const line of reply.headers.getSetCookie()) {
      cookieLines.push(line);
      cookies.set(...line.split(';')[0].split('='));
    }
    const html = await reply.text();
    const next = reply.headers.get('location');
    return next ? request(next) : { path, status: reply.status, headers: reply.headers, html };
  }

  const postRaw = (path, body, headers) => request(path, { method: 'POST', headers, body });

  let token;
  const csrfToken = async () =>
    (token ??= /name="_csrf" value="([^"]+)"/.exec((await request('/admin/sign-in')).html)[1]);

  return {
    cookies,
    cookieLines,
    cookieHeader,
    csrfToken,
    get: (path) => request(path),
    postRaw,
    post: async (path, fields, headers) =>
      postRaw(path, bodyOf({ _csrf: await csrfToken(), ...fields }), headers),
  };
}

export const adminVisitor = async (server, lodge) =>
  newVisitor(server, await server.adminToken(lodge));

/** The lodge number, username and temporary password of each slip on a page or in a mail. */
export const slipsIn = (html) =>
  html
    .split('<article')
    .slice(1)
    .map((slip) => {
      const [lodgeNumber, username, password] = slip.match(/(?<=<code>)[^<]+/g);
      return { lodgeNumber, username, password };
    });
