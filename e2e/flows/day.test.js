// A day at the warehouse with two phones and the console. One phone is of the usual
// size and in English, the other small and in Spanish. SWAP_PHONES=1 swaps their jobs.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelOf } from '../../core/index.js';
import { PARTNERS } from '../../server/demo/sample.js';
import {
  sampleSupplierFile,
  SUPPLIER_GOODS,
} from '../../server/demo/supplierFile.js';
import { openConsole } from '../console/support/console.js';
import { labelFor } from '../support/delivery.js';
import {
  container,
  openCompany,
  SCREENS,
  WAREHOUSE,
} from '../support/index.js';

const PHONES = [
  { language: 'en', viewport: SCREENS.usual },
  { language: 'es', viewport: SCREENS.small },
];

const SUPPLIER = PARTNERS.supplier.name;
const CUSTOMER = PARTNERS.customer.name;
const [DESPATCH, LOT] = ['DEL-4001', 'SUP77'];
const PALLET = labelFor(SUPPLIER_GOODS.pallet);
const [OPENED, SOLD, LATE] = SUPPLIER_GOODS.cases.map(({ key, items }) => ({
  ...labelFor(key),
  items: items.map(labelFor),
}));
const TOTE = container(1);
const REPACKED = OPENED.items.slice(0, 2);

/** Waits for a text, and checks the screen that has it. */
async function inspect(operator, key, values) {
  await operator.sees(operator.say(key, values));
  await operator.seesNoFlaws();
}

async function review(operator, key = 'event.docNumber', values) {
  await operator.seesNoFlaws();
  await operator.finish();
  await inspect(operator, key, values);
}

async function save(operator, wording) {
  await operator.confirm(wording);
  await operator.seesSynced();
}

async function seesInStock(operator, count) {
  await operator.goHome();
  await operator.button(`${operator.say('state.inStock')}: ${count}`).waitFor();
}

async function receiveDelivery({ first, second, office }) {
  await office.open('Deliveries');
  await office.button('Import file').click();
  const file = JSON.stringify(sampleSupplierFile(Date.now()));
  await office.submit({ 'EPCIS file': { file } });
  await office.button('Done').click();

  await inspect(first, 'delivery.expected');
  await first.role('button', DESPATCH, false).click();
  await first.seesCount(0);
  await inspect(first, 'picking.left', { count: 12 });
  await first.scan(PALLET);
  await review(first, 'delivery.partMissing');
  await first.tap(first.say('delivery.partMissing'));
  await inspect(first, 'delivery.whichMissing');
  await first.tick(LATE);
  await first.tap(first.say('delivery.leaveOut', { count: 1 }));
  await inspect(first, 'delivery.missingCount', { count: 1 });
  await save(first);

  await inspect(second, 'delivery.partly');
  await second.open('stock');
  await second.role('tab', second.say('state.inbound')).click();
  await second.sees(LATE.name);
  await second.seesNoFlaws();
  await second.goHome();
  await second.tap(second.say('delivery.find'));
  await inspect(second, 'delivery.outstanding');
  await second.holdUp(LATE);
  await second.seesCount(1);
  await second.phone.camera.clear();
  await review(second);
  await second.sees(second.say('delivery.complete'));
  await save(second);
  await seesInStock(first, 16);
}

async function repack({ second }) {
  await second.start('disaggregation');
  await second.scan(OPENED, ...REPACKED);
  await review(second);
  await save(second);

  await second.start('aggregation');
  await second.scan(TOTE, ...REPACKED);
  await review(second);
  await save(second);
  await seesInStock(second, 17);
}

async function shipOrder({ first, second, office }) {
  const pickList = 'Order 77';
  await office.open('Picking lists');
  await office.act('Add list', {
    Name: pickList,
    Location: { label: WAREHOUSE },
    Counterpart: CUSTOMER,
    'Order number': 'PO-77',
    GTIN: SUPPLIER_GOODS.product.gtin,
    Quantity: '6',
  });

  await first.start('shipment', { pickList });
  await first.scan(TOTE);
  await review(first, 'review.short');
  await first.tap(first.say('review.confirm'));
  await inspect(first, 'review.shortTitle');
  await save(first, 'remainder.follows');

  await second.start('shipment', { pickList });
  await second.scan(SOLD);
  await second.sees(
    second.say('picking.progress', { scannedQty: 4, expectedQty: 4 }),
  );
  await review(second);
  await save(second);
  await seesInStock(first, 9);
}

