import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  openCompany,
  say,
} from '../support/index.js';

test('items in a case on a pallet', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const items = [item('A1'), item('A2')];
  const box = container(1);
  const pallet = container(2);

  await t.test(
    'check 8: shipping the pallet ships all four codes',
    async () => {
      await operator.record('receipt', items, { from: FACTORY });
      await operator.record('aggregation', [box, ...items]);
      await operator.record('aggregation', [pallet, box]);
      await operator.record('shipment', [pallet], { to: DISTRIBUTION });
      await operator.seesSynced();
      await operator.seesStock({ shipped: [...items, box, pallet] });
    },
  );

  await t.test(
    'check 9: the pallet cannot be packed into its own case',
    async () => {
      await operator.start('aggregation');
      await operator.scan(box);
      await operator.scanRefused(pallet, say('reason.cycle'));
      assert.equal(await operator.count(), 1);
      assert.equal(await operator.finishButton().isDisabled(), true);
    },
  );
});
