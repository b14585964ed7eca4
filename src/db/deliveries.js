/** What is still on its way here, by the stock that this phone shows. */
export const deliveryQueries = db => ({
  /** The number of codes of each delivery, containers and contents, by its id. */
  async counts() {
    const rows = await db.query(
      `SELECT deliveryId, count(*) AS count FROM stock
        WHERE deliveryId > '' GROUP BY deliveryId`,
      [],
    );
    return new Map(rows.map(row => [row.deliveryId, row.count]));
  },

  /** One delivery as `DeliveryCheck` takes it, without loading its every code. */
  async outstanding(id) {
    const outermost = await db.query(
      `SELECT key FROM stock s WHERE deliveryId = ?1 AND NOT EXISTS
        (SELECT 1 FROM stock p WHERE p.key = s.parentKey AND p.deliveryId = ?1)
        ORDER BY key`,
      [id],
    );
    // An SGTIN's key is 01 and then its GTIN.
    const products = await db.query(
      `SELECT substr(key, 3, 14) AS gtin, count(*) AS count FROM stock s
        WHERE deliveryId = ? AND substr(key, 1, 2) = '01' AND NOT EXISTS
          (SELECT 1 FROM stock c WHERE c.parentKey = s.key)
        GROUP BY 1`,
      [id],
    );
    return { id, outermost: outermost.map(row => row.key), products };
  },
});
