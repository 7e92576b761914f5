import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';

const REMEMBERED_REQUESTS = 500;

const matches = (rule, { method, path }) =>
  (rule.method ?? method) === method && path.includes(rule.path ?? '');

/** A loopback proxy that stands for the network between a phone and its lodge, faults included. */
export async function startFaultProxy(upstreamUrl) {
  const agent = new http.Agent({ keepAlive: true });
  let rules = [];
  let seen = [];
  let held = [];

  async function forward({ method, path, headers, body }) {
    const request = http.request(upstreamUrl() + path, { method, headers, agent }).end(body);
    const [reply] = await once(request, 'response');
    return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
  }

  const hold = () => new Promise((release) => held.push(release));

  // Each gives the reply to send, or null to drop the connection.
  const faults = {
    none: forward,
    'lose-request': async () => null,
    'lose-reply': (request) => forward(request).then(() => null),
    'send-twice': (request) => forward(request).then(() => forward(request)),
    'hold-request': (request) => hold().then(() => forward(request)),
    'hold-reply': (request) => forward(request).then((reply) => hold().then(() => reply)),
    delay: (request, { ms }) => pause(ms).then(() => forward(request)),
    answer: async (request, { status, headers, body }) => ({ status, headers, body }),
    cut: async (request) => ({ ...(await forward(request)), cut: true }),
    async corrupt(request) {
      const reply = await forward(request);
      reply.body[reply.body.length >> 1] ^= 1;
      return reply;
    },
  };

  function ruleFor(request) {
    const rule = rules.find((each) => each.times > 0 && matches(each, request) && each.skip-- <= 0);
    if (rule) rule.times -= 1;
    return rule ?? { fault: 'none' };
  }

  async function relay(incoming, outgoing) {
    const { method, url: path, headers } = incoming;
    const request = { method, path, headers, body: await buffer(incoming) };
    seen = [...seen.slice(1 - REMEMBERED_REQUESTS), { ...request, body: request.body.toString() }];

    const rule = ruleFor(request);
    const reply = await faults[rule.fault](request, rule);
    if (!reply) return outgoing.destroy();
    outgoing.writeHead(reply.status, reply.headers);
    if (!reply.cut) return outgoing.end(reply.body);
    return outgoing.write(reply.body.subarray(0, reply.body.length >> 1), () => outgoing.destroy());
  }

  const listener = http.createServer({ keepAliveTimeout: 0 }, (incoming, outgoing) =>
    relay(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function release() {
    for (const resume of held) resume();
    held = [];
  }

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    add(rule) {
      rules.push({ times: Infinity, skip: 0, ...rule });
    },
    heldCount: () => held.length,
    release,
    clear() {
      rules = [];
      seen = [];
      release();
    },
    requests: (filter = {}) => seen.filter((request) => matches(filter, request)),

    /** Sends a request from `requests()` again, as it was or with changes. */
    async resend({ headers: { 'content-length': length, ...headers }, ...request }) {
      const reply = await forward({ ...request, headers });
      return { ...reply, body: reply.body.length ? JSON.parse(reply.body) : null };
    },
    async stop() {
      agent.destroy();
      listener.closeAllConnections();
      await once(listener.close(), 'close');
    },
  };
}
