// Local push, for CABLETOW_PUSH_MODULE. Nothing leaves the machine: phones listen for it here.
import { EventEmitter } from 'node:events';

export const pushes = new EventEmitter().setMaxListeners(0);

export default async function sendPush(push) {
  pushes.emit('sent', push);
}

/** Answers with every push from now on, as server-sent events. */
export function streamPushes(request, response) {
  const pass = (push) => response.write(`data: ${JSON.stringify(push)}\n\n`);
  response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
  pushes.on('sent', pass);
  response.on('close', () => pushes.off('sent', pass));
}
