import { CONFIG_SCHEMA, readConfig } from '../company/config.js';
import { listLocations, LOCATION_SCHEMA } from '../company/locations.js';
import { listPartners } from '../company/partners.js';
import { listProducts, PRODUCT_SCHEMA } from '../company/products.js';
import { listOf, objectOf, TEXT } from '../http/schemas.js';

const CONFIG = objectOf({ tenantId: TEXT, ...CONFIG_SCHEMA.properties });

const PICK_LIST = objectOf(
  {
    id: TEXT,
    name: TEXT,
    op: TEXT,
    lines: listOf(objectOf({ gtin: TEXT, expectedQty: { type: 'integer' } })),
  },
  { counterpartGln: TEXT },
);

/** What the administrator sets and phones only read. */
export default async function catalogueRoutes(app) {
  const offer = (url, summary, reply, read) =>
    app.get(
      url,
      {
        onRequest: app.requireOperator,
        schema: { summary, response: { 200: reply } },
      },
      request => read(request.auth),
    );

  offer('/config', "The company's settings", CONFIG, async ({ tenantId }) => ({
    tenantId,
    ...(await readConfig(app, tenantId)),
  }));

  offer(
    '/locations',
    "The company's locations",
    listOf(LOCATION_SCHEMA),
    ({ tenantId }) => listLocations(app, tenantId),
  );

  offer(
    '/partners',
    "The company's suppliers and customers",
    listOf(objectOf({ id: TEXT, gln: TEXT, name: TEXT })),
    ({ tenantId }) => listPartners(app, tenantId),
  );

  offer(
    '/products',
    "The company's products",
    listOf(PRODUCT_SCHEMA),
    ({ tenantId }) => listProducts(app, tenantId),
  );

  offer(
    '/picklists',
    "The open picking lists of the device's location",
    listOf(PICK_LIST),
    async ({ tenantId, locationId }) => {
      const rows = await app.db
        .selectFrom('pickLists')
        .select(['id', 'name', 'op', 'counterpartGln', 'lines'])
        .where('tenantId', '=', tenantId)
        .where('locationId', '=', locationId)
        .where('closedAt', 'is', null)
        .orderBy('createdAt')
        .orderBy('name')
        .execute();
      return rows.map(row => ({
        ...row,
        counterpartGln: row.counterpartGln ?? undefined,
        lines: JSON.parse(row.lines),
      }));
    },
  );
}
