import Database from 'better-sqlite3';

// better-sqlite3 takes numbered parameters only by name.
const bound = (sql, params) =>
  sql.includes('?1')
    ? [Object.fromEntries(params.map((value, at) => [at + 1, value]))]
    : params;

/** The phone's database adapter over a SQLite that outlives its `close`. */
export function sqliteAdapter(database = new Database(':memory:')) {
  const statements = new Map();
  const prepared = sql =>
    statements.get(sql) ?? statements.set(sql, database.prepare(sql)).get(sql);
  const batch = database.transaction(list =>
    list.forEach(([sql, params]) => prepared(sql).run(...bound(sql, params))),
  );
  return {
    database,
    query: async (sql, params) => prepared(sql).all(...bound(sql, params)),
    batch: async list => batch(list),
    snapshot: async () => database.serialize(),
    close: async () => {},
  };
}

/** A file with the settings that the app gives its own database. */
export function openDurable(file) {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('temp_store = MEMORY');
  return database;
}
