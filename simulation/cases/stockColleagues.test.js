import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keysIn, readRecords, standing } from '../support/epcisReader.js';
import { shownStock } from '../support/operator.js';
import { atWork } from './stockSupport.js';
import {
  A,
  B,
  BOX,
  C,
  COLLEAGUE,
  DISTRIBUTION,
  FACTORY,
  flagsOf,
  glnOf,
  OTHER_BOX,
  PALLET,
  statesOf,
  syncAll,
  WAREHOUSE,
} from './support.js';

async function parentsOf(phone, ...keys) {
  const shown = await shownStock(phone);
  return keys.map(key => shown.get(key).parentKey);
}

const ON_PALLET = [PALLET, BOX, A, OTHER_BOX, B];

async function assertAll(phone, keys, state) {
  assert.deepEqual(
    await statesOf(phone, ...keys),
    keys.map(() => state),
  );
}

for (const isOnline of [true, false]) {
  const named = name =>
    `${name} (the first phone is ${isOnline ? 'online' : 'offline'})`;

  /** The warehouse has a pallet of two cases, and C on a shelf. */
  async function warehouse(t) {
    const work = await atWork(t, WAREHOUSE, COLLEAGUE, DISTRIBUTION);
    const [first] = work.phones;
    await work.record(first, 'receipt', [A, B, C]);
    await work.buildPallet(first);
    first.setOnline(isOnline);
    return work;
  }

  test(
    named(
      'a pallet that is shipped while being packed goes with all that is on it',
    ),
    async t => {
      const { phones, open, record, confirm, settle } = await warehouse(t);
      const [first, second] = phones;
      await open(first, 'aggregation', [PALLET, C]);
      await record(second, 'shipment', [PALLET]);
      await confirm(first);
      await settle();
      for (const phone of [first, second]) {
        await assertAll(phone, [...ON_PALLET, C], 'shipped');
        assert.deepEqual(
          await parentsOf(phone, BOX, OTHER_BOX, C),
          Array(3).fill(PALLET),
        );
      }
    },
  );

  test(
    named('what is added to a pallet in an open shipment is shipped too'),
    async t => {
      const { phones, open, record, confirm, settle } = await warehouse(t);
      const [first, second] = phones;
      await open(first, 'shipment', [PALLET]);
      await record(second, 'aggregation', [PALLET, C]);
      await confirm(first);
      await settle();
      await assertAll(first, [...ON_PALLET, C], 'shipped');
    },
  );

  test(
    named('a case picked off a pallet does not go where the pallet goes'),
    async t => {
      const { phones, open, record, confirm, settle } = await warehouse(t);
      const [first, second, other] = phones;
      await open(first, 'shipment', [BOX]);
      await record(second, 'shipment', [PALLET], { to: glnOf(other) });
      const picked = await confirm(first);
      await settle();
      await record(other, 'receipt', [PALLET], { to: glnOf(first) });
      assert.equal(other.stock.inStockCount, [PALLET, OTHER_BOX, B].length);
      await assertAll(first, [BOX, A], 'shipped');
      assert.deepEqual(await flagsOf(first, picked), []);
      const records = standing(await readRecords(phones.server)).slice(-4);
      assert.deepEqual(
        records.map(one => [one.bizStep, ...keysIn(one)]),
        [
          ['unpacking', BOX],
          ['shipping', PALLET],
          ['shipping', BOX],
          ['receiving', PALLET],
        ],
      );
    },
  );

  /** The factory has shipped a pallet of two cases to the warehouse. */
  async function arrival(t) {
    const work = await atWork(t, WAREHOUSE, COLLEAGUE, FACTORY);
    const [first, , factory] = work.phones;
    await work.buildPallet(factory);
    first.setOnline(isOnline);
    await work.record(factory, 'shipment', [PALLET], { to: glnOf(first) });
    return work;
  }

  test(
    named('a unit that is shipped while its receipt is open stays shipped'),
    async t => {
      const { phones, open, record, confirm, settle } = await arrival(t);
      const [first, second] = phones;
      await open(first, 'receipt', [C]);
      const shipment = await record(second, 'shipment', [C]);
      assert.deepEqual(await flagsOf(second, shipment), ['not_in_stock']);
      await confirm(first);
      await settle();
      await assertAll(first, [C], 'shipped');
      assert.deepEqual(await flagsOf(second, shipment), []);
    },
  );

  test(
    named(
      'a pallet can be broken up while its receipt is open, and no flag is left',
    ),
    async t => {
      const { phones, open, record, confirm, settle } = await arrival(t);
      const [first, second, factory] = phones;
      await open(first, 'receipt', [PALLET], { to: glnOf(factory) });
      const unpacking = await record(second, 'disaggregation', [PALLET], {
        allChildren: true,
      });
      const shipment = await record(second, 'shipment', [BOX]);
      phones.wait(60 * 60000);
      const receipt = await confirm(first);
      await settle();
      await assertAll(first, [BOX, A], 'shipped');
      await assertAll(first, [PALLET, OTHER_BOX, B], 'inStock');
      assert.deepEqual(await flagsOf(first, receipt), []);
      assert.deepEqual(await flagsOf(second, unpacking), []);
      assert.deepEqual(await flagsOf(second, shipment), []);
    },
  );

  test(
    named('a pallet that is topped up before its receipt keeps its contents'),
    async t => {
      const { phones, record, settle } = await arrival(t);
      const [first] = phones;
      await record(first, 'receipt', [C]);
      await record(first, 'aggregation', [PALLET, C]);
      await settle();
      await assertAll(first, [...ON_PALLET, C], 'inStock');
      assert.deepEqual(await parentsOf(first, A, BOX, C), [
        BOX,
        PALLET,
        PALLET,
      ]);
    },
  );
}

for (const [what, details] of [
  ['lot', '1739063010LB43'],
  ['expiry', '1739073110LB42'],
]) {
  test(`a label with another ${what} warns and is flagged, and stock keeps the first`, async t => {
    const { phones, open, record, confirm, settle } = await atWork(
      t,
      WAREHOUSE,
      COLLEAGUE,
    );
    const [phone] = phones;
    await record(phone, 'receipt', [`${A}~1739063010LB42`]);
    await open(phone, 'aggregation', [BOX, `${A}~${details}`]);
    assert.deepEqual(phone.draft.rows[0].warnings, ['label_differs']);
    const event = await confirm(phone);
    await settle();
    assert.deepEqual(await flagsOf(phone, event), ['label_differs']);
    for (const each of phones) {
      const { lot, expiry } = await each.stock.lookUp(A);
      assert.deepEqual([lot, expiry], ['LB42', '2039-06-30']);
    }
  });
}

test('unpacking a pallet takes an item out of one of its cases', async t => {
  const { phones, buildPallet, record } = await atWork(t, FACTORY);
  const [phone] = phones;
  await buildPallet(phone);
  const event = await record(phone, 'disaggregation', [PALLET, A]);
  assert.deepEqual(await parentsOf(phone, A, BOX), [null, PALLET]);
  assert.deepEqual(await flagsOf(phone, event), []);
});

test("a supplier's unit that is in stock at another site moves, and is flagged", async t => {
  const { phones, record } = await atWork(t, WAREHOUSE, DISTRIBUTION);
  const [first, second] = phones;
  await record(first, 'receipt', [A]);
  const event = await record(second, 'receipt', [A]);
  await syncAll(first);
  await assertAll(first, [A], 'shipped');
  await assertAll(second, [A], 'inStock');
  assert.deepEqual(await flagsOf(second, event), ['other_source']);
});
