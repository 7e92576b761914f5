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
  migrate(connection);

  app.decorate('database', connection);
  app.decorate('write', groupCommits(connection));
}

export default fastifyPlugin(database, { name: 'database' });
