import { replaceRows } from './sql.js';
import {
  ENTRY_COLUMNS,
  entrySource,
  NO_STOCK,
  SSCC_GROUP,
  valuesOf,
} from './stockRows.js';

// The entries of a pull wait in `pulledStock` until its last page has come.

// SQLite sorts and journals a statement's rows in memory.
const ROWS_PER_STATEMENT = 5000;

/** The state of a waiting row whose code the server no longer has. */
const REMOVED = 'removed';

export const CLEAR_PAGES = ['DELETE FROM pulledStock', []];

export const insertPage = (entries, siteGln) =>
  replaceRows(
    'pulledStock',
    ENTRY_COLUMNS,
    entries.map(entry => valuesOf(entry, siteGln)),
  );

/** Stock as it will be stored once the waiting rows are in it. */
export function sourceAfterPull(site, isWhole) {
  const waiting = entrySource(site, 'pulledStock', `state <> '${REMOVED}'`);
  const rest = isWhole
    ? NO_STOCK
    : entrySource(
        site,
        'stock',
        'NOT EXISTS (SELECT 1 FROM pulledStock p WHERE p.key = stock.key)',
      );
  const combined = name => async keys =>
    (await waiting[name](keys)).concat(await rest[name](keys));
  return {
    byKeys: combined('byKeys'),
    byParents: combined('byParents'),
    where: rest.where,
  };
}

const IN_RANGE = 'p.rowid > ?1 AND p.rowid <= ?2';

const MERGE = [
  `INSERT OR REPLACE INTO stockTotals (state, gtin, count)
    SELECT state, gtin, sum(change) + coalesce((SELECT count FROM stockTotals t
      WHERE t.state = changes.state AND t.gtin = changes.gtin), 0)
    FROM (
      SELECT state, change,
        CASE WHEN key < '01' THEN '${SSCC_GROUP}' ELSE substr(key, 3, 14) END AS gtin
      FROM (
        SELECT p.key AS key, p.state AS state, 1 AS change FROM pulledStock p
          WHERE ${IN_RANGE} AND p.state <> '${REMOVED}'
        UNION ALL
        SELECT s.key, s.state, -1 FROM pulledStock p
          CROSS JOIN stock s ON s.key = p.key WHERE ${IN_RANGE}
      )
    ) changes GROUP BY state, gtin`,
  `DELETE FROM stock WHERE key IN
    (SELECT key FROM pulledStock p WHERE ${IN_RANGE} AND state = '${REMOVED}')`,
  `INSERT OR REPLACE INTO stock (${ENTRY_COLUMNS.join()}, inStockSince)
    SELECT ${ENTRY_COLUMNS.join()}, (SELECT coalesce(s.inStockSince, s.updatedAt) FROM stock s
      WHERE s.key = p.key AND +s.state = 'inStock' AND p.state = 'inStock')
    FROM pulledStock p WHERE ${IN_RANGE} AND state <> '${REMOVED}'`,
];

/**
 * `statements` move the waiting rows into stock, and none passes through
 * JavaScript. `changes` lists them for listeners, or is null if they are many.
 */
export async function planMerge(site) {
  const [{ last }] = await site.db.query(
    'SELECT coalesce(max(rowid), 0) AS last FROM pulledStock',
    [],
  );
  const statements = [];
  for (let done = 0; done < last; done += ROWS_PER_STATEMENT) {
    MERGE.forEach(sql =>
      statements.push([sql, [done, done + ROWS_PER_STATEMENT]]),
    );
  }
  if (last > ROWS_PER_STATEMENT) {
    return { statements, changes: null };
  }
  const entries = await entrySource(site, 'pulledStock').where('1');
  const changes = entries.map(entry => ({
    key: entry.key,
    to: entry.state === REMOVED ? undefined : entry,
  }));
  return { statements, changes };
}
