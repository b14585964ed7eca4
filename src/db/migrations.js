import { failure } from '../../core/index.js';

const addColumns = (table, columns) =>
  columns.map(column => `ALTER TABLE ${table} ADD COLUMN ${column}`);

const NEW_ENTRY_COLUMNS = [
  'deliveryId TEXT',
  'contentsKnown INTEGER',
  'contentGtin TEXT',
  'contentCount INTEGER',
];

const UNSENT = `status <> 'synced'`;
const Y1971 = Date.UTC(1971, 0);
const LAST_SYNC = `coalesce((SELECT CAST(value AS INTEGER) FROM meta WHERE name = 'lastSyncAt'), ${Y1971})`;
const hasScanBefore = time =>
  `EXISTS (SELECT 1 FROM codes WHERE eventId = events.id AND scannedAt < ${time})`;

// Up to format 2, a clock that reset to 1970 gave times that the server refuses,
// and read a label's year 30 as 1930. The reset came after the last sync.
const MEND_1970 = [
  `UPDATE events SET status = 'pending', error = NULL, errorCode = NULL, errorKeys = '[]',
      codeCount = (SELECT count(*) FROM codes WHERE eventId = events.id)
    WHERE status = 'failed' AND (createdAt < 0 OR ${hasScanBefore(0)})`,
  `UPDATE events SET parent = replace(parent, '"expiry":"19', '"expiry":"20')
    WHERE ${UNSENT} AND (createdAt < ${Y1971} OR ${hasScanBefore(Y1971)})`,
  `UPDATE events SET eventTime = eventTime + ${LAST_SYNC}, listedAt = max(listedAt, 0) + ${LAST_SYNC}
    WHERE ${UNSENT} AND listedAt < ${Y1971}`,
  `UPDATE events SET createdAt = listedAt WHERE ${UNSENT} AND createdAt < ${Y1971}`,
  `UPDATE codes SET scannedAt = (SELECT listedAt FROM events WHERE events.id = codes.eventId),
      expiry = CASE WHEN expiry < '1978' THEN '20' || substr(expiry, 3) ELSE expiry END
    WHERE scannedAt < ${Y1971} AND eventId IN (SELECT id FROM events WHERE ${UNSENT})`,
];

