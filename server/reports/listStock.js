import { ENTRY_FIELDS } from '../ledger/stockTable.js';
import { testsFor } from './stockSearch.js';

const owned = ({ db, tenantId }) =>
  db.selectFrom('stock').where('tenantId', '=', tenantId);

async function countOf(query) {
  const { count } = await query
    .select(eb => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

async function someOf(query, { offset, limit }) {
  const rows = await query
    .select(ENTRY_FIELDS)
    .orderBy('id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(row => ({ ...row, updatedAt: new Date(row.updatedAt) }));
}

/** Part of what is in stock at a site, by product. A search also gives its `total`. */
export async function codesInStock(scope, filter, range) {
  const query = owned(scope)
    .where('siteGln', '=', filter.siteGln)
    .where('state', '=', 'inStock')
    .where((await testsFor(scope, filter)).ofCodes);
  return {
    rows: await someOf(
      query.orderBy('gtin', order => order.nullsFirst()),
      range,
    ),
    total: filter.search ? await countOf(query) : undefined,
  };
}

/** Part of what is directly inside a container, and the `total`. */
export async function codesInside(scope, key, range) {
  const query = owned(scope).where('parentKey', '=', key);
  return { rows: await someOf(query, range), total: await countOf(query) };
}
