import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment';
import { PRODUCTS } from '../../server/demo/sample.js';
import {
  container,
  DISTRIBUTION,
  FACTORY,
  item,
  openCompany,
  PIN,
  say,
} from '../support/index.js';
import { beAwayFor } from './clock.js';

test('an event from Preparation to the Event list', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  const { phone } = operator;
  const docNumber = operator.field(say('event.docNumber'));
  const today = moment();
  const numbered = (prefix, day, sequence) =>
    `${prefix}-${day.format('YYYYMMDD')}-000${sequence}`;
  await phone.goOffline();

  await t.test(
    'Preparation draws a number, checks a typed GLN and hides optional fields',
    async () => {
      await operator.tap(say('op.return'));
      assert.equal(await docNumber.inputValue(), numbered('RET', today, 1));
      await docNumber.fill('RMA 17');
      await operator.tap(say('preparation.start'));
      await operator.sees(say('problem.required'));

      await operator
        .role('button', `${say('counterpart.sourceGln')}:`, false)
        .click();
      await operator.role('radio', say('counterpart.other')).click();
      const gln = operator.field(say('counterpart.gln'));
      await gln.fill('9520000000012');
      await operator.sees(say('problem.check_digit'));
      await gln.fill('9520000000011');

      const reason = operator.role('button', `${say('event.reason')}:`, false);
      await reason.click();
      await operator.role('radio', say('cause.recall')).click();
      await operator
        .role('switch', say('preparation.showOptional'))
        .setChecked(false);
      await reason.waitFor({ state: 'hidden' });
      await operator.tap(say('preparation.start'));
    },
  );

  await t.test(
    'a UPC-A names a product, and a bad check digit buzzes',
    async () => {
      await phone.page.evaluate(() => {
        globalThis.buzzes = [];
        navigator.vibrate = pattern => globalThis.buzzes.push(pattern);
      });
      const enter = async text => {
        await operator.manualField().fill(text);
        await operator.manualField().press('Enter');
      };
      await enter('036000291452');
      await phone.page.getByText('00036000291452').first().waitFor();
      await enter('(00)395211410000000010');
      await operator.seesToast(say('reason.check_digit'));
      assert.deepEqual(await phone.page.evaluate(() => globalThis.buzzes), [
        [400],
      ]);
    },
  );

  await t.test(
    'Review shows the number, the count and a hidden reason',
    async () => {
      await operator.type(item('R1'), container(1));
      await operator.finish();
      for (const words of ['RMA 17', say('op.return'), say('cause.recall')]) {
        await operator.sees(words);
      }
      await operator.confirm();
    },
  );

  await t.test(
    'a short pick needs confirmation, and counts an alternate GTIN',
    async () => {
      await operator.start('shipment', {
        to: DISTRIBUTION,
        pickList: 'Order 2001',
      });
      await operator.type(item('R1'), item('ALT', PRODUCTS[0].altGtins[0]));
      await operator.sees(
        say('picking.progress', { scannedQty: 2, expectedQty: 5 }),
      );
      await operator.finish();
      await operator.sees(say('review.warningCount', { count: 1 }));
      await operator.tap(say('review.confirm'));
      await operator.sees(say('review.shortTitle'));
      await operator.confirm('remainder.follows');
    },
  );

  await t.test(
    'shipping what is not in stock flags the event, which cannot be deleted',
    async () => {
      await operator.openEvent('shipment', 'pending');
      await operator.sees(numbered('SHP', today, 2));
      await operator.sees(say('flag.not_in_stock'));
      assert.equal(await operator.button(say('event.delete')).count(), 0);
    },
  );

  await t.test('the sequence starts again the next day', async () => {
    const tomorrow = today.clone().add(1, 'day');
    await beAwayFor(phone, tomorrow - today);
    await operator.tryPin(PIN);
    await operator.start('receipt', { from: FACTORY });
    await operator.type(item('DRAFT'));
    await operator.openEvent('receipt', 'draft');
    await operator.sees(numbered('RCV', tomorrow, 1));
  });

  await t.test(
    'the list is newest first, filters by operation, and deletes a draft',
    async () => {
      await operator.open('events');
      const cards = operator.role('listitem');
      await cards.nth(2).waitFor();
      assert.deepEqual(
        (await cards.allInnerTexts()).map(text => /RCV|SHP|RMA/.exec(text)[0]),
        ['RCV', 'SHP', 'RMA'],
      );
      await operator.role('tab', say('op.receipt')).click();
      await cards.nth(1).waitFor({ state: 'hidden' });
      await operator.eventCards('receipt', 'draft').click();
      await operator.tap(say('event.delete'));
      await operator.tap(say('event.deleteYes'));
      await operator.sees(say('events.emptyFiltered'));
    },
  );

  await t.test('an event is found by its number or by a label', async () => {
    await operator.open('events');
    await operator.field(say('events.search')).fill('rma 18');
    await operator.sees(say('events.noMatchesHelp'));
    await operator.tap(say('search.clear'));
    await operator.eventCards('shipment', 'pending').waitFor();
    await operator.tap(say('search.scan'));
    await operator.holdUp(container(1));
    await operator
      .eventCards('shipment', 'pending')
      .waitFor({ state: 'hidden' });
    await operator.sees('RMA 17');
  });
});
