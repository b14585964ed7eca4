import { closeSync, mkdirSync, openSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 10000;
const WATCH_INTERVAL_MS = 500;
const CACHED_SQL_LENGTH = 500000;

export const sqliteFile = dataDir => join(dataDir, 'sct.sqlite');

// Kysely prepares each statement anew, which is a sixth of a small event's time.
function reusingStatements(database) {
  const statements = new LRUCache({
    maxSize: CACHED_SQL_LENGTH,
    sizeCalculation: (statement, sql) => sql.length,
    memoMethod: sql => database.prepare(sql),
  });
  return {
    prepare: sql => statements.memo(sql),
    close: () => database.close(),
  };
}

// A deferred transaction that reads and then writes fails at once, without
// waiting, if another process wrote in between.
class ImmediateDriver extends SqliteDriver {
  constructor({ database }) {
    super({ database: reusingStatements(database) });
    this.database = database;
  }

  // On a full disk SQLite rolls back by itself, and a second rollback's error
  // would hide the cause.
  async rollbackTransaction(connection) {
    if (this.database.inTransaction) {
      await super.rollbackTransaction(connection);
    }
  }

  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

// SQLite can roll a schema change back, though Kysely assumes that it cannot.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class EmbeddedDialect extends SqliteDialect {
  constructor(database) {
    super({ database });
    this.database = database;
  }

  createDriver() {
    return new ImmediateDriver({ database: this.database });
  }

  createAdapter() {
    return new TransactionalAdapter();
  }
}

// SQLite carries no messages, but it tells when another process has committed.
const watchingChannel = database => ({
  async publish() {},
  async listen({ onGap }) {
    const dataVersion = database.prepare('pragma data_version').pluck();
    let seen = dataVersion.get();
    const timer = setInterval(() => {
      let current;
      try {
        current = dataVersion.get();
      } catch {
        // Requests report a failing disk; the next look catches up.
        return;
      }
      if (current !== seen) {
        seen = current;
        onGap();
      }
    }, WATCH_INTERVAL_MS).unref();
    return async () => clearInterval(timer);
  },
});

export function connectSqlite(dataDir) {
  const file = sqliteFile(dataDir);
  // Closing a descriptor would drop the locks that this process holds on the file.
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite gives its -wal and -shm files the mode of this one.
    closeSync(openSync(file, 'a', 0o600));
  }
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  // The default in WAL mode does not sync at commit.
  database.pragma('synchronous = FULL');
  // 64 MiB. An event that dirties more pages than the cache holds writes them twice.
  database.pragma('cache_size = -65536');
  return {
    kyselyDialect: new EmbeddedDialect(database),
    channel: watchingChannel(database),
  };
}
