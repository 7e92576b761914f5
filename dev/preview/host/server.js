import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { inRepository } from '#dev/paths';
import { streamPushes } from '#dev/senders/push';
import { DAY, SECOND } from '#protocol/time';
import { loadBundle } from './bundle.js';
import { relay } from './relay.js';

const serve = (type, body) => (_request, response) =>
  response.writeHead(200, { 'content-type': type }).end(body);
const serveFile = (type, file) => serve(type, fs.readFileSync(inRepository(file)));

function servePage(dataId) {
  const page = serveFile('text/html', 'dev/preview/host/page.html');
  return (request, response) => {
    const cookie = `preview-${request.socket.localPort}=${dataId}`;
    if (dataId && !request.headers.cookie?.includes(cookie)) {
      response.setHeader('clear-site-data', '"storage"');
      response.setHeader('set-cookie', `${cookie}; Path=/; Max-Age=${(365 * DAY) / SECOND}`);
    }
    return page(request, response);
  };
}

/**
 * Serves the app on loopback, with every other path passed on to the server at `serverUrl`. A
 * browser that last came under another `dataId` knows lodges that are gone, and starts as a new phone.
 */
export async function startPreview({ serverUrl, port = 0, dataId }) {
  const bundle = await loadBundle();
  const page = servePage(dataId);
  const handlers = {
    '/': page,
    '/preview/app.js': serve('text/javascript; charset=utf-8', bundle.script),
    '/preview/page.css': serveFile('text/css', 'dev/preview/host/page.css'),
    '/preview/icon.png': serveFile('image/png', 'app/Src/Assets/icon.png'),
    '/dev/pushes': streamPushes,
  };

  async function answer(request, response) {
    const url = new URL(request.url, 'http://preview');
    if (url.pathname in handlers) return handlers[url.pathname](request, response);
    // What cabletow://activate/NUMBER is on a phone.
    if (url.pathname.startsWith('/activate/')) return page(request, response);
    if (url.pathname.startsWith('/assets')) return response.end(await bundle.asset(url));
    return relay(request, response, serverUrl);
  }

  const listener = http.createServer((request, response) =>
    answer(request, response).catch(() => response.destroy()),
  );
  await once(listener.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    async stop() {
      const closed = once(listener.close(), 'close');
      listener.closeAllConnections();
      await closed;
    },
  };
}
