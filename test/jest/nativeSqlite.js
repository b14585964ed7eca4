import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { bindAs, readAs } from '../phone/support/binding.js';

/**
 * Stands in for the native side of react-native-sqlite-storage, as patched,
 * on real SQLite files in `folder`.
 */
export function nativeSqlite(platform, folder) {
  const connections = new Map();

  function execute(database, { sql, params }) {
    const statement = database.prepare(sql);
    const bound = bindAs(platform, sql, params);
    // better-sqlite3 takes numbered variables, such as ?1, by name.
    const values = /\?\d/.test(sql)
      ? Object.fromEntries(bound.map((value, at) => [at + 1, value]))
      : bound;
    if (!statement.reader) {
      return { rowsAffected: statement.run(values).changes };
    }
    const rows = readAs(platform, statement.all(values));
    return platform === 'android' && rows.length === 0 ? {} : { rows };
  }

  // A native method answers later, through one of two callbacks.
  const method = work => (options, success, failure) =>
    setImmediate(() => {
      let answer;
      try {
        answer = work(options);
      } catch (error) {
        return failure(error.message);
      }
      success(answer);
    });

  return {
    open: method(({ name, dblocation }) => {
      if (dblocation !== 'nosync') {
        throw new Error(`iCloud backs up the location ${dblocation}`);
      }
      mkdirSync(folder, { recursive: true });
      const database = new Database(path.join(folder, name));
      database.pragma('journal_mode = WAL');
      database.pragma('synchronous = NORMAL');
      database.pragma('foreign_keys = OFF');
      connections.set(name, database);
      return 'Database opened';
    }),

    close: method(({ path: name }) => {
      connections.get(name).close();
      connections.delete(name);
      return 'DB closed';
    }),

    backgroundExecuteSqlBatch: method(({ dbargs, executes }) => {
      let failure;
      return executes.map(statement => {
        try {
          const database = connections.get(dbargs.dbname);
          return (
            failure ?? { type: 'success', result: execute(database, statement) }
          );
        } catch ({ message }) {
          failure = { type: 'error', result: { message } };
          return failure;
        }
      });
    }),
  };
}
