import fastifyPlugin from 'fastify-plugin';

async function routeList(app) {
  const routes = [];
  app.addHook('onRoute', (route) => routes.push(route));
  app.decorate('routeList', routes);
}

export default fastifyPlugin(routeList, { name: 'route-list' });
