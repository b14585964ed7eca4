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

// Longer than a label must be out of view to count as presented again.
const A_WHILE_MS = 2500;

test('the rules of the Scan screen', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { phone } = operator;

  await t.test(
    'check 5: an SSCC presented twice to the camera counts once',
    async () => {
      const pallet = container(1);
      const duplicate = say('reason.duplicate');
      await operator.start('shipment', { to: DISTRIBUTION });
      await operator.holdUp(pallet);
      await operator.seesCount(1);
      await phone.page.waitForTimeout(A_WHILE_MS);
      assert.equal(
        await operator.text(duplicate).isVisible(),
        false,
        'a label held in view is one scan',
      );

      await phone.camera.clear();
      await phone.page.waitForTimeout(A_WHILE_MS);
      await operator.scanRefused(pallet, duplicate);
      assert.equal(await operator.count(), 1);
      await operator.seesListed([pallet]);
    },
  );

  await t.test('check 6: a scan past the unit limit is blocked', async () => {
    await company.server.setConfig('maxUnitsPerEvent', 2);
    await operator.start('receipt', { from: FACTORY });
    await operator.scan(item('L1'), item('L2'));
    await operator.scanRefused(item('L3'), say('reason.limit', { limit: 2 }));
    assert.equal(await operator.count(), 2);
    await operator.seesListed([item('L2'), item('L1')]);
  });

  await t.test(
    'check 7: strict picking disables Finish at 4 of 5',
    async () => {
      await company.server.setConfig('maxUnitsPerEvent', 1000);
      await company.server.setConfig('strictPicking', true);
      await operator.start('shipment', {
        to: DISTRIBUTION,
        pickList: 'Order 2001',
      });
      await operator.scan(
        ...['P1', 'P2', 'P3', 'P4'].map(serial => item(serial)),
      );
      await operator.sees(
        say('picking.progress', { scannedQty: 4, expectedQty: 5 }),
      );
      assert.equal(await operator.finishButton().isDisabled(), true);

      await operator.scan(item('P5'));
      await operator.finish();
      await operator.sees(say('review.title'));
    },
  );

  await t.test(
    'check 10: with manual entry off, Scan has no field',
    async () => {
      await operator.start('inventory');
      await operator.manualField().waitFor();

      await company.server.setConfig('manualEntryAllowed', false);
      await operator.start('inventory');
      await operator.finishButton().waitFor();
      assert.equal(await operator.role('textbox').count(), 0);
    },
  );
});
