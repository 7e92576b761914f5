import path from 'node:path';
import autoload from '@fastify/autoload';
import Fastify, { LogController } from 'fastify';
import { MINUTE } from '#protocol/time';
import { requireDataFolder } from './data-folder.js';
import { MAX_BODY_BYTES, replyWithProblem } from './problem-replies.js';

const loadFolder = (name, options) => ({
  dir: path.join(import.meta.dirname, name),
  ignorePattern: /\.test\.js$/,
  dirNameRoutePrefix: false,
  forceESM: true,
  ...options,
});

/** The lodge's rules and storage with no routes: what the command and the server share. */
export async function buildCore(settings, { logStream } = {}) {
  requireDataFolder(settings);
  const app = Fastify({
    logger: { level: settings.logLevel, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    // Long enough for the largest upload on a slow line.
    requestTimeout: 30 * MINUTE,
    trustProxy: settings.trustProxy,
    exposeHeadRoutes: false,
    frameworkErrors: replyWithProblem,
  });
  app.decorate('settings', settings);
  await app.register(autoload, loadFolder('plugins/external'));
  await app.register(autoload, loadFolder('plugins/app', { maxDepth: 1 }));
  return app;
}

export async function buildApp(settings, options) {
  const app = await buildCore(settings, options);
  await app.register(autoload, loadFolder('plugins/http'));
  await app.register(autoload, loadFolder('routes', { autoHooks: true }));
  return app;
}
