import { ApiError } from '../errors.js';

/**
 * A phone names the last event that it saw acknowledged. If that one is here,
 * so are all its earlier ones; if not, the database was restored from a backup.
 */
export const requireLastEvent =
  app =>
  async ({ auth: { tenantId }, headers: { 'x-last-event': id } }) => {
    if (id) {
      await app.db
        .selectFrom('events')
        .select('version')
        .where(eb => eb.and({ tenantId, id: id.toLowerCase() }))
        .executeTakeFirstOrThrow(
          () =>
            new ApiError(
              409,
              'history_lost',
              'This server does not have the event in X-Last-Event. Send recent events again.',
            ),
        );
    }
  };
