import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PRODUCTS } from '../../server/demo/sample.js';
import {
  container,
  FACTORY,
  item,
  openCompany,
  say,
} from '../support/index.js';
import { logisticLabel, tray } from '../support/pictures.js';

const [SALINE] = PRODUCTS;

const countOf = count => say('code.countOf', { count, product: SALINE.name });
const lotIs = lot => say('code.lotIs', { lot });

test('labels of several barcodes', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { camera } = operator.phone;
  const rowOf = label =>
    operator.role('listitem').filter({ hasText: label.name });
  const seesOn = (label, ...texts) =>
    texts
      .reduce((row, hasText) => row.filter({ hasText }), rowOf(label))
      .waitFor();
  const notAdded = count =>
    operator.role('button', say('scan.notAdded', { count }), false);
  async function receive() {
    await camera.clear();
    await operator.start('receipt', { from: FACTORY });
  }

  await t.test('a logistic label in view is one row', async () => {
    await receive();
    await operator.tap(say('scanner.enlarge'));
    await camera.showAll([logisticLabel(container(1))]);
    await seesOn(container(1), countOf(48), lotIs('LB42'), '30 Jun 2029');
    await operator.seesCount(1);
  });

  await t.test(
    'two side by side give their details one at a time',
    async () => {
      const pallets = [container(2), container(3)];
      const labels = [
        logisticLabel(pallets[0], { count: 20, lot: 'LEFT' }),
        logisticLabel(pallets[1], { count: 30, lot: 'RIGHT' }),
      ];
      await receive();
      await camera.showAll(labels);
      await notAdded(4).waitFor();
      await operator.seesCount(2);
      for (const pallet of pallets) {
        assert.doesNotMatch(await rowOf(pallet).innerText(), /×|LEFT|RIGHT/);
      }
      await camera.showAll([labels[0]]);
      await seesOn(pallets[0], countOf(20), lotIs('LEFT'));
      await camera.showAll([labels[1]]);
      await seesOn(pallets[1], countOf(30), lotIs('RIGHT'));
      await notAdded(2).waitFor({ state: 'hidden' });
    },
  );

  await t.test(
    'a tray of twelve is twelve rows, each judged once',
    async () => {
      const items = Array.from({ length: 12 }, (_, at) => item(`TRAY${at}`));
      await receive();
      await camera.showAll(tray(items));
      await operator.seesCount(12);
      // The tray is still in view, and none of it is refused as a duplicate.
      await operator.phone.page.waitForTimeout(500);
      await operator.pullTrigger({ elementString: '00395212340000000220' });
      await operator.seesToast(say('reason.check_digit'));
      await notAdded(1).waitFor();
    },
  );

  await t.test(
    'a refusal leaves the toast, and stays in the list',
    async () => {
      await operator.pullTrigger(item('NEXT'));
      await operator.seesCount(13);
      await operator.role('alert').waitFor({ state: 'hidden', timeout: 1000 });
      await operator.finish();
      await operator.sees(say('reason.check_digit'));
    },
  );

  await t.test('a scanner reads them in either order', async () => {
    const details = lot => ({
      elementString: `02${SALINE.gtin}172906303748~10${lot}`,
    });
    await receive();
    await operator.tap(say('scanner.shrink'));
    await operator.pullTrigger(details('ONE'));
    await operator.sees(say('reason.details'));
    await operator.pullTrigger(container(5));
    await seesOn(container(5), countOf(48), lotIs('ONE'));

    await operator.pullTrigger(container(6));
    await operator.pullTrigger(details('TWO'));
    await operator.tap(say('prompt.label.yes'));
    await seesOn(container(6), countOf(48), lotIs('TWO'));
    await operator.pullTrigger(container(7));
    await operator.pullTrigger(details('THREE'));
    await seesOn(container(7), lotIs('THREE'));
  });
});
