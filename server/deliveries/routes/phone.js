import etag from '@fastify/etag';
import { withIsoTimes } from '../../admin/schemas.js';
import { listOf, objectOf } from '../../http/schemas.js';
import { openDeliveries } from '../queries.js';
import { DELIVERY_FIELDS } from './schemas.js';

export default async function phoneRoutes(app) {
  await app.register(etag);
  app.get(
    '/deliveries',
    {
      onRequest: app.requireOperator,
      schema: {
        summary:
          "The deliveries on their way to the device's location. Counts include containers",
        response: { 200: listOf(objectOf(DELIVERY_FIELDS)) },
      },
    },
    async ({ auth: { tenantId, siteGln } }) => {
      app.deliveries.resume(tenantId);
      const open = await openDeliveries(app, tenantId, siteGln);
      return (await app.deliveries.withAnnounced(tenantId, open)).map(
        withIsoTimes,
      );
    },
  );
}
