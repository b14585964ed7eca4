import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../core/index.js';
import { updateConfig } from '../../server/company/config.js';
import { item } from '../../server/ledger/testing/events.js';
import { perform } from '../support/operator.js';
import { atWork } from './stockSupport.js';
import {
  A,
  B,
  BOX,
  C,
  COLLEAGUE,
  D,
  DISTRIBUTION,
  FACTORY,
  flagsOf,
  glnOf,
  MINUTE_MS,
  phonesAt,
  statesOf,
  syncAll,
  unawareOf,
  WAREHOUSE,
} from './support.js';

test('a lost reply, then a reconnect and a retry together, give one event', async t => {
  const phones = await phonesAt(t, WAREHOUSE);
  const [phone] = phones;
  phone.intercept = (config, send) =>
    send(config).then(reply =>
      config.url === '/events' ? Promise.reject(new Error('lost')) : reply,
    );
  const { id } = await perform(phone, 'receipt', [A]);
  assert.equal(await phone.sync.sync(), false);
  phone.intercept = (config, send) => send(config);
  await Promise.all([syncAll(phone), phone.events.retry(id)]);
  assert.equal((await phone.events.detail(id)).status, 'synced');
  const stored = phones.server.app.db.selectFrom('events').select('id');
  assert.deepEqual(await stored.execute(), [{ id }]);
});

for (const [name, first, second] of [
  ['goes back a day', 0, -DAY_MS],
  ['is 4 and then 6 minutes ahead', 4 * MINUTE_MS, 6 * MINUTE_MS],
]) {
  test(`a unit received and shipped while the clock ${name} ends as shipped`, async t => {
    const [phone, other] = await phonesAt(t, WAREHOUSE, COLLEAGUE);
    phone.setOnline(false);
    phone.skew = first;
    await perform(phone, 'receipt', [A]);
    phone.skew = second;
    await perform(phone, 'shipment', [A]);
    await syncAll(phone, other);
    assert.deepEqual(await statesOf(other, A), ['shipped']);
  });
}

test('a unit shipped alone leaves its case, which takes only the rest', async t => {
  const [phone, site] = await phonesAt(t, FACTORY, WAREHOUSE);
  await perform(phone, 'aggregation', [BOX, A, B]);
  assert.deepEqual(
    await flagsOf(phone, await perform(phone, 'shipment', [A])),
    [],
  );
  await perform(phone, 'shipment', [BOX], { to: glnOf(site) });
  await syncAll(phone, site);
  await perform(site, 'receipt', [BOX]);
  assert.deepEqual(await statesOf(site, A, B), [undefined, 'inStock']);
});

test('a failed receipt does not undo a later shipment', async t => {
  const [phone] = await unawareOf(t, D);
  await perform(phone, 'receipt', [A, B, D]);
  await perform(phone, 'shipment', [A]);
  await syncAll(phone);
  assert.equal(phone.events.failedCount, 1);
  assert.deepEqual(await statesOf(phone, A, B, D), [
    'shipped',
    'inStock',
    'destroyed',
  ]);
});

test('a tote that comes back empty leaves its old contents with the customer', async t => {
  const { phones, record, settle } = await atWork(t, WAREHOUSE, DISTRIBUTION);
  const [phone, customer] = phones;
  await record(phone, 'aggregation', [BOX, A, B]);
  await record(phone, 'shipment', [BOX], { to: glnOf(customer) });
  await record(customer, 'receipt', [BOX]);
  await record(phone, 'aggregation', [BOX, C], { answer: false });
  await record(phone, 'shipment', [BOX]);
  await settle();
  assert.deepEqual(await statesOf(customer, A, B, BOX), [
    'inStock',
    'inStock',
    'shipped',
  ]);
});

test('a late disaggregation takes a unit out of the receiving site', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE, DISTRIBUTION);
  const [phone, late, site] = phones;
  await perform(phone, 'aggregation', [BOX, A, B]);
  await syncAll(phone, late);
  late.setOnline(false);
  await perform(late, 'disaggregation', [BOX, B]);
  phones.wait();
  await perform(phone, 'shipment', [BOX], { to: glnOf(site) });
  await syncAll(phone, site);
  await perform(site, 'receipt', [BOX]);
  assert.deepEqual(await statesOf(site, B), ['inStock']);
  await syncAll(site, late, site, phone);
  assert.deepEqual(await statesOf(site, A, B), ['inStock', 'shipped']);
  assert.deepEqual(await statesOf(phone, B), ['inStock']);
});

test('a shipment confirmed after its receipt moves nothing', async t => {
  const phones = await phonesAt(t, FACTORY, WAREHOUSE);
  const [factory, site] = phones;
  await perform(factory, 'aggregation', [BOX, A]);
  await syncAll(factory);
  phones.wait();
  await perform(site, 'receipt', [BOX]);
  await syncAll(site, factory);
  const shipment = await perform(factory, 'shipment', [BOX], {
    to: glnOf(site),
  });
  await syncAll(factory, site);
  assert.deepEqual(await flagsOf(factory, shipment), ['at_destination']);
  assert.deepEqual(await statesOf(site, BOX, A), ['inStock', 'inStock']);
});

test('one event of 5,000 units reaches another phone whole, over several pages', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, other] = phones;
  const { app, demo } = phones.server;
  await updateConfig(app, demo.tenantId, { maxUnitsPerEvent: 5000 });
  await perform(
    phone,
    'receipt',
    Array.from({ length: 5000 }, (_, n) => item(n)),
  );
  await syncAll(phone, other);
  assert.equal(other.stock.inStockCount, 5000);
});
