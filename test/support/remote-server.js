import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/**
 * The real server for jest, which cannot load it: lodge-server.js in a process of its own, behind
 * fault-proxy.js, with the methods of both made asynchronous.
 */
export async function startRemoteServer(options = {}) {
  const child = fork(path.join(__dirname, 'remote-server-process.js'), [JSON.stringify(options)], {
    serialization: 'advanced',
    execArgv: [],
  });
  const exited = once(child, 'exit');
  const died = exited.then(() => Promise.reject(new Error('The test server has stopped.')));
  const [ready] = await Promise.race([once(child, 'message'), died]);

  const waiting = new Map();
  let lastId = 0;
  child.on('message', ({ id, result, failure }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (failure) reject(new Error(failure));
    else resolve(result);
  });
  died.catch((error) => waiting.forEach(({ reject }) => reject(error)));

  const call = (name, args) =>
    new Promise((resolve, reject) => {
      lastId += 1;
      waiting.set(lastId, { resolve, reject });
      child.send({ id: lastId, name, args });
    });
  const methodsOf = (owner) =>
    Object.fromEntries(
      ready[owner].map((method) => [method, (...args) => call(`${owner}.${method}`, args)]),
    );

  return {
    ...methodsOf('server'),
    url: ready.url,
    proxy: methodsOf('proxy'),
    call: (name, ...args) => call(`server.${name}`, args),
    async stop() {
      child.disconnect();
      await exited;
    },
  };
}
