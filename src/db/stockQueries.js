import { levelFrom, partsOf, sgtinKey, swapYZ } from '../../core/index.js';
import { selectIn } from './sql.js';
import { ENTRY_COLUMNS, SSCC_GROUP, toEntry } from './stockRows.js';
import { inStates, searchesFor, startingWith } from './stockSearch.js';

// A key below '01' is an SSCC's.
const ROW = `SELECT ${ENTRY_COLUMNS.map(name => `s.${name}`).join()},
  (SELECT count(*) FROM stock c WHERE c.parentKey = s.key) AS childCount,
  EXISTS (SELECT 1 FROM stock c WHERE c.parentKey = s.key AND (c.key < '01' OR c.contentsKnown
    OR EXISTS (SELECT 1 FROM stock g WHERE g.parentKey = c.key))) AS holdsContainers`;

/** What the screens ask of stock. Each query walks an index, never the table. */
export function stockQueries(db, siteGln) {
  const toRow = ({ holdsContainers, ...row }) => ({
    ...toEntry(row, siteGln),
    ...partsOf(row.key),
    level: levelFrom({
      key: row.key,
      holdsAny: row.childCount > 0,
      holdsContainers,
      declared: row.level,
    }),
  });
  const rows = async (rest, params) =>
    (await db.query(`${ROW} ${rest}`, params)).map(toRow);

  const pageOf = ({ from, order, params }, { offset = 0, limit }) =>
    rows(`${from} ORDER BY ${order} LIMIT ? OFFSET ?`, [
      ...params,
      limit,
      offset,
    ]);

  const byKeyPrefix = (prefix, page) =>
    pageOf(startingWith('s.key', prefix, page.state), page);

  async function countOf(searches) {
    const [{ total }] = await db.query(
      `SELECT count(*) AS total FROM
        (${searches.map(({ from }) => `SELECT s.rowid ${from}`).join(' UNION ')})`,
      searches.flatMap(search => search.params),
    );
    return total;
  }

  return {
    /** `{ gtin, count }` for each product; SSCCs have the GTIN ''. */
    async groups(state) {
      const totals = await db.query(
        `SELECT gtin, sum(count) AS count FROM stockTotals t
          WHERE ${inStates('t', state)} AND t.count > 0 GROUP BY gtin`,
        [],
      );
      return totals.map(({ gtin, count }) => ({
        gtin: gtin === SSCC_GROUP ? '' : gtin,
        count,
      }));
    },

    codesOf: (gtin, page) =>
      byKeyPrefix(gtin ? sgtinKey(gtin, '') : '00', page),

    byKeyPrefix,

    /** The first `limit` rows that a text finds, and the `total` of them all. */
    async search(text, { state, limit }) {
      const searches = searchesFor(text, state);
      const pages = await Promise.all(
        searches.map(search => pageOf(search, { limit })),
      );
      const found = new Map(pages.flat().map(row => [row.key, row]));
      const isAll = pages.every(page => page.length < limit);
      return {
        rows: Array.from(found.values()).slice(0, limit),
        total: isAll
          ? found.size
          : await countOf(searches.filter((_, at) => pages[at].length > 0)),
      };
    },

    row: async key => (await rows('FROM stock s WHERE s.key = ?', [key]))[0],

    children: key =>
      rows('FROM stock s WHERE s.parentKey = ? ORDER BY s.key', [key]),

    /** `{ key, parentKey }` of what has been in stock since before a time, and is not among an event's codes. */
    unscanned: (eventId, time) =>
      db.query(
        `SELECT key, parentKey FROM stock s WHERE state = 'inStock' AND NOT EXISTS
          (SELECT 1 FROM codes c WHERE c.eventId = ?1 AND c.key = s.key)
          AND (updatedAt < ?2 OR inStockSince < ?2)`,
        [eventId, time],
      ),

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
