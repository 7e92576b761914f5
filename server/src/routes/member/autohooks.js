import { acceptSignedRequests, bearerToken, labelRoutes, signedLicenceId } from '#server/access';

export default async function memberAccess(app) {
  labelRoutes(app, 'member');
  acceptSignedRequests(app);
  app.addHook('preValidation', async (request) => {
    request.caller = app.sessions.admitMember(await signedLicenceId(request), bearerToken(request));
  });
}
