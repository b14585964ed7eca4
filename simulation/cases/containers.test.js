import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_NESTING } from '../../core/index.js';
import { updateConfig } from '../../server/company/config.js';
import { sscc } from '../../server/ledger/testing/events.js';
import { begin, perform, scan } from '../support/operator.js';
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
  phonesAt,
  statesOf,
  syncAll,
  WAREHOUSE,
} from './support.js';

const offeredAsEmpty = async phone =>
  (await phone.draft.review()).containers.map(row => row.key);

for (const op of ['return', 'destruction']) {
  test(`the ${op} of an empty tote that the phone has forgotten leaves its old contents alone`, async t => {
    const phones = await phonesAt(t, WAREHOUSE, DISTRIBUTION);
    const [phone, customer] = phones;
    await perform(phone, 'aggregation', [BOX, A]);
    await perform(phone, 'shipment', [BOX], { to: glnOf(customer) });
    await syncAll(phone, customer);
    await perform(customer, 'receipt', [BOX]);
    await phones.idle(14);
    assert.deepEqual(await statesOf(phone, BOX), [undefined]);

    await begin(phone, op);
    await scan(phone, BOX);
    assert.deepEqual(await offeredAsEmpty(phone), [BOX]);
    await phone.draft.declareEmpty(BOX);
    assert.deepEqual(await offeredAsEmpty(phone), []);
    await phone.draft.confirm();
    await syncAll(phone, customer);
    assert.deepEqual(await statesOf(customer, A), ['inStock']);
  });
}

test('an unknown pallet is broken up offline, and fills in when its maker syncs', async t => {
  const phones = await phonesAt(t, WAREHOUSE, FACTORY);
  const [phone, factory] = phones;
  phones.forEach(each => each.setOnline(false));
  await perform(factory, 'aggregation', [BOX, A]);
  await perform(factory, 'aggregation', [OTHER_BOX, B]);
  await perform(factory, 'aggregation', [PALLET, BOX, OTHER_BOX]);
  await perform(factory, 'shipment', [PALLET], { to: glnOf(phone) });
  phones.wait();
  await perform(phone, 'receipt', [PALLET]);
  await perform(phone, 'disaggregation', [PALLET], { allChildren: true });
  await perform(phone, 'shipment', [BOX]);
  await perform(phone, 'destruction', [PALLET]);
  await syncAll(phone, factory, phone);
  assert.deepEqual(await statesOf(phone, A, B), ['shipped', 'inStock']);
});

test('a pallet with an expired item deep inside warns and is flagged', async t => {
  const [phone] = await phonesAt(t, FACTORY);
  await perform(phone, 'aggregation', [BOX, A, `${B}~17200131`]);
  await perform(phone, 'aggregation', [PALLET, BOX]);
  await begin(phone, 'shipment');
  const { warnings, expiredKey } = await scan(phone, PALLET);
  assert.deepEqual([warnings, expiredKey], [['expired'], B]);
  const shipment = await phone.draft.confirm();
  await syncAll(phone);
  assert.deepEqual(await flagsOf(phone, shipment), ['expired']);
});

test('unticking one of all changes nothing if the rest are over the limit', async t => {
  const phones = await phonesAt(t, FACTORY);
  const [phone] = phones;
  const { app, demo } = phones.server;
  await perform(phone, 'aggregation', [BOX, A, B, C]);
  for (const [maxUnitsPerEvent, outcome] of [
    [2, { reason: 'too_many_to_tick', all: true, ticked: 0 }],
    [3, { reason: undefined, all: false, ticked: 2 }],
  ]) {
    await updateConfig(app, demo.tenantId, { maxUnitsPerEvent });
    await begin(phone, 'disaggregation');
    await scan(phone, BOX);
    await phone.draft.setAllChildren(true);
    await phone.draft.toggleChild(A);
    const { feedback, event, rows } = phone.draft;
    assert.deepEqual(
      { reason: feedback.reason, all: event.allChildren, ticked: rows.length },
      outcome,
    );
  }
});

test('Undo brings a case back as a child while the parent is being replaced', async t => {
  const [phone] = await phonesAt(t, FACTORY);
  await begin(phone, 'aggregation');
  await scan(phone, PALLET);
  await scan(phone, BOX);
  await phone.draft.replaceParent();
  await phone.draft.remove(BOX);
  await phone.draft.undoRemove();
  assert.equal(phone.draft.parent, null);
  assert.equal(phone.draft.rows[0].key, BOX);
});

test('a late event that would nest too deep fails nothing, and the top step is skipped', async t => {
  const phones = await phonesAt(t, WAREHOUSE, COLLEAGUE);
  const [phone, late] = phones;
  phones.forEach(each => each.setOnline(false));
  await perform(late, 'aggregation', [BOX, A]);
  phones.wait();
  for (let level = 2; level <= MAX_NESTING; level += 1) {
    await perform(phone, 'aggregation', [sscc(level), sscc(level - 1)]);
  }
  await syncAll(phone, late, phone);
  assert.equal((await phone.stock.lookUp(A)).above.length, MAX_NESTING - 1);
  assert.equal(phone.events.failedCount + late.events.failedCount, 0);
});