/** Format N is what the first N of these leave. A released one is never edited. */
const MIGRATIONS = [
  [
    `CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL)`,
    `CREATE TABLE sequences (day TEXT PRIMARY KEY, last INTEGER NOT NULL)`,
    // A row for each item, since Android cannot read a value of over 2 MB.
    `CREATE TABLE reference (kind TEXT NOT NULL, value TEXT NOT NULL)`,
    // An event is "included" once the pulled stock shows its effect.
    `CREATE TABLE events (
      id TEXT PRIMARY KEY,
      op TEXT NOT NULL,
      status TEXT NOT NULL,
      userId TEXT NOT NULL,
      siteGln TEXT NOT NULL,
      siteType TEXT NOT NULL,
      docNumber TEXT NOT NULL,
      counterpartGln TEXT,
      reason TEXT,
      parent TEXT,
      allChildren TEXT NOT NULL,
      pickListId TEXT,
      pickLines TEXT NOT NULL,
      config TEXT NOT NULL,
      createdAt INTEGER NOT NULL,
      eventTime INTEGER,
      listedAt INTEGER NOT NULL,
      tzOffset TEXT,
      codeCount INTEGER,
      flags TEXT NOT NULL,
      report TEXT,
      error TEXT,
      errorKeys TEXT NOT NULL,
      version INTEGER,
      included INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE INDEX eventsByListing ON events (listedAt)`,
    `CREATE INDEX eventsByOp ON events (op, listedAt)`,
    `CREATE INDEX eventsByStatus ON events (status, listedAt)`,
    `CREATE INDEX eventsByTime ON events (eventTime)`,
    `CREATE INDEX eventsByVersion ON events (version)`,
    `CREATE INDEX eventsByInclusion ON events (included, eventTime)`,
    `CREATE TABLE codes (
      eventId TEXT NOT NULL,
      seq INTEGER NOT NULL,
      id TEXT NOT NULL,
      key TEXT NOT NULL,
      raw TEXT NOT NULL,
      level TEXT NOT NULL,
      lot TEXT,
      expiry TEXT,
      scannedAt INTEGER NOT NULL,
      manual INTEGER NOT NULL,
      PRIMARY KEY (eventId, key)
    ) WITHOUT ROWID`,
    `CREATE TABLE findings (
      eventId TEXT NOT NULL,
      kind TEXT NOT NULL,
      key TEXT NOT NULL,
      PRIMARY KEY (eventId, kind, key)
    ) WITHOUT ROWID`,
    // "pulled" is set where local events have changed the row, and holds the
    // server's entry: JSON, or '' if the server has none.
    `CREATE TABLE stock (
      key TEXT PRIMARY KEY,
      state TEXT NOT NULL,
      parentKey TEXT,
      level TEXT,
      lot TEXT,
      expiry TEXT,
      updatedAt INTEGER NOT NULL,
      pulled TEXT
    )`,
    `CREATE INDEX stockByState ON stock (state, key COLLATE NOCASE)`,
    `CREATE INDEX stockByParent ON stock (parentKey) WHERE parentKey IS NOT NULL`,
    `CREATE INDEX stockByLot ON stock (state, lot COLLATE NOCASE) WHERE lot IS NOT NULL`,
    `CREATE INDEX stockChangedHere ON stock (updatedAt) WHERE pulled IS NOT NULL`,
    // SSCCs are counted under the GTIN ''.
    `CREATE TABLE stockTotals (
      state TEXT NOT NULL,
      gtin TEXT NOT NULL,
      count INTEGER NOT NULL,
      PRIMARY KEY (state, gtin)
    ) WITHOUT ROWID`,
  ],
  // The server's word for a rejection, which the app can put in any language.
  ['ALTER TABLE events ADD COLUMN errorCode TEXT'],
  [
    ...addColumns('events', [
      'keepContents TEXT',
      'docNumberDrawn TEXT',
      'movesAtConfirm TEXT',
      'orderNumber TEXT',
      'closesList TEXT',
      'deliveryId TEXT',
      'countId TEXT',
      'countName TEXT',
      'countGtin TEXT',
      'totals TEXT',
      'voided TEXT',
      'draftState TEXT',
    ]),
    'CREATE INDEX eventsByPickList ON events (pickListId)',
    ...addColumns('codes', [
      'contentGtin TEXT',
      'contentCount INTEGER',
      'ticked INTEGER NOT NULL DEFAULT 0',
    ]),
    // Older events keep taking effect at Confirm. By scan time, their "It is empty"
    // would come after the move of its container, and not before.
    `UPDATE events SET movesAtConfirm = 'true'`,
    ...MEND_1970,
    // A clock that has been set by the server is not in doubt.
    `INSERT INTO meta (name, value) SELECT 'clockGaps', '[]' FROM meta WHERE name = 'lastSyncAt'`,
    // "inStockSince" is set on a code that has moved without leaving the site's stock.
    ...addColumns('stock', [...NEW_ENTRY_COLUMNS, 'inStockSince INTEGER']),
    `CREATE INDEX stockByDelivery ON stock (deliveryId, parentKey)
      WHERE deliveryId IS NOT NULL`,
    // Rows that local events changed are few, and leaving them out keeps Confirm quick.
    'CREATE INDEX stockByEnding ON stock (substr(key, -3)) WHERE pulled IS NULL',
    // iOS can bind '' as NULL.
    `UPDATE stock SET pulled = 'null' WHERE pulled = ''`,
    `UPDATE stockTotals SET gtin = 'sscc' WHERE gtin = ''`,
    `CREATE TABLE pulledStock (
      key TEXT PRIMARY KEY,
      state TEXT NOT NULL,
      parentKey TEXT,
      level TEXT,
      lot TEXT,
      expiry TEXT,
      updatedAt INTEGER NOT NULL,
      ${NEW_ENTRY_COLUMNS.join()}
    )`,
    `CREATE INDEX pulledStockByParent ON pulledStock (parentKey)
      WHERE parentKey IS NOT NULL`,
  ],
];

export async function migrate(db) {
  const [{ user_version: format }] = await db.query('PRAGMA user_version', []);
  if (format > MIGRATIONS.length) {
    throw failure('newer_format', 'A newer app wrote this database');
  }
  for (let next = format; next < MIGRATIONS.length; next += 1) {
    const statements = [
      ...MIGRATIONS[next],
      `PRAGMA user_version = ${next + 1}`,
    ];
    await db.batch(statements.map(sql => [sql, []]));
  }
}
