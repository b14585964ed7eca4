import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receiptOf } from '../../core/deliveries.js';
import { asAdmin } from '../../server/admin/testing/console.js';
import { LOCATIONS, PRODUCTS } from '../../server/demo/sample.js';
import { begin, perform, scan, until } from '../support/operator.js';
import {
  A,
  B,
  BOX,
  C,
  COLLEAGUE,
  D,
  FACTORY,
  flagsOf,
  glnOf,
  OTHER_BOX,
  PALLET,
  phonesAt,
  statesOf,
  syncAll,
  WAREHOUSE,
} from './support.js';

/** Two warehouse phones that have fetched a list of so many units. */
async function withList(t, quantity) {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const admin = await asAdmin(phones.server);
  const { id } = await admin.ok('POST', '/picklists', {
    name: 'Rush',
    op: 'shipment',
    location: LOCATIONS.warehouse.gln,
    orderNumber: 'PO-7',
    lines: [{ gtin: PRODUCTS[0].gtin, quantity: String(quantity) }],
  });
  await perform(phones[0], 'receipt', [A, B, C, D]);

  async function catchUp(...some) {
    await syncAll(...some);
    await Promise.all(some.map(phone => phone.sync.pullBeforeEvent()));
  }
  const listOn = phone =>
    phone.reference.pickLists.find(list => list.id === id);
  async function pick(phone, key) {
    phones.wait();
    await begin(phone, 'shipment');
    await phone.draft.choosePickList(listOn(phone));
    await scan(phone, key);
  }
  await catchUp(...phones);
  return {
    phones,
    admin,
    catchUp,
    pick,
    leftOn: phone => listOn(phone)?.lines[0].expectedQty,
  };
}

test('an offline phone takes its own events off a list, and each only once', async t => {
  const { phones, admin, catchUp, pick, leftOn } = await withList(t, 40);
  const [phone, other] = phones;
  phone.setOnline(false);
  await pick(phone, A);
  const event = await phone.draft.confirm();
  assert.deepEqual([leftOn(phone), event.orderNumber], [39, 'PO-7']);
  await phone.restart();
  assert.equal(leftOn(phone), 39);

  phone.intercept = async (config, send) => {
    const reply = await send(config);
    assert.notEqual(config.url, '/events', 'the reply is lost');
    return reply;
  };
  await catchUp(phone, other);
  assert.deepEqual(
    [phone.events.pendingCount, ...phones.map(leftOn)],
    [1, 39, 39],
  );

  await admin.ok('POST', `/events/${event.id}/void`, { reason: 'Mistake' });
  await catchUp(phone);
  assert.equal(leftOn(phone), 40);
});

test('a list closed short goes from that phone at once, and from others at sync', async t => {
  const { phones, catchUp, pick, leftOn } = await withList(t, 40);
  phones[0].setOnline(false);
  await pick(phones[0], A);
  await phones[0].draft.confirm({ closesList: true });
  assert.deepEqual(phones.map(leftOn), [undefined, 40]);
  await catchUp(...phones);
  assert.deepEqual(phones.map(leftOn), [undefined, undefined]);
});

for (const online of [true, false]) {
  test(`two phones ship against a list of one unit, the second ${online ? 'online' : 'offline'}`, async t => {
    const { phones, catchUp, pick } = await withList(t, 1);
    const [first, second] = phones;
    await pick(first, A);
    await pick(second, B);
    const early = await first.draft.confirm();
    second.setOnline(false);
    await catchUp(...(online ? phones : [first]));
    await second.draft.review();
    assert.equal(second.draft.listChanges.length, online ? 1 : 0);

    phones.wait();
    const late = await second.draft.confirm();
    await catchUp(second, first);
    assert.deepEqual(await flagsOf(first, early), []);
    assert.deepEqual(await flagsOf(second, late), ['over_pick']);
  });
}

test('a restarted phone fetches no list that is unchanged', async t => {
  const [phone] = await phonesAt(t, WAREHOUSE);
  const statuses = {};
  phone.intercept = async (config, send) => {
    const reply = await send(config);
    statuses[config.url] ??= reply.status;
    return reply;
  };
  await phone.restart();
  await phone.sync.sync();
  for (const kind of [
    'config',
    'locations',
    'partners',
    'products',
    'picklists',
    'deliveries',
  ]) {
    assert.equal(statuses[`/${kind}`], 304, kind);
  }
  assert.deepEqual(phone.reference.products, PRODUCTS);
});

/** The factory has shipped a pallet of two cases to the warehouse's two phones. */
async function withDelivery(t) {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE, FACTORY);
  const [phone, other, factory] = phones;
  await perform(factory, 'aggregation', [BOX, A, B]);
  await perform(factory, 'aggregation', [OTHER_BOX, C]);
  await perform(factory, 'aggregation', [PALLET, BOX, OTHER_BOX]);
  await perform(factory, 'shipment', [PALLET], { to: glnOf(phone) });
  phones.wait();
  await syncAll(factory, phone, other);
  return phones;
}

async function receive(phone, ...keys) {
  const delivery = await phone.deliveries.deliveryOf(keys[0]);
  await phone.draft.begin('receipt', receiptOf(delivery));
  for (const key of keys) {
    await scan(phone, key);
  }
}

const showsOutstanding = (phone, count) =>
  until(phone.app.useDeliveries, ({ open }) => open[0]?.outstanding === count);
const missingOn = async phone =>
  (await phone.deliveries.compare()).missing.map(({ key }) => key);

test('a receipt follows its scans and a colleague’s, and the rest stays open', async t => {
  const [phone, other] = await withDelivery(t);
  await showsOutstanding(phone, 6);
  phone.setOnline(false);
  await receive(phone, A, D, OTHER_BOX);
  assert.deepEqual(await missingOn(phone), [B, BOX, PALLET]);
  assert.deepEqual((await phone.deliveries.compare()).unannounced, [
    { key: D },
  ]);
  await phone.draft.remove(A);
  assert.deepEqual(await missingOn(phone), [BOX, PALLET]);
  await phone.draft.confirm();
  await showsOutstanding(phone, 4);

  await receive(other, BOX);
  assert.deepEqual(await missingOn(other), [OTHER_BOX, PALLET]);
  await syncAll(phone, other);
  assert.deepEqual(await missingOn(other), [PALLET]);
});

test('a pallet that comes less a case leaves that case on its way', async t => {
  const phones = await withDelivery(t);
  const [phone, other] = phones;
  phone.setOnline(false);
  await receive(phone, PALLET);
  await phone.draft.declareEmpty(PALLET, [OTHER_BOX]);
  assert.deepEqual(await missingOn(phone), [OTHER_BOX]);
  await phone.draft.confirm();
  await showsOutstanding(phone, 2);
  await syncAll(phone, other);
  await showsOutstanding(other, 2);
  assert.deepEqual(
    (await phone.events.list()).flatMap(event => event.flags),
    [],
  );

  phones.wait();
  await receive(other, OTHER_BOX);
  await other.draft.confirm();
  await syncAll(other, phone);
  await showsOutstanding(phone, undefined);
  assert.deepEqual(await statesOf(phone, A, C), ['inStock', 'inStock']);
});
