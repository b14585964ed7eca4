import loadSqlite from '@sqlite.org/sqlite-wasm';
import { expose, transfer } from 'comlink';
import { claimFolder } from './claimFolder.js';
import { createRunner } from './statements.js';

// This build's file store always reports a writer's lock, so SQLite would never
// roll back the journal of a killed page. A write-ahead log recovers by itself,
// and needs the exclusive mode where there is no shared memory.
const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

// Two header bytes of a database file; the value 1 says that it needs no log.
const FORMAT_VERSIONS = [18, 20];

let sqlite;
let db;
let run;

expose({
  /** False if another tab has this database. */
  async open(name) {
    const directory = `sqlite-${encodeURIComponent(name)}`;
    if (!(await claimFolder(directory))) {
      return false;
    }
    sqlite = await loadSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({
      directory,
      initialCapacity: 3,
    });
    db = new pool.OpfsSAHPoolDb('/database.sqlite');
    db.exec(SETTINGS);
    run = createRunner(sqlite, db);
    return true;
  },

  query: (sql, params) => run(sql, params),

  batch(statements) {
    run('BEGIN');
    try {
      statements.forEach(([sql, params]) => run(sql, params));
      run('COMMIT');
    } catch (error) {
      // After some failures, a full disk among them, SQLite has rolled back already.
      if (!sqlite.wasm.exports.sqlite3_get_autocommit(db.pointer)) {
        run('ROLLBACK');
      }
      throw error;
    }
  },

  snapshot() {
    const bytes = sqlite.capi.sqlite3_js_db_export(db);
    return transfer(bytes.fill(1, ...FORMAT_VERSIONS), [bytes.buffer]);
  },

  close: () => db.close(),
});
