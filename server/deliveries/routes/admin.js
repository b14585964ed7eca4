import { withIsoTimes } from '../../http/isoTimes.js';
import { OFFSET, pageOf, readPageAt } from '../../http/paging.js';
import {
  BOOLEAN,
  BY_ID,
  INTEGER,
  listOf,
  objectOf,
  TEXT,
  TYPED,
} from '../../http/schemas.js';
import { readRemark } from '../../input/values.js';
import { findDelivery, listDeliveries, listOutstanding } from '../queries.js';
import { tallyDelivery } from '../tally.js';
import { writeOff } from '../writeOff.js';
import { CODE, DELIVERY, LINE } from './schemas.js';

const VERSION = { ...INTEGER, minimum: 0, maximum: Number.MAX_SAFE_INTEGER };

const shown = delivery =>
  withIsoTimes({ ...delivery, isVoided: Boolean(delivery.voided) });

export default function deliveries(app, route) {
  const { withAnnounced } = app.deliveries;

  route(
    'GET',
    '/deliveries',
    {
      summary: 'A page of open deliveries, or of all',
      querystring: objectOf(
        {},
        { destGln: TEXT, closedToo: BOOLEAN, cursor: VERSION },
      ),
      reply: pageOf('deliveries', objectOf(DELIVERY)),
    },
    async (tenantId, { query }) => {
      const { rows, cursor } = await listDeliveries(app, tenantId, query);
      return {
        deliveries: (await withAnnounced(tenantId, rows)).map(shown),
        cursor,
      };
    },
  );

  route(
    'GET',
    '/deliveries/:id',
    {
      summary:
        'A delivery, with announced against received for each product and lot',
      params: BY_ID,
      reply: objectOf({ ...DELIVERY, lines: listOf(LINE) }),
    },
    async (tenantId, { params }) => {
      const [delivery] = await withAnnounced(tenantId, [
        await findDelivery(app, tenantId, params.id),
      ]);
      return {
        ...shown(delivery),
        lines: await tallyDelivery(app, tenantId, delivery),
      };
    },
  );

  route(
    'GET',
    '/deliveries/:id/outstanding',
    {
      summary:
        'A page of the codes that are still on their way, outermost first',
      params: BY_ID,
      querystring: objectOf({}, OFFSET),
      reply: pageOf('codes', CODE),
    },
    async (tenantId, { params, query }) => {
      const delivery = await findDelivery(app, tenantId, params.id);
      const { rows, cursor } = await readPageAt(query.cursor, range =>
        listOutstanding(app, tenantId, delivery, range),
      );
      return { codes: rows, cursor };
    },
  );

  route(
    'POST',
    '/deliveries/:id/write-off',
    {
      summary: 'Stop expecting the rest of a delivery',
      params: BY_ID,
      body: objectOf({ reason: TYPED }),
    },
    async (tenantId, { auth: { userId }, params, body }) =>
      writeOff(app, tenantId, await findDelivery(app, tenantId, params.id), {
        reason: readRemark('reason', body.reason),
        userId,
      }),
  );
}
