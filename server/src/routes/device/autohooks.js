import { acceptSignedRequests, labelRoutes, signedLicenceId } from '#server/access';

export default async function deviceAccess(app) {
  labelRoutes(app, 'device');
  acceptSignedRequests(app);
  app.addHook('preValidation', async (request) => {
    const { evenIfRevoked } = request.routeOptions.config;
    request.caller = app.sessions.admitDevice(await signedLicenceId(request), { evenIfRevoked });
  });
}
