import { startMailServer } from './mail.js';
import { smsEnv, textInbox } from './sms.js';

const codeIn = (text) => /^(?:Your code is )?(\d{6})\b/.exec(text)?.[1] ?? null;

/** Local mail and SMS. `env` holds the settings that make a server use them. */
export async function startSenders(onMessage) {
  const mail = await startMailServer();
  const receive = (message) => onMessage({ ...message, code: codeIn(message.text) });
  mail.inbox.on('message', receive);
  textInbox.on('message', receive);

  return {
    env: { ...mail.env, ...smsEnv },
    setMailDown: mail.setDown,
    stop() {
      textInbox.off('message', receive);
      return mail.stop();
    },
  };
}
