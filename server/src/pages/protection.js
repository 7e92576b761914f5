import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';
import { cookieOptions } from './cookies.js';

const SELF = ["'self'"];
const NONE = ["'none'"];

const directives = {
  defaultSrc: NONE,
  scriptSrc: SELF,
  styleSrc: SELF,
  fontSrc: SELF,
  imgSrc: [...SELF, 'data:'],
  formAction: SELF,
  baseUri: NONE,
  frameAncestors: NONE,
};

// A sibling subdomain can plant the token's cookie, so a form sent from one has no token at all.
const isFromElsewhere = ({ headers }) =>
  ['cross-site', 'same-site'].includes(headers['sec-fetch-site']);

async function protection(app) {
  const cookieOpts = cookieOptions(app.settings);
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(cookie, { parseOptions: cookieOpts });
  await app.register(csrfProtection, {
    cookieKey: 'cabletow-forms',
    cookieOpts,
    getToken: (request) => (isFromElsewhere(request) ? undefined : request.body?._csrf),
  });

  app.addHook('preValidation', (request, reply, done) =>
    request.method === 'POST' ? void app.csrfProtection(request, reply, done) : done(),
  );
}

export default fastifyPlugin(protection);
