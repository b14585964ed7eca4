import etag from '@fastify/etag';
import { CONFIG_SCHEMA, readConfig } from '../company/config.js';
import { listLocations, LOCATION_SCHEMA } from '../company/locations.js';
import { listPartners } from '../company/partners.js';
import { listProducts, PRODUCT_SCHEMA } from '../company/products.js';
import { offerToPhones } from '../http/phoneRoute.js';
import { BOOLEAN, INTEGER, listOf, objectOf, TEXT } from '../http/schemas.js';
import { HOLD_FIELDS, standingHolds } from '../lots/holds.js';
import { listRemainders } from '../pickLists/queries.js';
import { VERSION } from '../version.js';

const CONFIG = objectOf({ tenantId: TEXT, ...CONFIG_SCHEMA.properties });

const PICK_LIST = objectOf(
  {
    id: TEXT,
    name: TEXT,
    op: TEXT,
    lines: listOf(
      objectOf({
        gtin: TEXT,
        expectedQty: { ...INTEGER, description: 'What is left to pick' },
      }),
    ),
  },
  {
    counterpartGln: TEXT,
    orderNumber: TEXT,
    started: BOOLEAN,
    eventIds: { ...listOf(TEXT), description: 'The events already taken off' },
  },
);

/** What the administrator sets and phones only read. Each reply has an ETag. */
export default async function catalogueRoutes(app) {
  await app.register(etag);

  /** A long list has its tag stored, so that an unchanged one is not even read. */
  const unlessUnchanged = column => async (request, reply) => {
    const { tenantId } = request.auth;
    const stored = await app.db
      .selectFrom('tenants')
      .select(column)
      .where('id', '=', tenantId)
      .executeTakeFirstOrThrow();
    const tag = `"${VERSION}-${stored[column]}"`;
    reply.header('etag', tag);
    if (request.headers['if-none-match']?.includes(tag)) {
      return reply.code(304).send();
    }
  };

  const offer = (url, summary, reply, read, preHandler) =>
    offerToPhones(app, url, { summary, reply, preHandler }, read);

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
    unlessUnchanged('partnersTag'),
  );

  offer(
    '/products',
    "The company's products",
    listOf(PRODUCT_SCHEMA),
    ({ tenantId }) => listProducts(app, tenantId),
    unlessUnchanged('productsTag'),
  );

  offer(
    '/holds',
    'The lots that are on hold',
    listOf(objectOf(HOLD_FIELDS)),
    ({ tenantId }) => standingHolds(app, tenantId),
  );

  offer(
    '/picklists',
    "The open picking lists of the device's location",
    listOf(PICK_LIST),
    ({ tenantId, locationId }) => listRemainders(app, tenantId, locationId),
  );
}
