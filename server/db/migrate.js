import { Migrator } from 'kysely';
import { SetupError } from '../errors.js';
import { migrationsFor } from './schema.js';

const UNKNOWN_MIGRATION = /previously executed migration (\S+) is missing/;

/** Each migration runs in a transaction, and once however many processes start. */
export async function migrate(db, dialect) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrationsFor(dialect) },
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