async function voidMistake({ second, office }) {
  await second.start('destruction', { reason: 'damaged' });
  await second.scan(PALLET);
  await review(second, 'review.finalContents');
  await save(second);
  await seesInStock(second, 5);

  await office.open('Events');
  await office.row('Destruction').getByRole('link').first().click();
  await office.button('Void').click();
  await office.sees(/^Afterwards in stock at/);
  await office.submit({ Reason: 'Only the wood was broken' });

  await seesInStock(second, 9);
  await second.open('events');
  await inspect(second, 'event.voided');
  await second.text(second.say('event.voided')).click();
  await inspect(second, 'event.voidedHelp');
  await second.sees('Only the wood was broken');
}

async function countTogether({ first, second, company }) {
  const name = 'Aisle 7';
  await first.tap(first.say('op.inventory'));
  await first.choose(first.say('count.label'), first.say('count.named'));
  await first.field(first.say('count.name')).fill(name);
  await inspect(first, 'count.nameHelp');
  await first.tap(first.say('preparation.start'));
  await first.scan(PALLET);
  await review(first, 'report.totals', {
    expected: 9,
    missingCount: 5,
    extraCount: 0,
  });
  await save(first);

  await second.goHome();
  await second.tap(second.say('op.inventory'));
  await second.choose(second.say('count.label'), name);
  await inspect(second, 'count.covers');
  await second.tap(second.say('preparation.start'));
  await second.scan(LATE);
  await review(second);
  await save(second);

  const { counts } = await (await company.adminGet('/counts')).json();
  const reply = await company.adminGet(`/events/${counts[0].eventId}/count`);
  const { expected, missingCount, extraCount } = await reply.json();
  assert.deepEqual([expected, missingCount, extraCount], [9, 0, 0]);
}

async function recall({ first, second, office }) {
  const reason = 'Leaking caps';
  await office.open('Lots');
  await office.submit(
    { 'Product, GTIN or label': labelOf(SOLD.items[0].key) },
    office.page,
  );
  await office.act('Place hold', {
    Reason: reason,
    'May still be shipped to': { label: SUPPLIER },
  });

  await first.start('shipment', { to: CUSTOMER });
  await first.scanRefused(
    PALLET,
    first.say('reason.on_hold_inside', {
      lot: LOT,
      reason,
      container: labelOf(OPENED.key),
    }),
  );
  await first.seesNoFlaws();
  await first.tap(first.say('common.dismiss'));

  await second.start('return', { from: CUSTOMER, reason: 'recall' });
  await second.scan(TOTE);
  await review(second, 'review.warningCount', { count: 1 });
  await save(second);

  await first.start('shipment', { to: SUPPLIER });
  await first.scan(TOTE, LATE, PALLET);
  await review(first);
  await save(first);
  await seesInStock(second, 0);

  await office.page.reload();
  assert.deepEqual((await office.rowsUnder('Where it is')).sort(), [
    [CUSTOMER, 'Shipped', '4'],
    [SUPPLIER, 'Shipped', '8'],
  ]);
}

const JOBS = {
  'a supplier’s pallet comes less a case, which follows': receiveDelivery,
  'two items are repacked': repack,
  'an order leaves in two trucks': shipOrder,
  'a mistaken destruction is voided': voidMistake,
  'both phones share a count': countTogether,
  'the lot is recalled and goes back to its supplier': recall,
};

test('a whole day', async t => {
  const phones = process.env.SWAP_PHONES ? PHONES.toReversed() : PHONES;
  const company = await openCompany(t);
  const [first, second] = await Promise.all([
    company.enrol('warehouse1', phones[0]),
    company.enrol('warehouse2', phones[1]),
  ]);
  const office = await openConsole(company.server.url);
  t.after(office.close);
  await office.signIn(company.server.demo.admin);

  for (const [name, job] of Object.entries(JOBS)) {
    await t.test(name, () => job({ first, second, office, company }));
  }
});
