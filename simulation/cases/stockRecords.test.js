import assert from 'node:assert/strict';
import { test } from 'node:test';
import { asAdmin } from '../../server/admin/testing/console.js';
import { eventBody } from '../../server/ledger/testing/events.js';
import { call, enrolOperator } from '../../server/testing/index.js';
import {
  createPoller,
  keysIn,
  readRecords,
  replay,
  standing,
} from '../support/epcisReader.js';
import { upload } from '../support/serverAnswers.js';
import { atWork } from './stockSupport.js';
import {
  A,
  B,
  BOX,
  COLLEAGUE,
  FACTORY,
  glnOf,
  PALLET,
  phonesAt,
  statesOf,
  WAREHOUSE,
} from './support.js';

test('a voided destruction gives the pallet back, and it can be shipped', async t => {
  const { phones, buildPallet, record, settle } = await atWork(t, FACTORY);
  const [phone] = phones;
  await buildPallet(phone);
  const { id } = await record(phone, 'destruction', [PALLET]);
  const admin = await asAdmin(phones.server);
  await admin.ok('POST', `/events/${id}/void`, { reason: 'Wrong pallet' });
  await settle();
  assert.equal(phone.stock.inStockCount, 5);
  assert.equal((await phone.events.detail(id)).voided.reason, 'Wrong pallet');
  assert.equal(
    replay(await readRecords(phones.server)).get(A).state,
    'inStock',
  );

  await record(phone, 'shipment', [PALLET]);
  assert.deepEqual(await statesOf(phone, A, B), ['shipped', 'shipped']);
});

test('the last record is the receipt, though the shipment was confirmed after it', async t => {
  const { phones, open, record, confirm } = await atWork(t, FACTORY, WAREHOUSE);
  const [source, destination] = phones;
  await record(source, 'aggregation', [BOX, A]);
  await open(source, 'shipment', [BOX], { to: glnOf(destination) });
  await record(destination, 'receipt', [BOX], { to: glnOf(source) });
  await confirm(source);
  assert.deepEqual(
    standing(await readRecords(phones.server)).map(one => one.bizStep),
    ['packing', 'shipping', 'receiving'],
  );
});

test('a partner who polls by record time learns what a late event changed', async t => {
  const { phones, record, settle } = await atWork(t, WAREHOUSE, COLLEAGUE);
  const [phone, late] = phones;
  const poller = createPoller(phones.server);
  await record(phone, 'aggregation', [BOX, A, B]);
  late.setOnline(false);
  await record(late, 'disaggregation', [BOX, B]);
  await record(phone, 'destruction', [BOX]);
  await record(phone, 'receipt', [PALLET]);
  const before = await poller.poll();
  phones.wait();
  await settle();

  const after = await poller.poll();
  assert.deepEqual(after, await readRecords(phones.server));
  assert.deepEqual(after.slice(0, before.length), before);
  const [first, second] = [before, after].map(records =>
    standing(records).find(one => one.bizStep === 'destroying'),
  );
  assert.deepEqual([first, second].map(keysIn), [
    [BOX, A, B],
    [BOX, A],
  ]);
  assert.notEqual(second.eventID, first.eventID);
});

test("two phones' first shipments of the day have two despatch ids", async t => {
  const { phones, record } = await atWork(t, WAREHOUSE, COLLEAGUE);
  const first = await record(phones[0], 'shipment', [A]);
  const second = await record(phones[1], 'shipment', [B]);
  assert.equal(first.docNumber, second.docNumber);
  const ids = (await readRecords(phones.server)).map(
    one => one.bizTransactionList[0].bizTransaction,
  );
  assert.equal(new Set(ids).size, 2);
  ids.forEach(id => assert.ok(id.includes(first.docNumber)));
});

test('an expiry that is no date is refused', async t => {
  const { server } = await phonesAt(t);
  const session = await enrolOperator(server, WAREHOUSE);
  const label = () => ({ expiry: '2030-31-12' });
  const { status } = await call(server, 'POST', '/events', {
    token: session.accessToken,
    body: eventBody(session, 'receipt', [A], { label }),
  });
  assert.equal(status, 422);
});

test('the id of the last event is known in upper case too', async t => {
  const { server } = await phonesAt(t);
  const session = await enrolOperator(server, WAREHOUSE);
  const { id } = await upload(
    server,
    session,
    eventBody(session, 'receipt', [A]),
  );
  const { status } = await call(server, 'GET', '/stock', {
    token: session.accessToken,
    headers: { 'x-last-event': id.toUpperCase() },
  });
  assert.equal(status, 200);
});
