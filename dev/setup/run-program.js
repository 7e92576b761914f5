import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_ROOT = path.join(import.meta.dirname, '../..');

/** Runs a command line of ours in the project's root, and says whether it succeeded. */
export const succeeds = (commandLine, { quiet = false } = {}) =>
  spawnSync(commandLine, { cwd: PROJECT_ROOT, shell: true, stdio: quiet ? 'ignore' : 'inherit' })
    .status === 0;
