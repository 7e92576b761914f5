import { commandIn } from './command.js';
import { startLodgeServer } from './lodge-server.js';

/**
 * Fills a data folder through `fill(server)` and its fixtures, then serves it with the real command
 * at the same address. Resolves to what `fill` returned, with `cabletow` and `serving`.
 */
export async function serveFilled(fill, settings) {
  const cabletow = commandIn(undefined, settings);
  const server = await startLodgeServer({ env: { CABLETOW_DATA: cabletow.dataFolder } });
  const filled = await fill(server).finally(server.stop);
  cabletow.env.PORT = server.env.PORT;
  return { ...filled, cabletow, serving: await cabletow.serve() };
}

export const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
