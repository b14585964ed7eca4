import { sql } from 'kysely';
import { findOwners } from '../company/products.js';
import { jsonRows } from '../ledger/json.js';
import { PRODUCT_OF_CODE, UNITS_OF_CODE } from './stockColumns.js';
import { testsFor, totalsInStock } from './stockSearch.js';

const { compare } = new Intl.Collator('en', { numeric: true });

const ownersOfRows = (scope, rows) =>
  findOwners(
    scope,
    scope.tenantId,
    rows.map(row => row.gtin),
  );

async function withNames(scope, rows) {
  const owners = await ownersOfRows(scope, rows);
  return rows.map(row => ({ ...row, name: owners.get(row.gtin)?.name }));
}

/** A row for each site, GTIN, lot and expiry date, the soonest to expire first. */
async function byLot(scope, query, range) {
  const rows = await query
    .select(['siteGln', 'gtin', 'lot', 'expiry', 'units'])
    .orderBy(sql`expiry = '', expiry, gtin, lot, site_gln`)
    .$if(Boolean(range), all => all.limit(range.limit).offset(range.offset))
    .execute();
  return withNames(scope, rows);
}

/** A row for each site and product, by name, with its earliest expiry date. */
async function byProduct(scope, query, range) {
  const rows = await query
    .select([
      'siteGln',
      'gtin',
      sql`cast(sum(units) as bigint)`.as('units'),
      sql`coalesce(min(nullif(expiry, '')), '')`.as('expiry'),
    ])
    .groupBy(['siteGln', 'gtin'])
    .execute();
  const owners = await ownersOfRows(scope, rows);
  const totals = new Map();
  for (const { siteGln, units, expiry, ...row } of rows) {
    const { gtin, name } = owners.get(row.gtin) ?? row;
    const other = totals.get(siteGln + gtin);
    totals.set(siteGln + gtin, {
      siteGln,
      gtin,
      name,
      units: units + (other?.units ?? 0),
      expiry: [expiry, other?.expiry].filter(Boolean).sort()[0] ?? '',
    });
  }
  const placeOf = ({ name = '', gtin, siteGln }) =>
    `${name} ${gtin} ${siteGln}`;
  const sorted = [...totals.values()].sort((a, b) =>
    compare(placeOf(a), placeOf(b)),
  );
  return range ? sorted.splice(range.offset, range.limit) : sorted;
}

/** `filter` is `{ by, siteGln, search, expiresBy }`. Without a `range`, all rows. */
export async function totalsOf(scope, filter, range) {
  const { by, siteGln, expiresBy } = filter;
  const query = totalsInStock(scope, siteGln)
    .where((await testsFor(scope, filter)).ofTotals)
    .$if(Boolean(expiresBy), all =>
      all.where('expiry', '>', '').where('expiry', '<=', expiresBy),
    );
  return (by === 'lot' ? byLot : byProduct)(scope, query, range);
}

/** The units at any depth inside a container, by GTIN, lot and expiry date. */
export async function totalsInside(scope, key) {
  const { db, dialect, tenantId } = scope;
  const isChild = sql`s.tenant_id = ${tenantId} and s.parent_key = inside.key`;
  const { rows } = await sql`
    with recursive inside as (
      select * from stock where tenant_id = ${tenantId} and parent_key = ${key}
      union all
      select s.* from inside cross join ${jsonRows(dialect).lookUp('stock', 's', isChild)}
    )
    select ${PRODUCT_OF_CODE} as gtin, coalesce(lot, '') as lot,
      coalesce(expiry, '') as expiry, sum(${UNITS_OF_CODE}) as units
    from inside where ${PRODUCT_OF_CODE} is not null group by 1, 2, 3 order by 1, 2, 3
  `.execute(db);
  return withNames(scope, rows);
}
