import { levelFrom, partsOf, sgtinKey, swapYZ } from '../../core/index.js';
import { END, marks, selectIn } from './sql.js';

const STATES = ['inStock', 'shipped', 'destroyed'];

const ROW = `SELECT s.key, s.state, s.parentKey, s.level, s.lot, s.expiry, s.updatedAt,
  (SELECT count(*) FROM stock c WHERE c.parentKey = s.key) AS childCount,
  EXISTS (SELECT 1 FROM stock c WHERE c.parentKey = s.key AND (c.key < '01'
    OR EXISTS (SELECT 1 FROM stock g WHERE g.parentKey = c.key))) AS holdsContainers`;

const toRow = ({ holdsContainers, ...row }) => ({
  ...row,
  ...partsOf(row.key),
  level: levelFrom({
    key: row.key,
    holdsAny: row.childCount > 0,
    holdsContainers,
    declared: row.level,
  }),
});

const between = (column, low, high) =>
  `${column} COLLATE NOCASE >= ${low} AND ${column} COLLATE NOCASE < ${high}`;

/** What the screens ask of stock. Each query walks an index, never the table. */
export function stockQueries(db) {
  const rows = async (rest, params) =>
    (await db.query(`${ROW} ${rest}`, params)).map(toRow);
  const statesOf = state => (state ? [state] : STATES);
  const inStates = (table, state) =>
    `${table}.state IN (${marks(statesOf(state).length)})`;

  const startingWith = (column, prefix, { state, offset = 0, limit }) =>
    rows(
      `FROM stock s WHERE ${inStates('s', state)} AND ${column} IS NOT NULL
        AND ${between(column, '?', '?')}
        ORDER BY s.state, ${column} COLLATE NOCASE LIMIT ? OFFSET ?`,
      [...statesOf(state), prefix, prefix + END, limit, offset],
    );

  return {
    /** `{ gtin, count }` for each product; SSCCs have the GTIN ''. */
    groups: state =>
      db.query(
        `SELECT gtin, sum(count) AS count FROM stockTotals t
          WHERE ${inStates('t', state)} AND t.count > 0 GROUP BY gtin`,
        statesOf(state),
      ),

    codesOf: (gtin, page) =>
      startingWith('s.key', gtin ? sgtinKey(gtin, '') : '00', page),

    byKeyPrefix: (prefix, page) => startingWith('s.key', prefix, page),

    byLotPrefix: (prefix, page) => startingWith('s.lot', prefix, page),

    // A serial follows its GTIN in the key, so each product is one range.
    bySerialPrefix: (prefix, { state, limit }) =>
      rows(
        `FROM stockTotals t CROSS JOIN stock s ON s.state = t.state AND
          ${between('s.key', `'01' || t.gtin || '21' || ?`, `'01' || t.gtin || '21' || ?`)}
          WHERE ${inStates('t', state)} LIMIT ?`,
        [prefix, prefix + END, ...statesOf(state), limit],
      ),

    row: async key => (await rows('FROM stock s WHERE s.key = ?', [key]))[0],

    children: key =>
      rows('FROM stock s WHERE s.parentKey = ? ORDER BY s.key', [key]),

    /** Keys in stock that are not among an event's codes. */
    unscannedKeys: async eventId =>
      (
        await db.query(
          `SELECT key FROM stock s WHERE state = 'inStock' AND NOT EXISTS
            (SELECT 1 FROM codes c WHERE c.eventId = ? AND c.key = s.key)`,
          [eventId],
        )
      ).map(row => row.key),

    /** Keys in stock that Caps Lock or a Y/Z swap could turn into these. */
    lookalikes: async keys =>
      (
        await selectIn(
          db,
          `SELECT key FROM stock WHERE state = 'inStock' AND key COLLATE NOCASE`,
          Array.from(new Set(keys.concat(keys.map(swapYZ)))),
        )
      ).map(row => row.key),
  };
}
