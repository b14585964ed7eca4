import { withIsoTimes } from '../http/isoTimes.js';
import { readPageAt } from '../http/paging.js';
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

async function entriesAt(query, offset) {
  const entries = query.select(ENTRY_FIELDS).orderBy('id').offset(offset);
  const { rows, cursor } = await readPageAt(offset, ({ limit }) =>
    entries.limit(limit).execute(),
  );
  return { entries: rows.map(withIsoTimes), cursor };
}

/** A page of what is in stock at a site, by product. A search also gives its `total`. */
export async function codesInStock(scope, filter) {
  const query = owned(scope)
    .where('siteGln', '=', filter.siteGln)
    .where('state', '=', 'inStock')
    .where((await testsFor(scope, filter)).ofCodes);
  return {
    ...(await entriesAt(
      query.orderBy('gtin', order => order.nullsFirst()),
      filter.cursor,
    )),
    total: filter.search ? await countOf(query) : undefined,
  };
}

/** A page of what is directly inside a container, and the `total`. */
export async function codesInside(scope, key, offset) {
  const query = owned(scope).where('parentKey', '=', key);
  return { ...(await entriesAt(query, offset)), total: await countOf(query) };
}
