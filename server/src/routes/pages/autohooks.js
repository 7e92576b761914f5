import formbody from '@fastify/formbody';
import { labelRoutes } from '#server/access';
import { SESSION_COOKIE } from '#server/pages/cookies';
import { showFault } from '#server/pages/faults';
import protection from '#server/pages/protection';
import uploads from '#server/pages/uploads';
import views from '#server/pages/views';

export default async function pageAccess(app) {
  labelRoutes(app, 'page');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  app.decorateRequest('actor');
  app.setErrorHandler(showFault);

  app.removeAllContentTypeParsers();
  await app.register(formbody);
  // An upload's fields are read before its token is checked, and its file only afterwards.
  await app.register(uploads);
  await app.register(protection);
  await app.register(views);

  async function admit(request) {
    if (request.routeOptions.config.signedOut) return;
    request.actor = app.adminSessions.actorOf(request.cookies[SESSION_COOKIE] ?? '');
  }
  app.addHook('onRequest', admit);
  app.addHook('preHandler', admit);
}
