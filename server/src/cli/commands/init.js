import { createDataFolder } from '#server/data-folder';
import { withCore } from '../with-core.js';

export default function addInit(program) {
  program
    .command('init')
    .description('make the data folder, its database and the master key')
    .action(async () => {
      const { readSettings } = await import('#server/settings');
      const created = createDataFolder(readSettings());
      await withCore(({ settings }) => {
        console.log(`${created ? 'Made' : 'Kept'} the data folder ${settings.dataFolder}`);
        console.log(`The master key is ${settings.masterKeyFile}`);
        console.log(
          'Keep a copy of it elsewhere: the data and its backups are useless without it.',
        );
      });
    });
}
