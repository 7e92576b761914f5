import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

export const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '[::1]'];

/**
 * Passes a request on to the lodge's server. Where a reply names that server, as apiBase and
 * crestUrl do, the preview's address takes its place, so the page never leaves its own origin.
 */
export async function relay(incoming, outgoing, serverUrl) {
  const { method, url: path, headers } = incoming;
  const request = incoming.pipe(http.request(serverUrl, { method, path, headers, agent: false }));
  outgoing.on('close', () => request.destroy());
  request.on('error', () => outgoing.destroy());
  const [reply] = await once(request, 'response');

  if (!reply.headers['content-type']?.startsWith('application/json')) {
    return pipeline(reply, outgoing.writeHead(reply.statusCode, reply.headers));
  }
  const { port } = new URL(serverUrl);
  const body = LOOPBACK_HOSTS.reduce(
    (json, host) => json.replaceAll(`"http://${host}:${port}`, `"http://${headers.host}`),
    await text(reply),
  );
  outgoing.writeHead(reply.statusCode, {
    ...reply.headers,
    'content-length': Buffer.byteLength(body),
  });
  return outgoing.end(body);
}
