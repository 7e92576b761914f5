import path from 'node:path';
import { withCore } from '../with-core.js';

const absolute = (file) => path.resolve(file);

export default function addBackupAndRestore(program) {
  program
    .command('backup')
    .description('save all lodges’ data to one file; the server may keep running')
    .argument('<file>', 'the file to write', absolute)
    .action(async (file) => {
      const { backUp } = await import('#server/backup/back-up');
      await withCore(async (app) => {
        await backUp(app, file);
        console.log(`Saved ${file}`);
        console.log(`It does not hold the master key, ${app.settings.masterKeyFile},`);
        console.log('and cannot be restored without it.');
      });
    });

  program
    .command('restore')
    .description('fill an empty data folder from a backup; needs the backup’s master key')
    .argument('<file>', 'the backup', absolute)
    .action(async (file) => {
      const { readSettings } = await import('#server/settings');
      const { restore } = await import('#server/backup/restore');
      const settings = readSettings();
      await restore(settings, file);
      console.log(`Restored to ${settings.dataFolder}. Everyone must sign in again.`);
    });
}
