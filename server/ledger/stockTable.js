import { sql } from 'kysely';
import { countOnTheirWay } from '../deliveries/counts.js';
import { jsonRows, selectArrays } from './json.js';

export const LABEL_COLUMNS = [
  'level',
  'contents_known',
  'lot',
  'expiry',
  'content_gtin',
  'content_count',
];

export const labelValuesOf = entry => [
  entry.level,
  Number(entry.contentsKnown),
  entry.lot,
  entry.expiry,
  entry.contentGtin,
  entry.contentCount,
];

/** What the API tells of a row of `stock`. */
export const ENTRY_FIELDS = [
  'key',
  'state',
  'siteGln',
  'shipmentId',
  'parentKey',
  'level',
  'contentsKnown',
  'lot',
  'expiry',
  'contentGtin',
  'contentCount',
  'updatedAt',
];

/** A `from` clause that gives the tenant's rows for some keys as `s`. */
export function stockByKeys({ dialect, tenantId }, keys) {
  const { lookUp, texts } = jsonRows(dialect);
  return sql`from ${texts(JSON.stringify(keys))} as wanted cross join
    ${lookUp('stock', 's', sql`s.tenant_id = ${tenantId} and s.key = wanted.value`)}`;
}

const columnOf = field =>
  `s.${field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}`;

/** Some fields of the present rows for any number of keys. */
export async function readStock(scope, keys, fields = ENTRY_FIELDS) {
  const found = await selectArrays(
    scope,
    sql.raw(fields.map(columnOf).join()),
    stockByKeys(scope, keys),
  );
  return found.map(values => {
    const row = {};
    fields.forEach((field, at) => (row[field] = values[at]));
    return row;
  });
}

// A pallet that nobody has looked into counts as its label says.
const BY_LABEL = 'contents_known = 0 and content_gtin is not null';

/** Adds rows to the totals, or with a `sign` of -1 takes them out before they change. */
export async function countInTotals({ db, dialect, tenantId }, ids, sign) {
  if (ids.length === 0) {
    return;
  }
  await sql`
    insert into stock_totals (tenant_id, site_gln, state, gtin, lot, expiry, units)
    select ${tenantId}, site_gln, state,
      case when ${sql.raw(BY_LABEL)} then content_gtin else coalesce(gtin, '') end,
      coalesce(lot, ''), coalesce(expiry, ''),
      ${sql.lit(sign)} * sum(case when ${sql.raw(BY_LABEL)} then coalesce(content_count, 0) else 1 end)
    from stock where id ${jsonRows(dialect).amongIds(ids)} and state is not null
    group by 2, 3, 4, 5, 6
    on conflict (tenant_id, site_gln, state, gtin, lot, expiry)
    do update set units = stock_totals.units + excluded.units
  `.execute(db);
  await countOnTheirWay({ db, dialect, tenantId }, ids, sign);
}
