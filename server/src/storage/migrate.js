import fs from 'node:fs';
import path from 'node:path';

const MIGRATIONS_FOLDER = path.join(import.meta.dirname, '../../migrations');

export function migrate(connection) {
  const files = fs.readdirSync(MIGRATIONS_FOLDER).sort();
  const versionOf = (file) => Number.parseInt(file, 10);
  const storedVersion = () => connection.pragma('user_version', { simple: true });
  const newestVersion = versionOf(files.at(-1));

  if (storedVersion() > newestVersion) {
    throw new Error('This data was written by a newer Cabletow. Upgrade the server to open it.');
  }
  if (storedVersion() === newestVersion) return;

  const upgrade = connection.transaction(() => {
    for (const file of files.filter((name) => versionOf(name) > storedVersion())) {
      connection.exec(fs.readFileSync(path.join(MIGRATIONS_FOLDER, file), 'utf8'));
    }
    connection.pragma(`user_version = ${newestVersion}`);
  });
  upgrade.immediate();
}
