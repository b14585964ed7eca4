import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { runSct } from '../testing/commandLine.js';
import { administer } from '../testing/database.js';
import {
  assertRefused,
  call,
  emptyStore,
  enrolOperator,
  isPostgres,
  startTestServer,
} from '../testing/index.js';
import { uploadDiagnostics, zipOfSize } from '../testing/upload.js';
import { openDatabase } from './open.js';

// A store without its URL is on SQLite, whichever database is under test.
const embedded = ({ dataDir }) => ({ dataDir: join(dataDir, 'new') });

test('SQLite syncs at commit, and only its owner can read it', async context => {
  const store = embedded(await emptyStore(context));
  const { db, close } = await openDatabase(store);
  const pragma = async name =>
    Object.values((await sql.raw(`pragma ${name}`).execute(db)).rows[0])[0];
  assert.equal(await pragma('journal_mode'), 'wal');
  assert.equal(await pragma('synchronous'), 2);
  assert.equal(await pragma('foreign_keys'), 1);
  const modeOf = name =>
    statSync(join(store.dataDir, name)).mode.toString(8).slice(-3);
  assert.deepEqual(readdirSync(store.dataDir).map(modeOf), [
    '600',
    '600',
    '600',
  ]);
  assert.equal(modeOf('.'), '700');
  await close();
});

test('processes that start together migrate once', async context => {
  const store = await emptyStore(context);
  const runs = await Promise.all(
    ['A', 'B', 'C', 'D'].map(name => runSct(store, 'tenant', 'add', name)),
  );
  runs.forEach(({ status, output }) => assert.equal(status, 0, output));
  const { db, close } = await openDatabase(store);
  const tenants = await db.selectFrom('tenants').selectAll().execute();
  await close();
  assert.equal(tenants.length, 4);
  assert.equal(typeof tenants[0].createdAt, 'number');
});

test('a database from a newer version is refused', async context => {
  const store = await emptyStore(context);
  const { db, close } = await openDatabase(store);
  await db
    .insertInto('kysely_migration')
    .values({ name: '999-later', timestamp: new Date().toISOString() })
    .execute();
  await close();
  await assert.rejects(openDatabase(store), /newer version.*999-later/);
});

/** Stops the database from taking writes, and returns the remedy. */
async function breakDatabase({ app, store }) {
  if (!isPostgres) {
    const limit = pages =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(app.db);
    await limit(1);
    return () => limit(1000000);
  }
  const allow = value =>
    administer(`alter database ${store.name} allow_connections ${value}`);
  await allow(false);
  await administer(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
    [store.name],
  );
  assertRefused(await call({ app }, 'GET', '/health'), 503, 'unavailable');
  return () => allow(true);
}

test('a full or unreachable database answers 503, and recovers', async context => {
  const server = await startTestServer();
  context.after(server.close);
  const { accessToken } = await enrolOperator(server, 0);
  const upload = () =>
    uploadDiagnostics(server, accessToken, zipOfSize(500000));
  const mend = await breakDatabase(server);
  assertRefused(await upload(), 503, 'unavailable');
  await mend();
  assert.equal((await upload()).status, 200);
  assert.equal((await call(server, 'GET', '/health')).body.status, 'ok');
});
