import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  openCompany,
  say,
  WAREHOUSE,
} from '../support/index.js';

test('goods go from the factory through the warehouse to the distribution point', async t => {
  const company = await openCompany(t);
  const factory = await company.enrol('factory1');
  const dock = await company.enrol('warehouse1');
  const aisle = await company.enrol('warehouse2');
  const distribution = await company.enrol('distribution1');
  const [a1, a2, b1, b2] = ['A1', 'A2', 'B1', 'B2'].map(serial => item(serial));
  const [caseA, caseB, pallet] = [1, 2, 3].map(container);
  const everything = [a1, a2, b1, b2, caseA, caseB, pallet];

  await factory.start('aggregation');
  for (const labels of [
    [caseA, a1, a2],
    [caseB, b1, b2],
  ]) {
    await factory.scan(...labels);
    await factory.finish();
    await factory.tap(say('review.packNext'));
    await factory.seesCount(0);
  }
  await factory.scan(pallet, caseA, caseB);
  await factory.finish();
  await factory.confirm();
  await factory.record('shipment', [pallet], { to: WAREHOUSE });
  await factory.seesSynced();

  // The dock's phone learns what is on its way, then loses the network.
  await dock.syncNow();
  await dock.phone.goOffline();
  await dock.record('receipt', [pallet], { from: FACTORY });
  await dock.seesStock({ inStock: everything });
  await dock.start('disaggregation');
  await dock.scan(pallet);
  await dock.tickAll();
  await dock.finish();
  await dock.confirm();
  await dock.seesPending(2);
  await dock.phone.goOnline();
  await dock.seesSynced();

  // Two phones ship, and the earlier shipment reaches the server last.
  await dock.phone.goOffline();
  await dock.record('shipment', [caseA], { to: DISTRIBUTION });
  await aisle.record('shipment', [b1], { to: DISTRIBUTION });
  await aisle.seesSynced();
  await dock.phone.goOnline();
  await dock.seesSynced();

  await distribution.record('receipt', [caseA, b1], { from: WAREHOUSE });
  await distribution.seesSynced();

  const delivered = [caseA, a1, a2, b1];
  await factory.seesStock({ shipped: everything });
  await dock.seesStock({ inStock: [pallet, caseB, b2], shipped: delivered });
  await aisle.seesStock({ inStock: [pallet, caseB, b2], shipped: delivered });
  await distribution.seesStock({ inStock: delivered });
  assert.equal((await company.events()).length, 9);
});
