import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const { TEST_DATABASE_URL } = process.env;

export const isPostgres = Boolean(TEST_DATABASE_URL);

/** Runs a statement on the PostgreSQL server, outside any test's database. */
export async function administer(statement, values) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

/**
 * An empty place for a database: `{ dataDir, databaseUrl, remove }`, which
 * `openDatabase` takes. It is on PostgreSQL when TEST_DATABASE_URL is set.
 */
export async function createTestStore() {
  const dataDir = await mkdtemp(join(tmpdir(), 'sct-test-'));
  const removeDir = () => rm(dataDir, { recursive: true, force: true });
  if (!isPostgres) {
    return { dataDir, remove: removeDir };
  }
  const name = `sct_test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return {
    dataDir,
    name,
    databaseUrl: url.href,
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeDir();
    },
  };
}

/** A test store that is removed when the test ends. */
export async function emptyStore(context) {
  const store = await createTestStore();
  context.after(store.remove);
  return store;
}
