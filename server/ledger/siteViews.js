import { sql } from 'kysely';
import { chunksOf } from '../../core/index.js';
import { STOCK_CHANGED } from '../company/context.js';
import { withCodesInside } from './historyTable.js';
import { jsonRows } from './json.js';
import { announce } from './scope.js';

// A site sees each code that it has handled or is to receive. Changed keys are
// logged for each site, so that a pull costs as much as the changes, not the stock.

export const KEYS_PER_PART = 1000;
const IDS_AT_ONCE = 50000;

/** Puts codes that are about to be logged into a site's view. */
export async function addToSite({ db, dialect, sites }, siteGln, ids) {
  if (sites.has(siteGln) && ids.length > 0) {
    await sql`
      insert into site_codes (code_id, site_gln)
      select cast(value as bigint), ${siteGln}
      from ${jsonRows(dialect).texts(JSON.stringify(ids))}
      where true on conflict do nothing
    `.execute(db);
  }
}

/**
 * Puts codes that have not changed into a site's view, and logs those that are
 * new to it. Each of `roots` is `[id, time]`, and brings what it held at that time.
 */
export async function showToSite(scope, siteGln, roots) {
  const { db, dialect, version } = scope;
  if (roots.length === 0) {
    return;
  }
  const { rows } = await sql`
    ${withCodesInside(scope, roots)}
    insert into site_codes (code_id, site_gln)
    select id, ${siteGln} from inside where true
    on conflict do nothing returning code_id
  `.execute(db);
  const ids = rows.map(row => row.codeId);
  if (ids.length > 0) {
    await sql`update stock set version = ${version}
      where id ${jsonRows(dialect).amongIds(ids)}`.execute(db);
    await logChanges(scope, ids);
  }
}

/** Adds parts to a site's log. One with no keys only moves its phones' cursors on. */
export async function logParts(scope, siteGln, parts) {
  const { db, tenantId, version, now: writtenAt } = scope;
  const { last } = await db
    .selectFrom('stockChanges')
    .select(eb => eb.fn.max('part').as('last'))
    .where(eb => eb.and({ tenantId, siteGln, version }))
    .executeTakeFirstOrThrow();
  await db
    .insertInto('stockChanges')
    .values(
      parts.map((keys, at) => ({
        tenantId,
        siteGln,
        version,
        part: (last ?? -1) + 1 + at,
        writtenAt,
        size: keys.length,
        keys: JSON.stringify(keys),
      })),
    )
    .execute();
  announce(scope, STOCK_CHANGED, siteGln);
}

/** Logs rows that now have the scope's version, for every site that sees them. */
export async function logChanges(scope, changedIds) {
  const { amongIds, gathered } = jsonRows(scope.dialect);
  for (const ids of chunksOf(changedIds, IDS_AT_ONCE)) {
    const { rows } = await sql`
      select site_gln,
        ${gathered(sql`(select key from stock where id = code_id)`)} as found
      from site_codes where code_id ${amongIds(ids)} group by site_gln
    `.execute(scope.db);
    for (const { siteGln, found } of rows) {
      const keys = JSON.parse(found).map(([key]) => key);
      await logParts(scope, siteGln, chunksOf(keys, KEYS_PER_PART));
    }
  }
}
