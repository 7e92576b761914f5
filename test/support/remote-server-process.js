import { startFaultProxy } from './fault-proxy.js';
import { startLodgeServer } from './lodge-server.js';

const options = JSON.parse(process.argv[2]);
const proxy = await startFaultProxy(() => server.url);
const server = await startLodgeServer({
  ...options,
  env: { CABLETOW_URL: proxy.url, ...options.env },
});

function call(name, args) {
  const names = name.split('.');
  const method = names.pop();
  const owner = names.reduce((parent, key) => parent[key], { server, proxy });
  return owner[method](...args);
}

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await call(name, args) });
  } catch (error) {
    process.send({ id, failure: error.message });
  }
});

process.on('disconnect', async () => {
  await proxy.stop();
  await server.stop();
  process.exit();
});

const methodsOf = (owner) => Object.keys(owner).filter((key) => typeof owner[key] === 'function');
process.send({ url: proxy.url, server: methodsOf(server), proxy: methodsOf(proxy) });
