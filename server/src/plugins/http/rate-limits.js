import rateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { INSTALL_HEADER } from '#protocol/headers';
import { isId } from '#protocol/ids';
import { MINUTE } from '#protocol/time';
import { refusalFor } from '#server/waits';

const WINDOW = { timeWindow: 10 * MINUTE, cache: 20_000 };

// Callers that give no install id share the allowance of one install at their address.
const installOf = ({ headers, ip }) =>
  isId(headers[INSTALL_HEADER]) ? headers[INSTALL_HEADER] : ip;

async function rateLimits(app) {
  await app.register(rateLimit, { global: false });

  function limitTo(options) {
    const count = app.createRateLimit({ ...WINDOW, ...options });
    return async (request) => {
      const { isExceeded, ttl } = await count(request);
      if (isExceeded) throw refusalFor(ttl, 'rate-limited', 'Too many tries.');
    };
  }

  /** `onRequest` hooks. An address is allowed much, since a whole lodge may share the hall's Wi-Fi. */
  app.decorate('rateLimits', {
    lookupsOfAddress: limitTo({ max: 600 }),
    lookupsOfInstall: limitTo({ max: 10, keyGenerator: installOf }),
    signIn: limitTo({ max: 1200 }),
  });
}

export default fastifyPlugin(rateLimits, { name: 'rate-limits' });
