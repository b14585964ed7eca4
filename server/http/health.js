import { objectOf, TEXT } from './schemas.js';

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      // A monitor's calls would drown the log.
      logLevel: app.log.level === 'info' ? 'warn' : undefined,
      schema: {
        summary: 'Whether the server can read its database',
        response: { 200: objectOf({ status: TEXT }) },
      },
    },
    async () => {
      await app.db.selectFrom('installation').select('name').limit(1).execute();
      return { status: 'ok' };
    },
  );
}
