import { partsOf } from '../../core/index.js';
import { replaceRows, selectIn, statementsIn } from './sql.js';

// A phone holds its own site's view alone, so a row names no site. Its `state`
// is an entry's, or 'inbound' for shipped goods that are on their way here.
export const STATES = ['inStock', 'inbound', 'shipped', 'destroyed'];

export const ENTRY_COLUMNS = [
  'key',
  'state',
  'updatedAt',
  'lot',
  'expiry',
  'parentKey',
  'deliveryId',
  'level',
  'contentsKnown',
  'contentGtin',
  'contentCount',
];

/** What SSCCs are counted under in `stockTotals`, in place of a GTIN. */
export const SSCC_GROUP = 'sscc';

/** An entry's values, in the order of ENTRY_COLUMNS. */
export function valuesOf(entry, siteGln) {
  const isInbound = entry.state === 'shipped' && entry.siteGln === siteGln;
  return [
    entry.key,
    isInbound ? 'inbound' : entry.state,
    entry.updatedAt,
    entry.lot,
    entry.expiry,
    entry.parentKey,
    (isInbound && entry.placedBy) || null,
    entry.level,
    entry.contentsKnown ? 1 : null,
    entry.contentGtin ?? null,
    entry.contentCount ?? null,
  ];
}

/** Turns a row into the entry that the step functions take. */
export function toEntry(row, siteGln) {
  row.inbound = row.state === 'inbound';
  row.siteGln = row.inbound || row.state === 'inStock' ? siteGln : null;
  row.state = row.inbound ? 'shipped' : row.state;
  // A delivery's id is its shipment's. Steps keep `placedBy` until the goods move.
  row.placedBy = row.deliveryId;
  row.contentsKnown = Boolean(row.contentsKnown);
  return row;
}

// Old SQLite uses the index `stockChangedHere` only if `updatedAt` is tested too.
export const IS_CHANGED_HERE = 'pulled IS NOT NULL AND updatedAt >= 0';

/** The entries that a StockView loads, from the rows of a table that pass a test. */
export function entrySource({ db, siteGln }, table = 'stock', test = '1') {
  const select = `SELECT * FROM ${table} WHERE ${test} AND`;
  const entries = rows => rows.map(row => toEntry(row, siteGln));
  const by = column => keys =>
    selectIn(db, `${select} ${column}`, keys).then(entries);
  return {
    byKeys: by('key'),
    byParents: by('parentKey'),

    /** A source that has one code and its children already. A scan then waits for one query, not two. */
    async readAhead(key) {
      const found = await db
        .query(`${select} key = ? UNION ALL ${select} parentKey = ?`, [
          key,
          key,
        ])
        .then(entries);
      const foundOrBy = column => keys =>
        keys.length === 1 && keys[0] === key
          ? found.filter(entry => entry[column] === key)
          : by(column)(keys);
      return { byKeys: foundOrBy('key'), byParents: foundOrBy('parentKey') };
    },

    where: (sql, params = []) =>
      db.query(`${select} ${sql}`, params).then(entries),
  };
}

const nothing = async () => [];
export const NO_STOCK = { byKeys: nothing, byParents: nothing, where: nothing };

export const CLEAR_STOCK = [
  ['DELETE FROM stock', []],
  ['DELETE FROM stockTotals', []],
];

/** Gathers changes to the number of codes of each state and product. */
function createTotals() {
  const deltas = new Map(STATES.map(state => [state, new Map()]));
  return {
    add([key, state], by) {
      const byGtin = deltas.get(state);
      const gtin = partsOf(key).gtin ?? SSCC_GROUP;
      byGtin.set(gtin, (byGtin.get(gtin) ?? 0) + by);
    },
    statements: () =>
      STATES.flatMap(state =>
        Array.from(deltas.get(state), ([gtin, by]) => [
          `INSERT OR REPLACE INTO stockTotals (state, gtin, count) VALUES (?1, ?2, ?3 +
            coalesce((SELECT count FROM stockTotals WHERE state = ?1 AND gtin = ?2), 0))`,
          [state, gtin, by],
        ]),
      ),
  };
}

const inStockSince = (from, to) =>
  from?.state === 'inStock' && to.state === 'inStock'
    ? (from.inStockSince ?? from.updatedAt)
    : null;

/** Statements for changes `{ key, from, to, pulled }`; no `to` drops the entry. */
export function writeStock(changes, siteGln) {
  const rows = [];
  const dropped = [];
  const totals = createTotals();
  for (const { key, from, to, pulled } of changes) {
    if (from) {
      totals.add(valuesOf(from, siteGln), -1);
    }
    if (to) {
      const values = valuesOf(to, siteGln);
      totals.add(values, 1);
      values.push(pulled, inStockSince(from, to));
      rows.push(values);
    } else {
      dropped.push(key);
    }
  }
  // In key order, each statement touches few pages.
  rows.sort((a, b) => (a[0] < b[0] ? -1 : 1));
  return replaceRows(
    'stock',
    [...ENTRY_COLUMNS, 'pulled', 'inStockSince'],
    rows,
  ).concat(
    statementsIn('DELETE FROM stock WHERE key', dropped),
    totals.statements(),
  );
}
