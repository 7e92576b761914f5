import { EventEmitter } from 'node:events';

/** Emits each 'message' that a server in this process sends. */
export const textInbox = new EventEmitter().setMaxListeners(0);

export const smsEnv = { CABLETOW_SMS_MODULE: import.meta.filename };

export default async function sendText({ to, text }) {
  textInbox.emit('message', { channel: 'sms', to, text });
}
