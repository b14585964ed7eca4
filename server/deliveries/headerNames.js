import { chunksOf } from '../../core/index.js';
import { ROWS_PER_STATEMENT } from '../admin/limits.js';
import { fillInPartner } from '../company/partners.js';
import { listProducts } from '../company/products.js';

/**
 * Takes names from a file's header where the company has none, and overwrites
 * nothing. Returns how many products were added.
 */
export async function fillInNames(scope, { products, parties }) {
  const { db, tenantId } = scope;
  for (const party of parties) {
    await fillInPartner(scope, tenantId, party);
  }
  if (products.length === 0) {
    return 0;
  }
  const known = new Set(
    (await listProducts(scope, tenantId)).flatMap(({ gtin, altGtins }) => [
      gtin,
      ...altGtins,
    ]),
  );
  const rows = products
    .filter(({ gtin }) => !known.has(gtin))
    .map(product => ({ ...product, tenantId, altGtins: '[]' }));
  for (const some of chunksOf(rows, ROWS_PER_STATEMENT)) {
    await db.insertInto('products').values(some).execute();
  }
  return rows.length;
}
