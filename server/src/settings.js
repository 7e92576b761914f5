import path from 'node:path';
import envSchema from 'env-schema';
import { dataFolderPaths } from './data-folder.js';

const optionalText = { type: 'string', minLength: 1 };

const schema = {
  type: 'object',
  properties: {
    CABLETOW_DATA: { ...optionalText, default: 'cabletow-data' },
    CABLETOW_MASTER_KEY_FILE: optionalText,
    CABLETOW_HOST: { ...optionalText, default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 8357 },
    // Requests are signed over their path, so the public address may not add a prefix to it.
    CABLETOW_URL: { type: 'string', pattern: '^https?://[^/?#]+/?$' },
    CABLETOW_TRUST_PROXY: optionalText,
    CABLETOW_SMTP_URL: { type: 'string', pattern: '^smtps?://' },
    CABLETOW_MAIL_FROM: optionalText,
    CABLETOW_SMS_MODULE: optionalText,
    CABLETOW_PUSH_MODULE: optionalText,
    CABLETOW_LOG_LEVEL: { enum: ['debug', 'info', 'warn', 'error', 'silent'], default: 'info' },
  },
  dependencies: { CABLETOW_SMTP_URL: ['CABLETOW_MAIL_FROM'] },
};

export function readSettings(environment = process.env) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const values = envSchema({ schema, data: Object.fromEntries(given), env: false });
  const dataFolder = path.resolve(values.CABLETOW_DATA);
  return {
    ...dataFolderPaths(dataFolder),
    masterKeyFile: path.resolve(
      values.CABLETOW_MASTER_KEY_FILE ?? path.join(dataFolder, 'master.key'),
    ),
    host: values.CABLETOW_HOST,
    port: values.PORT,
    publicUrl: values.CABLETOW_URL && new URL(values.CABLETOW_URL).origin,
    trustProxy: values.CABLETOW_TRUST_PROXY ?? false,
    smtpUrl: values.CABLETOW_SMTP_URL,
    mailFrom: values.CABLETOW_MAIL_FROM,
    smsModule: values.CABLETOW_SMS_MODULE,
    pushModule: values.CABLETOW_PUSH_MODULE,
    logLevel: values.CABLETOW_LOG_LEVEL,
  };
}
