import { CamelCasePlugin, Kysely } from 'kysely';
import { upgradeLedger } from '../ledger/upgrade.js';
import { migrate } from './migrate.js';
import { connectPostgres } from './postgres.js';
import { noticeLoadedDump } from './restores.js';
import { connectSqlite } from './sqlite.js';

/**
 * Opens PostgreSQL at `databaseUrl`, or else SQLite in `dataDir`, and migrates it.
 *
 * `channel` reaches the other processes that use the database: `publish(message)`,
 * and `listen({ onMessage, onGap })`, which resolves to a function that stops it.
 * `onGap` says that something may have changed unannounced.
 */
export async function openDatabase({ dataDir, databaseUrl }) {
  const dialect = databaseUrl ? 'postgres' : 'sqlite';
  const { kyselyDialect, migrationDialect, channel } = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqlite(dataDir);
  const db = new Kysely({
    dialect: kyselyDialect,
    plugins: [new CamelCasePlugin()],
  });
  const ownDb = migrationDialect && new Kysely({ dialect: migrationDialect });
  try {
    await migrate(ownDb ?? db.withoutPlugins(), dialect);
    await upgradeLedger(
      ownDb?.withPlugin(new CamelCasePlugin()) ?? db,
      dialect,
    );
    if (databaseUrl) {
      await noticeLoadedDump(db, Date.now());
    }
  } catch (error) {
    await db.destroy();
    throw error;
  } finally {
    await ownDb?.destroy();
  }
  return { db, dialect, channel, close: () => db.destroy() };
}
