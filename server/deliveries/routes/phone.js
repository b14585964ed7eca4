import etag from '@fastify/etag';
import { withIsoTimes } from '../../http/isoTimes.js';
import { offerToPhones } from '../../http/phoneRoute.js';
import { listOf, objectOf } from '../../http/schemas.js';
import { openDeliveries } from '../queries.js';
import { DELIVERY_FIELDS } from './schemas.js';

export default async function phoneRoutes(app) {
  await app.register(etag);
  offerToPhones(
    app,
    '/deliveries',
    {
      summary:
        "The deliveries on their way to the device's location. Counts include containers",
      reply: listOf(objectOf(DELIVERY_FIELDS)),
    },
    async ({ tenantId, siteGln }) => {
      app.deliveries.resume(tenantId);
      const open = await openDeliveries(app, tenantId, siteGln);
      return (await app.deliveries.withAnnounced(tenantId, open)).map(
        withIsoTimes,
      );
    },
  );
}
