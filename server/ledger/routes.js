import { createInOrder } from '../../core/index.js';
import { CONFIG_CHANGED, STOCK_CHANGED } from '../company/context.js';
import { ApiError } from '../errors.js';
import { acceptEvent } from './acceptEvent.js';
import { pageOfChanges } from './changes.js';
import { requireLastEvent } from './continuity.js';
import { malformed, readEvent } from './readEvent.js';
import { EVENT, EVENT_REPLY, STOCK_PAGE, STOCK_QUERY } from './schemas.js';

const MAX_EVENT_BYTES = 64 * 1024 * 1024;

export default async function ledgerRoutes(app) {
  const { dialect } = app;
  app.addHook('onRequest', app.requireOperator);
  app.addHook('preHandler', requireLastEvent(app));

  /** Runs each tenant's `work(scope)` one at a time, in a transaction from `begin`. */
  function queued(begin) {
    const queues = new Map();
    return (tenantId, work) => {
      if (!queues.has(tenantId)) {
        queues.set(tenantId, createInOrder());
      }
      return queues.get(tenantId)(() =>
        begin().execute(db => work({ db, dialect, tenantId })),
      );
    };
  }

  // A tenant's writers wait here, not on its lock with a pooled connection each.
  const write = queued(() => app.db.transaction());

  // Pages are built on this thread. Side by side they would come no sooner, and
  // each statement of the writer that holds the lock would wait for them all.
  const read = queued(() =>
    app.db
      .transaction()
      .setAccessMode('read only')
      .setIsolationLevel('repeatable read'),
  );

  app.post(
    '/events',
    {
      bodyLimit: MAX_EVENT_BYTES,
      attachValidation: true,
      schema: {
        summary: 'Record one event. A repeated id gets the first reply again',
        body: EVENT,
        response: { 200: EVENT_REPLY },
      },
    },
    async ({ auth, body, validationError }) => {
      if (validationError) {
        throw malformed(validationError.message);
      }
      const { tenantId } = auth;
      const upload = readEvent(body, auth);
      const { event, rejection, changedSites, closedList } = await write(
        tenantId,
        scope => acceptEvent(scope, upload, auth, app.now),
      );
      if (rejection) {
        throw rejection;
      }
      if (changedSites.length > 0) {
        app.notify(tenantId, STOCK_CHANGED, changedSites);
      }
      if (closedList) {
        app.notify(tenantId, CONFIG_CHANGED, [event.siteGln]);
      }
      return {
        id: body.id,
        status: 'synced',
        version: event.version,
        eventTime: new Date(event.eventTime).toISOString(),
        flags: event.flags,
      };
    },
  );

  app.get(
    '/stock',
    {
      schema: {
        summary: "A page of changes to the stock of the device's location",
        querystring: STOCK_QUERY,
        response: { 200: STOCK_PAGE },
      },
    },
    async ({ auth, query }) => {
      const { tenantId, locationId, siteGln } = auth;
      if (query.locationId && query.locationId !== locationId) {
        throw new ApiError(
          403,
          'other_location',
          "A device reads only its own location's stock.",
        );
      }
      const cursor = query.cursor || undefined;
      const page = await read(tenantId, scope =>
        pageOfChanges(scope, { locationId, siteGln, cursor, now: app.now() }),
      );
      return { ...page, serverTime: new Date(app.now()).toISOString() };
    },
  );
}
