import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { inRepository } from './paths.js';

const EXPO = createRequire(inRepository('app', 'package.json')).resolve('expo/bin/cli');

// The caller's own CABLETOW_ settings, in his shell or in a .env file, must not reach these builds.
const inheritedEnvironment = () =>
  Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(CABLETOW_|NODE_ENV$)/.test(name)),
  );

const optionsFor = (settings, cwd = inRepository('app')) => ({
  cwd,
  env: {
    ...inheritedEnvironment(),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  },
});

/** Runs an Expo command with no network. A failure's message holds all that it printed. */
export async function runExpo(words, settings, cwd) {
  try {
    return await promisify(execFile)(process.execPath, [EXPO, ...words], optionsFor(settings, cwd));
  } catch ({ stdout, stderr }) {
    throw new Error(`expo ${words[0]} failed:\n${stdout}\n${stderr}`);
  }
}

export const spawnExpo = (words, settings) =>
  spawn(process.execPath, [EXPO, ...words], { ...optionsFor(settings), stdio: 'inherit' });
