import { partsOf, sameEntry } from '../../core/index.js';
import { replaceRows, selectIn, statementsIn } from './sql.js';

const COLUMNS = [
  'key',
  'state',
  'parentKey',
  'level',
  'lot',
  'expiry',
  'updatedAt',
  'pulled',
];

const SELECT = `SELECT ${COLUMNS.join()} FROM stock`;

/** Stock entries from the table. A phone holds its own site's view alone. */
export function stockSource(db, siteGln) {
  const placed = rows => {
    rows.forEach(
      row => (row.siteGln = row.state === 'inStock' ? siteGln : null),
    );
    return rows;
  };
  return {
    byKeys: keys => selectIn(db, `${SELECT} WHERE key`, keys).then(placed),
    byParents: keys =>
      selectIn(db, `${SELECT} WHERE parentKey`, keys).then(placed),
    // Old SQLite takes the partial index only for a test of its column.
    changedHere: () =>
      db
        .query(`${SELECT} WHERE pulled IS NOT NULL AND updatedAt >= 0`, [])
        .then(placed),
    shippedBefore: time =>
      db.query(
        `${SELECT} WHERE state = 'shipped' AND updatedAt < ? AND pulled IS NULL`,
        [time],
      ),
  };
}

export const CLEAR_STOCK = [
  ['DELETE FROM stock', []],
  ['DELETE FROM stockTotals', []],
];

function updateTotals(changes) {
  const deltas = {
    inStock: new Map(),
    shipped: new Map(),
    destroyed: new Map(),
  };
  const bump = (entry, gtin, by) =>
    entry &&
    deltas[entry.state].set(gtin, (deltas[entry.state].get(gtin) ?? 0) + by);
  for (const { key, from, to } of changes) {
    if (from?.state !== to?.state) {
      const gtin = partsOf(key).gtin ?? '';
      bump(from, gtin, -1);
      bump(to, gtin, 1);
    }
  }
  return Object.entries(deltas).flatMap(([state, byGtin]) =>
    Array.from(byGtin, ([gtin, by]) => [
      `INSERT OR REPLACE INTO stockTotals (state, gtin, count) VALUES (?1, ?2, ?3 +
        coalesce((SELECT count FROM stockTotals WHERE state = ?1 AND gtin = ?2), 0))`,
      [state, gtin, by],
    ]),
  );
}

/** Statements for changes `{ key, from, to, pulled }`; no `to` drops the entry. */
export function writeStock(changes) {
  const rows = [];
  const dropped = [];
  // Rows that the server now agrees with, which leave most indexes alone.
  const agreed = [];
  for (const { key, from, to, pulled } of changes) {
    if (!to) {
      dropped.push(key);
    } else if (pulled === null && sameEntry(from, to)) {
      agreed.push(key);
    } else {
      const { state, parentKey, level, lot, expiry, updatedAt } = to;
      rows.push([key, state, parentKey, level, lot, expiry, updatedAt, pulled]);
    }
  }
  // In key order, each statement touches few pages.
  rows.sort((a, b) => (a[0] < b[0] ? -1 : 1));
  return replaceRows('stock', COLUMNS, rows).concat(
    statementsIn('UPDATE stock SET pulled = NULL WHERE key', agreed.sort()),
    statementsIn('DELETE FROM stock WHERE key', dropped),
    updateTotals(changes),
  );
}
