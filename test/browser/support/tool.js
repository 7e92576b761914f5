import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { inRepository } from '#dev/paths';

/** Starts one of the programs behind the npm scripts, to be read as its user would read it. */
export function startTool(script, ...words) {
  const child = spawn(process.execPath, [inRepository(script), ...words]);
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (printed += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, printed }));

  return {
    ended,
    /** Waits for `pattern` to be printed, and gives its groups. */
    async read(pattern) {
      while (!pattern.test(printed)) {
        const stopped = await Promise.race([ended, once(child.stdout, 'data').then(() => false)]);
        if (stopped) throw new Error(`${script} stopped:\n${printed}`);
      }
      return pattern.exec(printed).slice(1);
    },
    interrupt() {
      child.kill('SIGINT');
      return ended;
    },
  };
}
