import SQL from 'sql.js';
import { bindAs, readAs } from './binding.js';

/**
 * A database adapter on SQLite 3.11, the nearest at hand to Android 7's 3.9,
 * with one platform's binding of values. Its data outlives `close`.
 */
export function oldSqlite(platform) {
  const database = new SQL.Database();
  /** Each statement that ran, with the last values given to it. */
  const statements = new Map();
  const boundEmptyText = [];

  function execute(sql, params = []) {
    const statement = database.prepare(sql);
    try {
      statement.bind(
        bindAs(platform, sql, params).map(value =>
          typeof value === 'bigint' ? Number(value) : value,
        ),
      );
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return readAs(platform, rows);
    } finally {
      statement.free();
    }
  }

  function record(sql, params) {
    statements.set(sql, params);
    if (params?.includes('')) {
      boundEmptyText.push(sql);
    }
    return execute(sql, params);
  }

  return {
    statements,
    boundEmptyText,
    planOf: sql =>
      execute(`EXPLAIN QUERY PLAN ${sql}`, statements.get(sql)).map(
        step => step.detail,
      ),
    query: async (sql, params) => record(sql, params),
    async batch(list) {
      execute('BEGIN');
      try {
        list.forEach(([sql, params]) => record(sql, params));
        execute('COMMIT');
      } catch (error) {
        execute('ROLLBACK');
        throw error;
      }
    },
    close: async () => {},
  };
}
