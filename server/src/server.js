import closeWithGrace from 'close-with-grace';
import { SECOND } from '#protocol/time';
import { buildApp } from './app.js';

export async function serve(settings) {
  const app = await buildApp(settings);
  await app.listen({ host: settings.host, port: settings.port });
  closeWithGrace({ delay: 10 * SECOND, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'Stopping after a fault');
    else app.log.info({ signal }, 'Stopping');
    await app.close();
  });
}
