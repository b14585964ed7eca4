import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { asAdmin } from '../admin/testing/console.js';
import { revokeDevice } from '../company/devices.js';
import { COMPANY_PREFIX } from '../demo/sample.js';
import { runSct } from '../testing/commandLine.js';
import {
  assertRefused,
  call,
  createTestStore,
  enrolOperator,
  isPostgres,
  signInAdmin,
  startPeer,
  startTestServer,
} from '../testing/index.js';
import { sqliteFile } from './sqlite.js';

/** Backs one store up and restores it into another, as the manual says. */
async function restoreInto(target, source) {
  if (isPostgres) {
    const input = execFileSync('pg_dump', [
      '--format=custom',
      source.databaseUrl,
    ]);
    execFileSync(
      'pg_restore',
      ['--no-owner', '--single-transaction', '--dbname', target.databaseUrl],
      { input },
    );
  } else {
    await runSct(source, 'backup', sqliteFile(target.dataDir));
  }
}

const refresh = (server, { refreshToken }) =>
  call(server, 'POST', '/refresh', { body: { refreshToken } });

test('a restart keeps every session, and a restore no session, token or invitation', async t => {
  const server = await startTestServer();
  const phone = await enrolOperator(server, 0, 'lost');
  const { token } = await signInAdmin(server);
  const store = await createTestStore();
  await restoreInto(store, server.store);
  const restarted = await startPeer(server);
  const restored = await startPeer({ ...server, store });
  t.after(async () => {
    await Promise.all([restarted.close(), restored.close()]);
    await Promise.all([server.close(), store.remove()]);
  });
  assert.equal((await refresh(restarted, phone)).status, 200);
  await revokeDevice(server.app, server.demo.tenantId, 'lost');

  assertRefused(await refresh(restored, phone), 401, 'session_expired');
  const get = (url, options) => call(restored, 'GET', url, options);
  assertRefused(
    await get('/config', { token: phone.accessToken }),
    401,
    'token_invalid',
  );
  assertRefused(await get('/admin/api/me', { token }), 401, 'token_invalid');

  const { epcisToken, operators } = server.demo;
  assertRefused(
    await get('/epcis/events', { token: epcisToken }),
    401,
    'token_invalid',
  );
  const body = { ...operators[1], deviceId: 'other' };
  assertRefused(
    await call(restored, 'POST', '/enrol', { body }),
    400,
    'invitation_invalid',
  );

  const next = await enrolOperator(restored, 1);
  const again = await startPeer(restored);
  const { status } = await refresh(again, next);
  await again.close();
  assert.equal(status, 200);
});

test('labels drawn after a restore do not repeat those drawn since the backup', async t => {
  const server = await startTestServer();
  const store = await createTestStore();
  await restoreInto(store, server.store);
  const restored = await startPeer({ ...server, store });
  t.after(async () => {
    await restored.close();
    await Promise.all([server.close(), store.remove()]);
  });
  async function nextNumber(at) {
    const batch = { prefix: COMPANY_PREFIX, count: 1 };
    const { firstSscc } = await (
      await asAdmin(at)
    ).ok('POST', '/labels', batch);
    return Number(firstSscc.slice(8, -1));
  }
  assert.equal(await nextNumber(server), 1);
  const first = await nextNumber(restored);
  assert.ok(first > 1e7);
  assert.equal(await nextNumber(restored), first + 1);
});

test('"sct sessions end" signs everyone out', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const phone = await enrolOperator(server, 0);
  const { output } = await runSct(server.store, 'sessions', 'end');
  assert.match(output, /Sessions ended: 1\./);
  assertRefused(await refresh(server, phone), 401, 'session_expired');
});
