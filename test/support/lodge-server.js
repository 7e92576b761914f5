import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { adminRequester } from '#dev/admin-client';
import { bodyOf, messageOf, send } from '#dev/http-client';
import { startSenders } from '#dev/senders/index';
import { pushes } from '#dev/senders/push';
import { buildApp } from '#server/app';
import { createDataFolder } from '#server/data-folder';
import { readSettings } from '#server/settings';
import { addLodge, addMember, codeFor } from './account-fixtures.js';
import { moveClock, releaseClock } from './moved-clock.js';
import { newSigningPhone } from './signing-phone.js';

export { kindOf } from './signing-phone.js';

function remembered(map, key, make) {
  if (!map.has(key)) map.set(key, make());
  return map.get(key);
}

/** The real server, listening on loopback, with a temporary data folder and local mail and SMS. */
export async function startLodgeServer({ env } = {}) {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'cabletow-'));
  const [sent, pushed, logLines] = [[], [], []];
  const notePush = (push) => pushed.push(push);
  const [admins, signInQueues] = [new Map(), new Map()];
  const senders = await startSenders((message) => sent.push(message));
  const allEnv = { CABLETOW_DATA: folder, PORT: '0', ...senders.env, ...env };

  const logStream = {
    write(line) {
      logLines.push(line);
      if (line.includes('"err":') && !line.includes('"type":"Problem"')) process.stderr.write(line);
    },
  };

  async function listen() {
    const settings = readSettings(allEnv);
    createDataFolder(settings);
    server.app = await buildApp(settings, { logStream });
    server.url = await server.app.listen({ host: settings.host, port: settings.port });
    allEnv.PORT = new URL(server.url).port;
  }

  const server = {
    env: allEnv,
    addLodge: (details) => addLodge(server.app, details),
    addMember: (lodge, details) => addMember(server.app, lodge, details),
    codeFor: (member) => codeFor(server.app, member, sent),
    sent: () => [...sent],
    setMailDown: senders.setMailDown,
    log: () => logLines.join(''),
    moveClock: (ms) => moveClock(server, ms),
    newPhone: (details) => newSigningPhone(server.url, details),

    /** Pushes go out after a commit, so it waits for one. */
    pushes: () => server.app.write(() => {}).then(() => [...pushed]),

    /** An unsigned request. */
    request: (...details) => send(server.url, messageOf(...details)),

    /** `device` is a phone to sign in again, or the `platform` and `deviceName` of a new one. */
    async signIn(member, device) {
      const phone = device?.deviceKeys ? device : server.newPhone(device);
      const post = async (to, body) => bodyOf(await phone.request('POST', to, body));
      const inTurn = remembered(signInQueues, member.id, () => pLimit(1));
      return inTurn(async () => {
        const { lodgeId, username, password } = member;
        const { challengeId } = await post('/auth/login', { lodgeId, username, password });
        await post('/auth/mfa', { challengeId, code: await server.codeFor(member) });
        return phone.takeLicence(challengeId);
      });
    },

    /** The lodge gains a member, its admin, the first time that this is called. */
    async adminToken(lodge) {
      const { id } = await remembered(admins, lodge.lodgeId, () =>
        server.addMember(lodge, { displayName: 'Test Secretary', isAdmin: true }),
      );
      return server.app.write(() => server.app.adminSessions.open(id));
    },

    admin: async (lodge, ...details) =>
      adminRequester(server.url, await server.adminToken(lodge))(...details),

    /** `changes` are settings to change meanwhile. */
    async restart(changes) {
      await server.app.close();
      Object.assign(allEnv, changes);
      await listen();
    },

    async stop() {
      await server.app.close();
      await senders.stop();
      pushes.off('sent', notePush);
      releaseClock(server);
      await fs.rm(folder, { recursive: true, force: true });
    },
  };

  await listen().catch(async (error) => {
    await senders.stop();
    throw error;
  });
  pushes.on('sent', notePush);
  return server;
}
