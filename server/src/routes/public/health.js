import { choice, fields } from '#server/schemas';

export default async function healthRoutes(app) {
  const readDatabase = app.database.prepare('SELECT count(*) FROM master_key_check');

  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server answers and can read its database',
        response: { 200: fields({ status: choice(['ok']) }) },
      },
    },
    async () => {
      readDatabase.get();
      return { status: 'ok' };
    },
  );
}
