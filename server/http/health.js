import { objectOf, TEXT, TIME } from './schemas.js';

export default async function healthRoutes(app) {
  app.get(
    '/health',
    {
      // A monitor's calls would drown the log.
      logLevel: app.log.level === 'info' ? 'warn' : undefined,
      schema: {
        summary: 'Whether the server can read its database, and its time',
        response: { 200: objectOf({ status: TEXT, serverTime: TIME }) },
      },
    },
    async () => {
      await app.db.selectFrom('installation').select('name').limit(1).execute();
      return { status: 'ok', serverTime: new Date(app.now()).toISOString() };
    },
  );
}
