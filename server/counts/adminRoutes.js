import { labelOf, partsOf } from '../../core/index.js';
import { findOwners, gtinsOf, productOf } from '../company/products.js';
import { notFound } from '../errors.js';
import { shownEvent } from '../events/shownEvent.js';
import { withIsoTimes } from '../http/isoTimes.js';
import { OFFSET, pageOf, readPageAt } from '../http/paging.js';
import { BY_ID, objectOf, RECORD } from '../http/schemas.js';
import { getSummary } from '../ledger/eventTable.js';
import { readStock } from '../ledger/stockTable.js';
import { CSV_FILE, sendCsv } from '../spreadsheets/writeCsv.js';
import { eventsOfCount, listCounts, nameOf } from './counts.js';
import { reportOfCount } from './report.js';

const MOST_SHOWN = 1000;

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

export default function counts(app, route) {
  const entriesOf = (tenantId, keys) =>
    readStock({ db: app.db, dialect: app.dialect, tenantId }, keys);

  route(
    'GET',
    '/counts',
    {
      summary: 'List counts, newest first',
      querystring: objectOf({}, OFFSET),
      reply: pageOf('counts'),
    },
    async (tenantId, { query }) => {
      const { rows, cursor } = await readPageAt(query.cursor, range =>
        listCounts({ db: app.db, tenantId }, range),
      );
      return { counts: rows.map(withIsoTimes), cursor };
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
