import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sqliteFile } from '../../server/db/sqlite.js';
import { FACTORY, item, openCompany, say } from '../support/index.js';

test('enrolment needs a network, and takes its invitation from a QR code', async t => {
  const company = await openCompany(t);
  const account = company.account('factory1');
  const operator = await company.install();

  await operator.phone.goOffline();
  await operator.submitEnrolment({
    ...account,
    invitationCode: 'NOT-THIS-ONE',
  });
  await operator.sees(say('error.network'));

  await operator.phone.goOnline();
  await operator.enrolByQr(account, company.server.url);
  await operator.sees(FACTORY);
});

test('five wrong PINs sign out, across a restart and Cancel, and keep the queue', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  await operator.phone.goOffline();
  await operator.record('receipt', [item('Q1')], { from: FACTORY });

  async function guess(triesLeft) {
    await operator.tryPin('0000');
    await operator.sees(say('pin.wrong', { count: triesLeft }));
  }
  await operator.restart();
  await guess(4);
  await guess(3);
  await operator.restart();
  await guess(2);
  await operator.tap(say('common.cancel'));
  await operator.tap(say('signIn.backToPin'));
  await guess(1);
  await operator.tryPin('0000');
  await operator.sees(say('error.pin_failures'));

  await operator.phone.goOnline();
  await operator.signIn(company.account('warehouse1'));
  await operator.seesSynced();
  assert.deepEqual(await company.events(), [['receipt', 1]]);
});

test('an expired session asks for a sign-in, and the next operator sends its queue', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  await operator.phone.goOffline();
  await operator.record('receipt', [item('Q1'), item('Q2')], { from: FACTORY });

  const database = new Database(sqliteFile(company.server.dataDir));
  database.exec('UPDATE sessions SET expires_at = 0');
  database.close();
  await operator.phone.goOnline();
  await operator.sees(say('error.session_expired'));
  assert.deepEqual(await company.events(), []);

  await operator.signIn(company.account('warehouse2'));
  await operator.seesSynced();
  assert.deepEqual(await company.events(), [['receipt', 2]]);
});
