import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { unzipSync } from 'fflate';
import {
  eventually,
  FACTORY,
  item,
  openCompany,
  PIN,
  say,
} from '../support/index.js';

test('diagnostics', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { phone } = operator;
  const uploads = async () => (await company.adminGet('/diagnostics')).json();
  const unit = item('DIAG1');
  await operator.record('receipt', [unit], { from: FACTORY });
  await operator.seesSynced();

  await t.test(
    'check 12: sending shows a success toast, and offline it is queued',
    async () => {
      await operator.open('settings');
      await operator.tap('Send diagnostics');
      await operator.seesToast(say('settings.diagnosticsSent'));
      assert.equal((await uploads()).length, 1);

      await phone.goOffline();
      await operator.tap('Send diagnostics');
      await operator.seesToast(say('settings.diagnosticsQueued'));
      await operator.restart();
      await operator.unlock();
      assert.equal((await uploads()).length, 1);

      await phone.goOnline();
      await eventually(async () => assert.equal((await uploads()).length, 2));
    },
  );

  await t.test(
    'the zip holds the database and the log, and no secret',
    async () => {
      const [{ id }] = await uploads();
      const zip = await (
        await company.adminGet(`/diagnostics/${id}`)
      ).arrayBuffer();
      const files = unzipSync(new Uint8Array(zip));
      assert.deepEqual(Object.keys(files).sort(), [
        'database.sqlite',
        'log.txt',
      ]);
      assert.match(Buffer.from(files['log.txt']).toString(), /synced/);

      const database = new Database(Buffer.from(files['database.sqlite']));
      assert.equal(database.pragma('integrity_check', { simple: true }), 'ok');
      assert.deepEqual(
        database.prepare('SELECT op, status FROM events').all(),
        [{ op: 'receipt', status: 'synced' }],
      );
      assert.deepEqual(
        database.prepare('SELECT key FROM stock').pluck().all(),
        [unit.key],
      );
      database.close();

      const [session, pin] = await phone.page.evaluate(() =>
        ['session', 'pin'].map(name => JSON.parse(localStorage.getItem(name))),
      );
      const { password, invitationCode } = company.account('warehouse1');
      const { accessToken, refreshToken } = session.tokens;
      const { pinHash, salt } = pin;
      const secrets = {
        accessToken,
        refreshToken,
        password,
        invitationCode,
        pinHash,
        salt,
        pin: `"${PIN}"`,
      };
      // The raw bytes, since free pages keep what was deleted.
      const bytes = Buffer.concat(Object.values(files));
      for (const [name, secret] of Object.entries(secrets)) {
        assert.ok(secret.length >= 8, `${name} is known to the test`);
        assert.ok(!bytes.includes(secret), `${name} is not in the zip`);
      }
      assert.doesNotMatch(
        bytes.toString('latin1'),
        /eyJ[\w-]+\.eyJ/,
        'nor is an earlier access token',
      );
    },
  );
});
