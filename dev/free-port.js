import { once } from 'node:events';
import net from 'node:net';

/** Fails at once, before any slow work, and names the option that chooses another port. */
export async function requireFreePort(port, option) {
  try {
    const trial = net.createServer().listen(port, '127.0.0.1');
    await once(trial, 'listening');
    await once(trial.close(), 'close');
  } catch ({ code }) {
    const fault = code === 'EADDRINUSE' ? 'is already in use' : 'cannot be used';
    throw new Error(`Port ${port} ${fault}. Choose another with ${option}.`);
  }
}
