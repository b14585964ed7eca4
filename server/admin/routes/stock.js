import { listOf, objectOf, TEXT, TIME } from '../../http/schemas.js';
import { placeNames } from '../../company/placeNames.js';
import { codesInside, codesInStock } from '../../reports/listStock.js';
import { totalsOf } from '../../reports/stockTotals.js';
import { PAGE_SIZE, RECORD } from '../pages.js';
import { CODE, looksLikeLabel, readCode, readKey } from '../readCode.js';
import { INTEGER, TYPED } from '../schemas.js';
import { CSV_FILE, sendCsv } from '../spreadsheets/writeCsv.js';

const CURSOR = { cursor: { ...INTEGER, minimum: 0, maximum: 1e9, default: 0 } };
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
const ENTRIES = objectOf(
  { entries: listOf({ ...RECORD, properties: { updatedAt: TIME } }) },
  { cursor: TEXT, total: INTEGER },
);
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
  /** `read(scope, { offset, limit })` gives `{ rows, total }`. */
  async function pageAt(tenantId, offset, field, read) {
    const { rows, total } = await app.ledger.read(tenantId, scope =>
      read(scope, { offset, limit: PAGE_SIZE + 1 }),
    );
    return {
      [field]: rows.slice(0, PAGE_SIZE),
      cursor: rows.length > PAGE_SIZE ? String(offset + PAGE_SIZE) : undefined,
      total,
    };
  }

  route(
    'GET',
    '/stock',
    {
      summary: 'What is in stock at a location',
      querystring: objectOf({ siteGln: TYPED }, { ...SEARCH, ...CURSOR }),
      reply: ENTRIES,
    },
    async (tenantId, { query }) => {
      const page = await pageAt(
        tenantId,
        query.cursor,
        'entries',
        (scope, range) => codesInStock(scope, query, range),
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
      querystring: objectOf({ code: CODE }, CURSOR),
      reply: ENTRIES,
    },
    (tenantId, { query }) =>
      pageAt(tenantId, query.cursor, 'entries', (scope, range) =>
        codesInside(scope, readKey(app, 'code', query.code), range),
      ),
  );

  route(
    'GET',
    '/stock/totals',
    {
      summary: 'Units in stock, by product or by lot and expiry date',
      querystring: objectOf({}, { ...TOTALS, ...CURSOR }),
      reply: objectOf({ totals: listOf(TOTAL) }, { cursor: TEXT }),
    },
    (tenantId, { query }) =>
      pageAt(tenantId, query.cursor, 'totals', async (scope, range) => ({
        rows: await totalsOf(scope, query, range),
      })),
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
