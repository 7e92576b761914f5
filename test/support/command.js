import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const CHECKOUT_COMMAND = path.join(import.meta.dirname, '../../server/src/cli/cabletow.js');

/** The `cabletow` command as an operator runs it, on a data folder of its own. */
export function commandIn(command = CHECKOUT_COMMAND, settings = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'cabletow-'));
  const env = {
    PATH: process.env.PATH,
    PORT: '0',
    CABLETOW_DATA: path.join(folder, 'data'),
    ...settings,
  };
  const options = { cwd: folder, env, maxBuffer: Infinity };
  const stops = [];

  const run = (...args) =>
    new Promise((resolve) => {
      execFile(process.execPath, [command, ...args], options, (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, stdout, stderr }),
      );
    });

  async function ok(...args) {
    const { code, stdout, stderr } = await run(...args);
    if (code !== 0) throw new Error(`cabletow ${args.join(' ')}: ${stderr}`);
    return stdout;
  }

  async function serve() {
    const child = spawn(process.execPath, [command, 'serve'], options);
    const exited = once(child, 'close');
    const stop = (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    };
    stops.push(stop);

    let printed = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => (printed += text));
    }
    const listening = () => /listening at (http:[^"\s]+)/.exec(printed)?.[1];
    const died = exited.then(() => Promise.reject(new Error(`The server stopped: ${printed}`)));
    while (!listening()) await Promise.race([once(child.stdout, 'data'), died]);

    // Later commands and restarts belong to the same address.
    env.PORT = new URL(listening()).port;
    return { url: listening(), child, stop, output: () => printed };
  }

  async function remove() {
    await Promise.all(stops.map((stop) => stop()));
    fs.rmSync(folder, { recursive: true, force: true });
  }

  return { folder, dataFolder: env.CABLETOW_DATA, env, run, ok, serve, remove };
}
