import { sql } from 'kysely';
import { holdsWordsOf } from '../../core/folded.js';
import { readScan } from '../../core/gs1/index.js';
import { findOwners, gtinsOf, productOf } from '../company/products.js';
import { jsonRows } from '../ledger/json.js';
import { PRODUCT_OF_CODE } from './stockColumns.js';

/** The totals of what is in stock at one site, or at all. The literals match an index. */
export const totalsInStock = ({ db, tenantId }, siteGln) =>
  db
    .selectFrom('stockTotals')
    .where('tenantId', '=', tenantId)
    .$if(Boolean(siteGln), query => query.where('siteGln', '=', siteGln))
    .where(sql`state = 'inStock' and units > 0 and gtin > ''`);

async function gtinsNamed(scope, siteGln, text) {
  const rows = await totalsInStock(scope, siteGln)
    .select('gtin')
    .distinct()
    .execute();
  const owners = await findOwners(
    scope,
    scope.tenantId,
    rows.map(row => row.gtin),
  );
  const matches = holdsWordsOf(text);
  return [...owners.keys()].filter(gtin => matches(owners.get(gtin).name));
}

/**
 * Turns a label, a GTIN, words of a name, a lot or a serial into two SQL tests:
 * `ofCodes` for rows of `stock`, and `ofTotals` for rows of `stock_totals`.
 */
export async function testsFor(scope, { siteGln, search = '' }) {
  const text = search.trim();
  if (!text) {
    return { ofCodes: sql`true`, ofTotals: sql`true` };
  }
  const { key, gtin, lot, ais } = readScan(text, {
    source: 'typed',
    today: new Date(scope.now),
  });
  const gtins = gtin
    ? gtinsOf(await productOf(scope, scope.tenantId, gtin))
    : await gtinsNamed(scope, siteGln, text);
  const wanted = jsonRows(scope.dialect).texts(JSON.stringify(gtins));

  // Lot 1042 also reads as the barcode of lot 42.
  const isBareLot = ais?.length === 1 && /^\d/.test(text);

  function isWanted(column) {
    const isProduct = sql`${column} in (select value from ${wanted})`;
    return gtin && lot
      ? sql`(${isProduct} and lot = ${lot})`
      : sql`(${isProduct} or lower(lot) in (lower(${text}), lower(${isBareLot ? text : (lot ?? text)})))`;
  }

  return {
    ofCodes: key
      ? sql`key = ${key}`
      : sql`(${isWanted(PRODUCT_OF_CODE)} or key = '01' || gtin || '21' || ${text})`,
    ofTotals: isWanted(sql`gtin`),
  };
}
