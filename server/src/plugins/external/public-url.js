import fastifyPlugin from 'fastify-plugin';

async function publicUrl(app) {
  const { publicUrl: given, host, port } = app.settings;
  const ownUrl = () => (app.server.listening ? app.listeningOrigin : `http://${host}:${port}`);

  /** The origin at which phones reach this server. */
  app.decorate('publicUrl', () => given ?? ownUrl());
}

export default fastifyPlugin(publicUrl, { name: 'public-url' });
