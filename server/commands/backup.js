import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import Database from 'better-sqlite3';
import { restoreStatements } from '../db/restores.js';
import { sqliteFile } from '../db/sqlite.js';
import { SetupError } from '../errors.js';
import { existingStoreOf } from './store.js';

function copyInto(source, target) {
  // Opened without migrating, so that a backup can precede an upgrade.
  const database = new Database(source, { fileMustExist: true });
  try {
    database.pragma('synchronous = FULL');
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

function prepareForRestore(file) {
  const copy = new Database(file);
  try {
    copy.exec(restoreStatements(Date.now()).join(';'));
  } finally {
    copy.close();
  }
}

/** One consistent snapshot, taken while a server keeps writing. */
export async function backup(file, options) {
  const { dataDir, databaseUrl } = existingStoreOf(options);
  if (databaseUrl) {
    throw new SetupError(
      'DATABASE_URL is set. Back PostgreSQL up with pg_dump; this command copies the embedded database.',
    );
  }
  const stamp = new Date().toISOString().replace(/[-:]|\.\d+/g, '');
  const target = resolve(file ?? `sct-backup-${stamp}.sqlite`);
  if (existsSync(target)) {
    throw new SetupError(`${target} already exists. Name a new file.`);
  }
  // A copy that was cut short never bears the backup's name.
  const partial = `${target}.${randomUUID()}.partial`;
  try {
    await writeFile(partial, '', { mode: 0o600, flag: 'wx' });
    copyInto(sqliteFile(dataDir), partial);
    prepareForRestore(partial);
    await rename(partial, target);
  } finally {
    await rm(partial, { force: true });
  }
  console.log(`Wrote ${target}`);
}
