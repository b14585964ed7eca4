import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator, sql } from 'kysely';
import { SetupError } from '../errors.js';

const FOLDER = new URL('migrations/', import.meta.url);

// Times are milliseconds since 1970, flags are 0 or 1, and JSON is text, so
// that SQLite and PostgreSQL run the same statements but for these types.
const COLUMN_TYPES = {
  sqlite: { bytes: 'blob', key: 'text', clustered: 'without rowid' },
  postgres: { bytes: 'bytea', key: 'text collate "C"', clustered: '' },
};

const UNKNOWN_MIGRATION = /previously executed migration (\S+) is missing/;

/**
 * Each file in the folder turns the column types into a list of SQL statements
 * and functions of the database. One that has been released is never edited.
 */
async function migrationsFor(dialect) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const { default: changesFor } = await import(new URL(file, FOLDER));
    migrations[basename(file, '.js')] = {
      async up(db) {
        for (const change of changesFor(COLUMN_TYPES[dialect])) {
          await (typeof change === 'string'
            ? sql.raw(change).execute(db)
            : change(db));
        }
      },
    };
  }
  return migrations;
}

/** Each migration runs in a transaction, and once however many processes start. */
export async function migrate(db, dialect) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => migrationsFor(dialect) },
  }).migrateToLatest();
  if (!error) {
    return;
  }
  const unknown = UNKNOWN_MIGRATION.exec(error.message);
  throw unknown
    ? new SetupError(
        `This database was written by a newer version of the server (it has migration ${unknown[1]}). Upgrade the server, or restore an earlier backup.`,
      )
    : error;
}
