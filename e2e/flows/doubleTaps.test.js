import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelOf } from '../../core/index.js';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  openCompany,
  say,
} from '../support/index.js';

// Long enough for the next screen, row or dialog to come under the finger.
const BETWEEN_TAPS_MS = 150;

const [A, B, C, D] = ['A1', 'B1', 'C1', 'D1'].map(serial => item(serial));
const [BOX, TOTE] = [1, 2].map(container);

/**
 * Runs in the page: each tap is followed by another on whatever is then in that
 * place. Timed here, the gap stays short however busy the machine is.
 */
function doubleEveryTap(delay) {
  window.secondTaps = 0;
  function tapAgain({ clientX, clientY }) {
    // A finger cannot be somewhere else meanwhile.
    const busy = document.body.appendChild(document.createElement('div'));
    busy.style = 'position: fixed; inset: 0; z-index: 99999';
    setTimeout(() => {
      busy.remove();
      document
        .elementFromPoint(clientX, clientY)
        .dispatchEvent(
          new MouseEvent('click', { bubbles: true, clientX, clientY }),
        );
      window.secondTaps += 1;
    }, delay);
  }
  window.addEventListener('click', tap => tap.isTrusted && tapAgain(tap), true);
}

test('every button from Home to Confirm is tapped twice, and acts once', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { page } = operator.phone;
  const tap = key => operator.tap(say(key));
  async function begin(op, labels, form) {
    await operator.start(op, form);
    await scan(...labels);
  }
  async function scan(...labels) {
    const before = await operator.count();
    for (const label of labels) {
      await operator.pullTrigger(label);
    }
    await operator.seesCount(before + labels.length);
  }
  async function save() {
    await operator.finish();
    await operator.confirm();
  }
  await page.evaluate(doubleEveryTap, BETWEEN_TAPS_MS);

  await t.test('a receipt, with a row’s bin and Undo', async () => {
    await begin('receipt', [A, B, C, D], { from: FACTORY });
    await operator.tap(say('common.removeNamed', { name: labelOf(D.key) }));
    await page.waitForTimeout(2 * BETWEEN_TAPS_MS);
    await operator.seesListed([C, B, A]);
    await tap('common.undo');
    await operator.seesListed([D, C, B, A]);
    await save();
  });

  await t.test(
    'an aggregation, with a question and a next parent',
    async () => {
      await operator.start('aggregation');
      await operator.pullTrigger(A);
      await tap('prompt.parent.yes');
      await tap('scan.replaceParent');
      await operator.seesCount(0);
      await scan(BOX, A, B);
      await operator.finish();
      await tap('review.packNext');
      await operator.seesCount(0);
      await scan(TOTE, C);
      await save();
    },
  );

  await t.test('a disaggregation, with a tick', async () => {
    await begin('disaggregation', [BOX]);
    await operator.tick(B);
    await operator
      .role('checkbox')
      .filter({ hasText: say('code.ticked') })
      .waitFor();
    await save();
  });

  await t.test('a draft of “Select all” that is deleted', async () => {
    await begin('disaggregation', [BOX]);
    await operator.tickAll();
    await tap('scan.saveDraft');
    await operator.openEvent('disaggregation', 'draft');
    await tap('event.delete');
    const parent = labelOf(BOX.key);
    const hasText = say('draftLoss.allChildren', { docNumber: '', parent });
    await operator.role('dialog').filter({ hasText }).waitFor();
    await tap('event.deleteYes');
    await operator.seesToast(say('event.deleted'));
    await tap('common.dismiss');
  });

  await t.test('a shipment, with a short pick', async () => {
    await begin('shipment', [BOX], { pickList: 'Order 2001' });
    await operator.finish();
    await tap('review.confirm');
    await operator.role('dialog').getByRole('button').first().click();
    await operator.button(say('lookup.title')).waitFor();
  });

  await t.test('a return, with a reason', async () => {
    await begin('return', [BOX], { from: DISTRIBUTION, reason: 'damaged' });
    await save();
  });

  await t.test('a destruction, with “It is empty”', async () => {
    await begin('destruction', [TOTE]);
    await operator.finish();
    await tap('review.isEmpty');
    await tap('review.emptyYes');
    await operator.button(say('review.isEmpty')).waitFor({ state: 'hidden' });
    await operator.confirm();
  });

  await t.test('an inventory', async () => {
    await begin('inventory', [D]);
    await save();
  });

  await operator.seesSynced();
  assert.ok((await page.evaluate(() => window.secondTaps)) > 40);
  assert.deepEqual((await company.events()).sort(), [
    ['aggregation', 1],
    ['aggregation', 2],
    ['destruction', 1],
    ['disaggregation', 0],
    ['disaggregation', 1],
    ['inventory', 1],
    ['receipt', 4],
    ['return', 1],
    ['shipment', 1],
  ]);
});
