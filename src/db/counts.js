import { Count, DAY_MS, StockView } from '../../core/index.js';

// A count is the inventories of one site that share an id and a product. One
// that names no count starts its own, under the event's id.

const RECENT_MS = 3 * DAY_MS;

const CONFIRMED = `FROM events WHERE op = 'inventory' AND siteGln = ?
  AND status <> 'draft' AND coalesce(voided, 'null') = 'null'`;

/**
 * Stock as it was at a scan, as far as a phone can tell: a code that has moved
 * since was in stock then, unless an earlier report has it as extra.
 */
const viewAt = (time, view, extraBefore) => ({
  ancestorsOf: key => view.ancestorsOf(key),
  descendantsOf: (key, found) => view.descendantsOf(key, found),
  isInStock: (key, siteGln) =>
    view.get(key)?.updatedAt > time
      ? !extraBefore.has(key)
      : view.isInStock(key, siteGln),
});

export function countQueries({ db, events, stock, siteGln }) {
  /** The ids of the other events of an inventory's count, oldest first. */
  async function othersOf({ id, countId, countGtin }) {
    const rows = await db.query(
      `SELECT id, countGtin ${CONFIRMED} AND coalesce(countId, id) = ? ORDER BY listedAt`,
      [siteGln, countId ?? id],
    );
    return rows
      .filter(row => row.countGtin === (countGtin ?? null))
      .map(row => row.id);
  }

  async function withAlternates(gtin) {
    const rows = await db.query(
      `SELECT value FROM reference WHERE kind = 'products' AND instr(value, ?)`,
      [gtin],
    );
    const lists = rows
      .map(row => JSON.parse(row.value))
      .map(product => [product.gtin, ...product.altGtins]);
    return lists.find(gtins => gtins.includes(gtin)) ?? [gtin];
  }

  return {
    /** This phone's recent counts, newest first, as `GET /counts` lists them. */
    recent: now =>
      db.query(
        `SELECT coalesce(countId, id) AS id, countGtin AS gtin, sum(codeCount) AS codeCount,
            min(coalesce(countName, docNumber)) AS name, min(createdAt) AS startedAt
          ${CONFIRMED} AND listedAt > ? GROUP BY 1, 2 ORDER BY max(listedAt) DESC`,
        [siteGln, now - RECENT_MS],
      ),

    /**
     * The `report` of a draft's count, over all of its events on this phone, and
     * the ids of the `others`. `view` holds the draft's codes; the rest come from `source`.
     */
    async report(event, codes, view, source) {
      const gtins = event.countGtin
        ? await withAlternates(event.countGtin)
        : undefined;
      const others = await othersOf(event);
      const extraBefore = new Set(await events.extraKeys(others));
      const count = new Count(siteGln, gtins);
      let start = Number.MAX_SAFE_INTEGER;
      function add(scanned, holding) {
        for (const { key, scannedAt } of scanned) {
          start = Math.min(start, scannedAt);
          count.add(key, viewAt(scannedAt, holding, extraBefore));
        }
      }
      for (const id of others) {
        const scanned = await events.codes(id);
        add(
          scanned,
          await new StockView().load(
            scanned.map(code => code.key),
            source,
          ),
        );
      }
      add(codes, view);
      return {
        others,
        report: count.report(await stock.unscanned(event.id, start)),
      };
    },
  };
}
