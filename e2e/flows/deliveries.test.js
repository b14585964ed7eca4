import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCATIONS, PARTNERS } from '../../server/demo/sample.js';
import { openConsole } from '../console/support/console.js';
import {
  BATCH,
  DESPATCH,
  importTwoPallets,
  PALLETS,
} from '../support/delivery.js';
import { item, openCompany, say, SCREENS } from '../support/index.js';

const [FIRST, SECOND] = PALLETS;
const [SOLD] = FIRST.cases[0].items;
const [CAME, LOST] = SECOND.cases;
const SUPPLIER = PARTNERS.supplier.name;
const CUSTOMER = PARTNERS.customer.name;

const cardOf = operator => operator.role('button', DESPATCH.despatch, false);

/** Each code in stock at the warehouse, with its container, lot and expiry date. */
async function stockOf(company) {
  const reply = await company.adminGet(
    `/stock?siteGln=${LOCATIONS.warehouse.gln}&state=inStock`,
  );
  return (await reply.json()).entries
    .map(({ key, parentKey, lot, expiry }) =>
      [key, parentKey, lot, expiry].join(),
    )
    .sort();
}

const rowsOf = (box, pallet) => [
  `${box.key},${pallet?.key ?? ''},,`,
  ...box.items
    .filter(unit => unit !== SOLD)
    .map(unit => `${unit.key},${box.key},${BATCH.lot},${BATCH.expiry}`),
];

const STOCK_AT_THE_END = [
  `${FIRST.key},,,`,
  ...FIRST.cases.flatMap(box => rowsOf(box, FIRST)),
  `${SECOND.key},,,`,
  ...rowsOf(CAME, SECOND),
].sort();

test('two phones receive a supplier’s two pallets, one offline and one less a case', async t => {
  const company = await openCompany(t);
  const first = await company.enrol('warehouse1');
  const second = await company.enrol('warehouse2');
  await importTwoPallets(company);
  await cardOf(first).waitFor();
  await first.phone.goOffline();

  // Four taps, with no need to know which delivery the pallet belongs to.
  await first.tap(say('lookup.title'));
  await first.holdUp(FIRST);
  await first.tap(say('delivery.receive'));
  await first.sees(say('delivery.toScan', { count: 1 }));
  await first.seesCount(1);
  await first.phone.camera.clear();
  await first.finish();
  await first.sees(say('delivery.missingCount', { count: 1 }));
  await first.sees(SUPPLIER);
  await first.confirm();
  await first.sees(say('delivery.partly'));

  await first.start('shipment', { to: CUSTOMER });
  await first.scan(SOLD);
  assert.match(
    await first.role('listitem').innerText(),
    /Lot SUP9 · Expiry 30 Jun 2039/,
  );
  await first.finish();
  await first.confirm();
  await first.phone.goOnline();
  await first.seesSynced();

  await second.sees(say('delivery.partly'));
  await second.pullTrigger(SECOND);
  await second.sees(say('delivery.complete'));
  await second.finish();
  await second.tap(say('delivery.partMissing'));
  await second.tick(LOST);
  await second.tap(say('delivery.leaveOut', { count: 1 }));
  await second.sees(say('delivery.missingCount', { count: 1 }));
  await second.scrollTo(LOST.name);
  await second.confirm();
  await second.seesSynced();
  assert.deepEqual(await stockOf(company), STOCK_AT_THE_END);

  const office = await openConsole(company.server.url);
  t.after(office.close);
  await office.signIn(company.server.demo.admin);
  await office.open('Deliveries');
  await office.page.getByRole('link', { name: DESPATCH.despatch }).click();
  await office.sees('Outstanding: 3 codes');
  await office.sees(LOST.name);
});

test('stock ends the same when the file is imported after the receipts', async t => {
  const company = await openCompany(t);
  const operator = await company.enrol('warehouse1');
  await operator.record('receipt', [FIRST], { from: SUPPLIER });
  await operator.record('shipment', [SOLD], { to: CUSTOMER });
  // With no file, the missing case is typed from the delivery note.
  await operator.start('disaggregation');
  await operator.scan(SECOND);
  await operator.type(LOST);
  await operator.finish();
  await operator.confirm();
  await operator.record('receipt', [SECOND], { from: SUPPLIER });
  await operator.seesSynced();
  await importTwoPallets(company);
  assert.deepEqual(await stockOf(company), STOCK_AT_THE_END);
  await operator.sees(say('delivery.partly'));
});

test('on a small phone a delivery is found by camera, resumed by a tap and closed', async t => {
  const company = await openCompany(t);
  await importTwoPallets(company);
  const operator = await company.enrol('warehouse1', {
    viewport: SCREENS.small,
  });
  await cardOf(operator).waitFor();
  const beneathRoundButton = await operator
    .button(say('lookup.title'))
    .evaluate(round => {
      const { x, y, width } = round.getBoundingClientRect();
      return round.ownerDocument
        .elementsFromPoint(x + width / 2, y + 2)
        .filter(node => !node.contains(round) && node.closest('[role=button]'))
        .length;
    });
  assert.equal(beneathRoundButton, 0);

  await operator.tap(say('delivery.find'));
  await operator.scanRefused(item('STRAY'), say('delivery.notOfAny'));
  await operator.holdUp(CAME);
  await operator.seesCount(1);
  await operator.scan(SECOND);
  await operator.sees(say('delivery.passedOver', { count: 1 }));
  await operator.tap(say('scan.saveDraft'));

  await cardOf(operator).last().dblclick();
  await operator.seesCount(2);
  await operator.scan(FIRST, item('STRAY'));
  await operator.finish();
  await operator.sees(say('delivery.unannouncedCount', { count: 1 }));
  await operator.confirm();
  await cardOf(operator).waitFor({ state: 'detached' });
});
