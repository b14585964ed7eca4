import { placeNames } from '../../company/placeNames.js';
import { OFFSET, pageOf, readPageAt } from '../../http/paging.js';
import {
  INTEGER,
  listOf,
  objectOf,
  RECORD,
  TEXT,
  TYPED,
} from '../../http/schemas.js';
import {
  CODE,
  looksLikeLabel,
  readCode,
  readKey,
} from '../../input/readCode.js';
import { CSV_FILE, sendCsv } from '../../spreadsheets/writeCsv.js';
import { codesInside, codesInStock } from '../listStock.js';
import { totalsOf } from '../stockTotals.js';

const SEARCH = {
  search: {
    ...CODE,
    description: 'A label, GTIN, product name, lot or serial',
  },
};
const TOTALS = {
  by: { ...TEXT, enum: ['product', 'lot'], default: 'lot' },
  siteGln: TYPED,
  expiresBy: { ...TEXT, format: 'date' },
  ...SEARCH,
};
const ENTRIES = pageOf('entries', RECORD, { total: INTEGER });
const TOTAL = objectOf(
  { siteGln: TEXT, gtin: TEXT, expiry: TEXT, units: INTEGER },
  { name: TEXT, lot: TEXT },
);

const totalColumns = (names, by) => ({
  Location: row => names.get(row.siteGln),
  GLN: row => row.siteGln,
  Product: row => row.name,
  GTIN: row => row.gtin,
  ...(by === 'lot'
    ? { Lot: row => row.lot, Expiry: row => row.expiry }
    : { 'First expiry': row => row.expiry }),
  Units: row => row.units,
});

export default function stock(app, route) {
  route(
    'GET',
    '/stock',
    {
      summary: 'What is in stock at a location',
      querystring: objectOf({ siteGln: TYPED }, { ...SEARCH, ...OFFSET }),
      reply: ENTRIES,
    },
    async (tenantId, { query }) => {
      const page = await app.ledger.read(tenantId, scope =>
        codesInStock(scope, query),
      );
      // A mistyped label is refused with its cause, and not said to be absent.
      if (page.total === 0 && looksLikeLabel(query.search)) {
        readCode(app, 'search', query.search);
      }
      return page;
    },
  );

  route(
    'GET',
    '/stock/contents',
    {
      summary: 'What is directly inside a container',
      querystring: objectOf({ code: CODE }, OFFSET),
      reply: ENTRIES,
    },
    (tenantId, { query }) =>
      app.ledger.read(tenantId, scope =>
        codesInside(scope, readKey(app, 'code', query.code), query.cursor),
      ),
  );

  route(
    'GET',
    '/stock/totals',
    {
      summary: 'Units in stock, by product or by lot and expiry date',
      querystring: objectOf({}, { ...TOTALS, ...OFFSET }),
      reply: objectOf({ totals: listOf(TOTAL) }, { cursor: TEXT }),
    },
    async (tenantId, { query }) => {
      const { rows, cursor } = await readPageAt(query.cursor, range =>
        app.ledger.read(tenantId, scope => totalsOf(scope, query, range)),
      );
      return { totals: rows, cursor };
    },
  );

  route(
    'GET',
    '/stock/totals.csv',
    {
      summary: 'The same totals, all in one file',
      querystring: objectOf({}, TOTALS),
      reply: CSV_FILE,
    },
    async (tenantId, { query }, reply) =>
      sendCsv(
        reply,
        'stock-totals',
        totalColumns(await placeNames(app, tenantId), query.by),
        await app.ledger.read(tenantId, scope => totalsOf(scope, query)),
      ),
  );
}
