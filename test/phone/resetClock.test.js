// What release 0.2.0 stored after the phone's clock had reset to 1970.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { startTestServer } from '../../server/testing/index.js';
import { enrolPhone } from '../../simulation/support/operator.js';
import { sqliteAdapter } from '../../simulation/support/sqlite.js';

const FIXTURE = new URL('../fixtures/phone-0.2.0.sqlite.gz', import.meta.url);

// With nothing saved or pulled before it, the pending event is itself dated 1970.
const RESET = `
  UPDATE events SET createdAt = -5000 WHERE status <> 'synced';
  UPDATE events SET listedAt = -5000 WHERE status = 'draft';
  UPDATE events SET eventTime = 1, listedAt = 1 WHERE status = 'pending';
  UPDATE events SET errorCode = 'event_malformed' WHERE status = 'failed';
  UPDATE codes SET scannedAt = -4000, expiry = '1930-06-30'
    WHERE eventId IN (SELECT id FROM events WHERE status <> 'synced');
`;

test('a draft, a queued event and a failed one from before 1970 all sync', async t => {
  const database = new Database(gunzipSync(readFileSync(FIXTURE)));
  database.exec(RESET);
  const column = sql => database.prepare(sql).pluck().all();
  const ids = column(`SELECT id FROM events WHERE status <> 'synced'`);
  const [lastSync] = column(
    `SELECT value + 0 FROM meta WHERE name = 'lastSyncAt'`,
  );
  const now = () => lastSync + 60000;
  const server = await startTestServer({ now });
  const phone = await enrolPhone(server, 0, {
    now,
    openDatabase: () => sqliteAdapter(database),
  });
  t.after(() => {
    phone.kill();
    return server.close();
  });

  await phone.draft.open(phone.events.drafts[0].id);
  await phone.draft.confirm();
  await phone.sync.sync();
  assert.equal(ids.length, 3);
  for (const id of ids) {
    const { status, error, eventTime, codes } = await phone.events.detail(id);
    assert.equal(status, 'synced', error);
    assert.ok(eventTime > lastSync - 60000);
    assert.equal(codes[0].expiry, '2030-06-30');
  }
});
