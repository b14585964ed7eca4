import { ENTRY_FIELDS } from '../ledger/stockTable.js';

// Sorts after every character that a key may hold.
const END = '~';

const entriesOf = ({ db }, tenantId) =>
  db.selectFrom('stock').select(ENTRY_FIELDS).where('tenantId', '=', tenantId);

/** What is in stock at a site, by key. `prefix` is the start of a key. */
export async function listStock(app, tenantId, filter) {
  const { siteGln, prefix = '', cursor = '', limit } = filter;
  const rows = await entriesOf(app, tenantId)
    .where('siteGln', '=', siteGln)
    .where('state', '=', 'inStock')
    .where('key', ...(cursor < prefix ? ['>=', prefix] : ['>', cursor]))
    .where('key', '<', prefix + END)
    .orderBy('key')
    .limit(limit + 1)
    .execute();
  return {
    entries: rows.slice(0, limit),
    cursor: rows.length > limit ? rows[limit - 1].key : undefined,
  };
}
