import { ApiError } from '../errors.js';
import { acceptEvent } from './acceptEvent.js';
import { requireLastEvent } from './continuity.js';
import { pageOfChanges } from './pull.js';
import { malformed, readEvent } from './readEvent.js';
import { EVENT, EVENT_REPLY, STOCK_PAGE, STOCK_QUERY } from './schemas.js';

const MAX_EVENT_BYTES = 64 * 1024 * 1024;

export default async function ledgerRoutes(app) {
  app.addHook('onRequest', app.requireOperator);
  app.addHook('preHandler', requireLastEvent(app));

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
      const upload = readEvent(body, auth);
      const { event, rejection } = await app.ledger.write(
        auth.tenantId,
        scope => acceptEvent(scope, upload),
      );
      if (rejection) {
        throw rejection;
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
      const { tenantId, locationId } = auth;
      if (query.locationId && query.locationId !== locationId) {
        throw new ApiError(
          403,
          'other_location',
          "A device reads only its own location's stock.",
        );
      }
      const cursor = query.cursor || undefined;
      const { unfinishedMove, ...page } = await app.ledger.read(
        tenantId,
        scope => pageOfChanges(scope, auth, cursor),
      );
      if (unfinishedMove) {
        app.ledger.resumeMove(tenantId, unfinishedMove);
      }
      return { ...page, serverTime: new Date(app.now()).toISOString() };
    },
  );
}
