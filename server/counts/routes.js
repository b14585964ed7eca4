import { DAY_MS, labelOf, partsOf } from '../../core/index.js';
import { PAGE_SIZE, pageOf, RECORD, shownEvent } from '../admin/pages.js';
import { BY_ID, INTEGER, orNull, withIsoTimes } from '../admin/schemas.js';
import { CSV_FILE, sendCsv } from '../admin/spreadsheets/writeCsv.js';
import { findOwners, gtinsOf, productOf } from '../company/products.js';
import { notFound } from '../errors.js';
import { listOf, objectOf, TEXT, TIME } from '../http/schemas.js';
import { getSummary } from '../ledger/eventTable.js';
import { readStock } from '../ledger/stockTable.js';
import { eventsOfCount, listCounts, nameOf } from './counts.js';
import { reportOfCount } from './report.js';

// A count with no event for this long is no longer offered to phones.
const OPEN_MS = 3 * DAY_MS;
const MOST_SHOWN = 1000;

export async function phoneCountRoutes(app) {
  app.get(
    '/counts',
    {
      onRequest: app.requireOperator,
      schema: {
        summary:
          "The recent counts at the device's location, which it can join",
        response: {
          200: listOf(
            objectOf({
              id: TEXT,
              name: TEXT,
              gtin: orNull(TEXT),
              startedAt: TIME,
              codeCount: INTEGER,
            }),
          ),
        },
      },
    },
    async ({ auth: { tenantId, siteGln } }) => {
      const counts = await listCounts(
        { db: app.db, tenantId },
        { siteGln, since: app.now() - OPEN_MS, limit: PAGE_SIZE },
      );
      return counts.map(withIsoTimes);
    },
  );
}

/** The report of the count that an event is part of. */
async function countWith(app, tenantId, eventId) {
  const scope = { db: app.db, tenantId };
  const event = await getSummary(scope, eventId);
  const events = event?.countId ? await eventsOfCount(scope, event) : [];
  if (events.length === 0) {
    throw notFound('count');
  }
  const { siteGln, countId, countGtin } = event;
  const product = countGtin && (await productOf(app, tenantId, countGtin));
  return {
    name: nameOf(countId, events.map(one => one.docNumber).sort()[0]),
    siteGln,
    product,
    events: events.map(shownEvent),
    ...(await reportOfCount(
      app,
      tenantId,
      events,
      product && gtinsOf(product),
    )),
  };
}

export function adminCountRoutes(app, route) {
  const entriesOf = (tenantId, keys) =>
    readStock({ db: app.db, dialect: app.dialect, tenantId }, keys);

  route(
    'GET',
    '/counts',
    {
      summary: 'List counts, newest first',
      querystring: objectOf({}, { cursor: { ...TEXT, pattern: '^\\d{1,9}$' } }),
      reply: pageOf('counts'),
    },
    async (tenantId, { query }) => {
      const offset = Number(query.cursor ?? 0);
      const counts = await listCounts(
        { db: app.db, tenantId },
        { offset, limit: PAGE_SIZE + 1 },
      );
      return {
        counts: counts.slice(0, PAGE_SIZE).map(withIsoTimes),
        cursor: counts[PAGE_SIZE] && String(offset + PAGE_SIZE),
      };
    },
  );

  route(
    'GET',
    '/events/:id/count',
    {
      summary: `The report of an inventory's count, with the first ${MOST_SHOWN} missing and extra codes`,
      params: BY_ID,
      reply: RECORD,
    },
    async (tenantId, { params }) => {
      const count = await countWith(app, tenantId, params.id);
      return withIsoTimes({
        ...count,
        missing: await entriesOf(tenantId, count.missing.slice(0, MOST_SHOWN)),
        extra: await entriesOf(tenantId, count.extra.slice(0, MOST_SHOWN)),
      });
    },
  );

  route(
    'GET',
    '/events/:id/count.csv',
    {
      summary: 'All its missing and extra codes',
      params: BY_ID,
      reply: CSV_FILE,
    },
    async (tenantId, { params }, reply) => {
      const { name, missing, extra } = await countWith(
        app,
        tenantId,
        params.id,
      );
      const rows = await entriesOf(tenantId, missing.concat(extra));
      const gtinOf = row => partsOf(row.key).gtin;
      const products = await findOwners(
        app,
        tenantId,
        rows.map(gtinOf).filter(Boolean),
      );
      const isExtra = new Set(extra);
      const columns = {
        Finding: row => (isExtra.has(row.key) ? 'Extra' : 'Missing'),
        Code: row => labelOf(row.key),
        Product: row => products.get(gtinOf(row))?.name,
        Lot: row => row.lot,
        Expiry: row => row.expiry,
        'Now inside': row => row.parentKey && labelOf(row.parentKey),
      };
      return sendCsv(reply, `count-${name}`, columns, rows);
    },
  );
}
