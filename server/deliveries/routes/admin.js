import { MAX_REASON_LENGTH } from '../../../core/index.js';
import { BOOLEAN, BY_ID, INTEGER, withIsoTimes } from '../../admin/schemas.js';
import { invalid } from '../../errors.js';
import { listOf, objectOf, TEXT } from '../../http/schemas.js';
import { findDelivery, listDeliveries, listOutstanding } from '../queries.js';
import { tallyDelivery } from '../tally.js';
import { writeOff } from '../writeOff.js';
import { CODE, DELIVERY, described, LINE } from './schemas.js';

const PAGE_SIZE = 100;
const CURSOR = { ...INTEGER, minimum: 0, maximum: Number.MAX_SAFE_INTEGER };

const shown = delivery =>
  withIsoTimes({ ...delivery, isVoided: Boolean(delivery.voided) });

export default async function adminRoutes(app) {
  app.addHook('onRequest', app.requireAdmin);
  const { withAnnounced } = app.deliveries;
  const deliveryOf = ({ auth, params }) =>
    findDelivery(app, auth.tenantId, params.id);

  app.get(
    '/admin/api/deliveries',
    described(
      'A page of open deliveries, or of all',
      objectOf({ deliveries: listOf(objectOf(DELIVERY)) }, { cursor: INTEGER }),
      {
        querystring: objectOf(
          {},
          { destGln: TEXT, closedToo: BOOLEAN, cursor: CURSOR },
        ),
      },
    ),
    async ({ auth: { tenantId }, query }) => {
      const page = await listDeliveries(app, tenantId, {
        ...query,
        limit: PAGE_SIZE,
      });
      const deliveries = await withAnnounced(tenantId, page.deliveries);
      return { ...page, deliveries: deliveries.map(shown) };
    },
  );

  app.get(
    '/admin/api/deliveries/:id',
    described(
      'A delivery, with announced against received for each product and lot',
      objectOf({ ...DELIVERY, lines: listOf(LINE) }),
      { params: BY_ID },
    ),
    async request => {
      const { tenantId } = request.auth;
      const [delivery] = await withAnnounced(tenantId, [
        await deliveryOf(request),
      ]);
      return {
        ...shown(delivery),
        lines: await tallyDelivery(app, tenantId, delivery),
      };
    },
  );

  app.get(
    '/admin/api/deliveries/:id/outstanding',
    described(
      'A page of the codes that are still on their way, outermost first',
      objectOf({ codes: listOf(CODE) }, { cursor: INTEGER }),
      { params: BY_ID, querystring: objectOf({}, { cursor: CURSOR }) },
    ),
    async request =>
      listOutstanding(app, request.auth.tenantId, await deliveryOf(request), {
        cursor: request.query.cursor,
        limit: PAGE_SIZE,
      }),
  );

  app.post(
    '/admin/api/deliveries/:id/write-off',
    described('Stop expecting the rest of a delivery', objectOf({}), {
      params: BY_ID,
      body: objectOf({ reason: { ...TEXT, maxLength: MAX_REASON_LENGTH } }),
    }),
    async request => {
      const { tenantId, userId } = request.auth;
      const delivery = await deliveryOf(request);
      const reason = request.body.reason.trim();
      if (!reason) {
        throw invalid('Say why the rest is written off.', 'reason');
      }
      await writeOff(app, tenantId, delivery, { reason, userId });
      return {};
    },
  );
}
