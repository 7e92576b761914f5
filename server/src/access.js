import { replyWithProblem } from './problem-replies.js';

/** Marks each route of a folder with who may call it. */
export function labelRoutes(app, access) {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access };
  });
}

export const bearerToken = ({ headers }) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1] ?? '';

/** Readies a folder for signed requests: it keeps each body's bytes, and signs its refusals. */
export function acceptSignedRequests(app) {
  app.decorateRequest('rawBody');
  app.decorateRequest('signer');
  app.decorateRequest('caller');

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    request.rawBody = body;
    if (body.length === 0) done(null);
    else parseJson(request, body.toString(), done);
  });

  app.setErrorHandler(async (error, request, reply) => {
    if (request.signer) await app.signatures.addVerdict(error, request.signer);
    return replyWithProblem(error, request, reply);
  });
}

/** Resolves to the id of the licence whose key signed the request. */
export async function signedLicenceId(request) {
  request.signer = await request.server.signatures.identify(request);
  return request.signer.licenceId;
}
