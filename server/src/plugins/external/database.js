import Database from 'better-sqlite3';
import fastifyPlugin from 'fastify-plugin';
import { groupCommits } from '#server/storage/group-commits';
import { migrate } from '#server/storage/migrate';

async function database(app) {
  const connection = new Database(app.settings.databaseFile, { fileMustExist: true });
  app.addHook('onClose', async () => connection.close());
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Savepoints would otherwise copy each changed page to a temporary file.
  connection.pragma('temp_store = MEMORY');
  // In pages of 4 KB. A longer log means that a busy page is copied to the database less often.
  connection.pragma('wal_autocheckpoint = 8000');
  migrate(connection);

  app.decorate('database', connection);
  app.decorate('write', groupCommits(connection));
}

export default fastifyPlugin(database, { name: 'database' });
