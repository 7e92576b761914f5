import { bearerToken, labelRoutes } from '#server/access';

export default async function adminAccess(app) {
  labelRoutes(app, 'admin');
  app.decorateRequest('actor');

  async function admit(request) {
    request.actor = app.adminSessions.actorOf(bearerToken(request));
  }
  // Before a body is read, and again after it, as a slow one may outlast the session.
  app.addHook('onRequest', admit);
  app.addHook('preHandler', admit);
}
