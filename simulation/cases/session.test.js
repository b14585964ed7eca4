import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { createInstance } from 'i18next';
import { MAX_DIAGNOSTICS_BYTES } from '../../core/index.js';
import { eventually } from '../../e2e/support/eventually.js';
import { call } from '../../server/testing/index.js';
import texts from '../../src/i18n/en/session.js';
import { errorMessage } from '../../src/utils/errorMessage.js';
import { noteShownError } from '../../src/utils/shownErrors.js';
import { perform, until } from '../support/operator.js';
import { A, B, phonesAt, syncAll, WAREHOUSE } from './support.js';

const tokensOf = phone => JSON.parse(phone.values.get('session')).tokens;

const refreshStatus = async (server, { refreshToken }) =>
  (await call(server, 'POST', '/refresh', { body: { refreshToken } })).status;

const assertEnds = (server, tokens) =>
  eventually(async () =>
    assert.equal(await refreshStatus(server, tokens), 401),
  );

test('signing out ends the session on the server, and so does signing in over it', async t => {
  const { 0: phone, server } = await phonesAt(t, WAREHOUSE);
  const first = tokensOf(phone);
  await phone.session.signIn(server.demo.operators[1]);
  await assertEnds(server, first);
  const second = tokensOf(phone);
  assert.equal(await refreshStatus(server, second), 200);
  await phone.session.signOut();
  await assertEnds(server, second);
});

test('a sign-out made offline reaches the server at the next contact, after a restart too', async t => {
  const { 0: phone, server } = await phonesAt(t, WAREHOUSE);
  const tokens = tokensOf(phone);
  phone.setOnline(false);
  await phone.session.signOut();
  await phone.restart();
  assert.equal(await refreshStatus(server, tokens), 200);
  phone.setOnline(true);
  await assertEnds(server, tokens);
  await eventually(() => assert.equal(phone.values.get('signOuts'), '[]'));
});

test('an event does not wait behind diagnostics', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  phone.setOnline(false);
  assert.equal(await phone.sync.sendDiagnostics(), 'queued');
  let letThrough;
  await new Promise(uploading => {
    phone.intercept = async (config, send) => {
      if (config.url === '/diagnostics') {
        await new Promise(resolve => uploading((letThrough = resolve)));
      }
      return send(config);
    };
    phone.setOnline(true);
  });
  await perform(phone, 'receipt', [A]);
  await eventually(() => assert.equal(phone.events.pendingCount, 0));
  assert.equal(phone.sync.diagnosticsQueued, true);
  letThrough();
  await until(phone.app.useSync, sync => !sync.diagnosticsQueued);
});

test('of a database that packs too large, support gets the events and the log', async t => {
  const { 0: phone, server } = await phonesAt(t, WAREHOUSE);
  const { id } = await perform(phone, 'receipt', [A, B]);
  await syncAll(phone);
  const [db] = phone.databases.values();
  db.snapshot = async () => randomBytes(MAX_DIAGNOSTICS_BYTES);
  assert.equal(await phone.sync.sendDiagnostics(), 'sent');

  const { zip } = await server.app.db
    .selectFrom('diagnostics')
    .select('zip')
    .executeTakeFirst();
  const files = unzipSync(zip);
  assert.deepEqual(Object.keys(files), ['log.txt', 'events.json']);
  assert.ok(strFromU8(files['log.txt']).includes(`${id} synced`));
  const [event] = JSON.parse(strFromU8(files['events.json']));
  assert.deepEqual([event.id, event.codes.map(code => code.key)], [id, [A, B]]);
});

test('only a failure of storage is blamed on storage, and the log has the cause of any', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  const translate = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: texts } },
  });
  const [db] = phone.databases.values();
  db.batch = () => Promise.reject(new Error('disk I/O error'));
  const stored = await phone.draft.begin('receipt').catch(error => error);
  assert.equal(
    errorMessage(translate, stored).title,
    'The phone’s storage failed',
  );

  const other = new TypeError('rows is not iterable');
  assert.equal(errorMessage(translate, other).title, 'Something went wrong');
  noteShownError(other);
  assert.match(
    phone.app.workspace().log.text(),
    /TypeError: rows is not iterable/,
  );
});
