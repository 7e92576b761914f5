import fastifyPlugin from 'fastify-plugin';
import { TIME_HEADER } from '#protocol/headers';
import { Problem } from '#protocol/problem';
import { replyWithProblem } from '#server/problem-replies';

async function refuseUnknownRoute({ method }) {
  throw new Problem('not-found', { detail: `There is no such ${method} route.` });
}

async function replies(app) {
  app.setErrorHandler(replyWithProblem);
  app.setNotFoundHandler(refuseUnknownRoute);
  // The rest of /admin belongs to the Secretary's pages, which have an answer of their own.
  app.register(async (api) => void api.setNotFoundHandler(refuseUnknownRoute), {
    prefix: '/admin/api',
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header(TIME_HEADER, Date.now()).header('cache-control', 'no-store');
    done();
  });

  // The route's pattern is logged, never its address, which may hold a lodge's activation number.
  app.addHook('onResponse', (request, reply, done) => {
    const level = reply.statusCode >= 400 ? 'info' : 'debug';
    if (request.log.isLevelEnabled(level)) {
      const { method, ip, routeOptions } = request;
      const ms = Math.round(reply.elapsedTime);
      request.log[level]({ method, route: routeOptions.url, status: reply.statusCode, ip, ms });
    }
    done();
  });
}

export default fastifyPlugin(replies, { name: 'replies' });
