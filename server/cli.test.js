import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { readConfig } from './company/config.js';
import { listTenants } from './company/tenants.js';
import { setDisabled } from './company/users.js';
import { openDatabase } from './db/open.js';
import { sqliteFile } from './db/sqlite.js';
import { LISTENING, runSct, startSct } from './testing/commandLine.js';
import {
  addCompany,
  call,
  emptyStore,
  enrolOperator,
  openSocket,
  signInAdmin,
  startTestServer,
} from './testing/index.js';

const passwordIn = ({ output }) => /Password: (\S+)/.exec(output)[1];

async function running(context) {
  const server = await startTestServer();
  context.after(server.close);
  return server;
}

function started(context, store, ...args) {
  const child = startSct(store, ...args);
  context.after(() => child.stop('SIGKILL'));
  return child;
}

async function assertFails(run, pattern) {
  const { status, output } = await run;
  assert.equal(status, 1);
  assert.match(output, pattern);
  assert.doesNotMatch(output, /\n\s+at /);
}

const postJson = (url, body) =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

describe('sct', { concurrency: 3, timeout: 240000 }, () => {
  test('tenant add and serve give a console to sign in to', async context => {
    const store = await emptyStore(context);
    const password = passwordIn(await runSct(store, 'tenant', 'add', 'Depot'));
    await assertFails(
      runSct(store, 'tenant', 'add', 'Depot'),
      /already a company/,
    );
    const publicUrl = 'https://track.example.com';
    const args = ['serve', '--port', '0', '--public-url', publicUrl];
    const server = started(context, store, ...args);
    const url = await server.printed(LISTENING);
    const reply = await postJson(`${url}/admin/api/login`, {
      username: 'admin',
      password,
    });
    const session = await reply.json();
    assert.deepEqual(
      [session.tenant.name, session.publicUrl],
      ['Depot', publicUrl],
    );
    await assertFails(
      runSct(store, 'serve', '--port', new URL(url).port),
      /is in use/,
    );
    assert.equal((await server.stop()).status, 0);
  });

  test('demo seeds once, and its secrets outlive a crash', async context => {
    const store = await emptyStore(context);
    const file = join(store.dataDir, 'demo.json');
    async function start() {
      const child = started(context, store, 'demo', '--port', '0');
      await child.printed(/(demo\.json)/);
      return { child, ...JSON.parse(readFileSync(file, 'utf8')) };
    }
    const first = await start();
    assert.equal(statSync(file).mode.toString(8).slice(-3), '600');
    assert.deepEqual(
      first.operators.map(operator => operator.locationType),
      ['warehouse', 'warehouse', 'factory', 'distribution'],
    );
    const operator = { ...first.operators[0], deviceId: 'phone' };
    const phone = await (await postJson(`${first.url}/enrol`, operator)).json();
    const { output } = await first.child.stop('SIGKILL');
    for (const fact of [`${first.url}/labels`, operator.password]) {
      assert.ok(output.includes(fact));
    }

    const second = await start();
    assert.deepEqual(second.operators, first.operators);
    const headers = { authorization: `Bearer ${phone.accessToken}` };
    assert.equal(
      (await fetch(`${second.url}/config`, { headers })).status,
      200,
    );
    const sheet = await (await fetch(`${second.url}/labels`)).text();
    assert.ok(sheet.includes(operator.invitationCode));
    assert.equal((await second.child.stop('SIGINT')).status, 0);

    rmSync(file);
    await assertFails(
      runSct(store, 'demo', '--port', '0'),
      /database is in use/,
    );
  });

  test('config set reaches the phones of a running server', async context => {
    const server = await running(context);
    const { accessToken: token } = await enrolOperator(server, 0);
    const phone = await openSocket(server, token);
    await runSct(server.store, 'config', 'set', 'manualEntryAllowed', 'false');
    assert.equal(await phone.next(), 'config.changed');
    const { body } = await call(server, 'GET', '/config', { token });
    assert.equal(body.manualEntryAllowed, false);
  });

  test('config set reads each type, and never guesses the company', async context => {
    const server = await running(context);
    const { demo } = await addCompany(server, 'Other');
    const set = (...args) => runSct(server.store, 'config', 'set', ...args);
    const setOther = (...args) => set(...args, '--tenant', 'Other');
    await Promise.all([
      assertFails(set('strictPicking', 'true'), /--tenant, one of: "Other"/),
      assertFails(setOther('colour', 'red'), /not a setting/),
      assertFails(setOther('strictPicking', 'yes'), /boolean/),
      setOther('maxUnitsPerEvent', '2'),
      setOther('companyPrefixes', '0614141, 9521141'),
      setOther('enabledOps', '["receipt"]'),
    ]);
    assert.deepEqual(await readConfig(server.app, demo.tenantId), {
      ...(await readConfig(server.app, server.demo.tenantId)),
      maxUnitsPerEvent: 2,
      companyPrefixes: ['0614141', '9521141'],
      enabledOps: ['receipt'],
    });
  });

  test('admin reset lets a locked-out administrator back in', async context => {
    const server = await running(context);
    const { user, tenant } = await signInAdmin(server);
    await setDisabled(server.app, tenant.id, user.id, true);
    const reset = name => runSct(server.store, 'admin', 'reset', name);
    await assertFails(reset('warehouse1'), /no administrator.*It has: admin/);
    server.demo.admin.password = passwordIn(await reset('admin'));
    assert.equal((await signInAdmin(server)).user.id, user.id);
  });

  test('a backup of an open database restores, and overwrites nothing', async context => {
    const { dataDir } = await emptyStore(context);
    const copy = { dataDir: join(dataDir, 'restored') };
    const file = sqliteFile(copy.dataDir);
    await assertFails(runSct({ dataDir }, 'backup', file), /no database in/);
    assert.equal(existsSync(sqliteFile(dataDir)), false);

    // While this is open, the company exists only in the write-ahead log.
    const open = await openDatabase({ dataDir });
    await runSct({ dataDir }, 'tenant', 'add', 'Depot');
    mkdirSync(copy.dataDir);
    assert.equal((await runSct({ dataDir }, 'backup', file)).status, 0);
    await assertFails(runSct({ dataDir }, 'backup', file), /already exists/);
    await open.close();

    assert.equal(statSync(file).mode.toString(8).slice(-3), '600');
    const restored = await openDatabase(copy);
    const [{ name }] = await listTenants(restored);
    await restored.close();
    assert.equal(name, 'Depot');
  });
});
