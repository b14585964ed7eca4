import { failure } from '../../core/index.js';

const addColumns = (table, columns) =>
  columns.map(column => `ALTER TABLE ${table} ADD COLUMN ${column}`);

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
    // Their "It is empty" was dated after the scan of its container.
    `UPDATE events SET movesAtConfirm = 'true'`,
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
