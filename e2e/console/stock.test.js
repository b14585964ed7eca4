import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, dayOf, labelOf } from '../../core/index.js';
import { ofLot, phonesAtSites } from '../../server/admin/testing/sites.js';
import { item, sscc } from '../../server/ledger/testing/events.js';
import { WAREHOUSE } from '../support/index.js';
import { openOffice } from './support/office.js';

const { server, admin, colleague } = await openOffice();
const { page } = admin;
const { factory, warehouse } = await phonesAtSites(server);

const CASE = sscc(1);
const SOON = dayOf(Date.now() + 20 * DAY_MS);
const receipts = [];
for (let number = 100; number < 220; number++) {
  receipts.push(
    await warehouse('receipt', [item(`A${number}`)], {
      docNumber: `RCV-${number}`,
      ...ofLot(`L${number}`),
    }),
  );
}
await factory('aggregation', [item('G1', 1), item('G2', 1)], {
  parent: CASE,
  docNumber: 'AGG-1',
  ...ofLot('G', SOON),
});

async function showsMore(name, text) {
  await admin.open(name);
  await admin.button('Show more').click();
  await admin.row(text).waitFor();
}

test('rows past the first page are fresh on coming back', async () => {
  await showsMore('Stock', 'A215');
  await showsMore('Events', 'RCV-101');
  await factory('receipt', [item('A215')], { to: warehouse.gln });
  await colleague.ok('POST', `/events/${receipts[1].id}/void`, {
    reason: 'Mistake',
  });

  await showsMore('Stock', 'A216');
  await admin.row('A215').waitFor({ state: 'detached' });
  await showsMore('Events', /RCV-101.*Voided/);
});

test('Search and Look up give the new state when pressed again', async () => {
  await admin.open('Stock');
  await admin.submit({ 'Product, lot or code': labelOf(item('A110')) }, page);
  await admin.sees('1 code found.');
  await warehouse('shipment', [item('A110')], { to: factory.gln });
  await admin.button('Search').click();
  await admin.sees('Not in stock here');

  await admin.open('Code history');
  await admin.submit({ Code: labelOf(item('A110')) }, page);
  await admin.sees('On its way');
  await factory('receipt', [item('A110')], { to: warehouse.gln });
  await admin.button('Look up').click();
  await admin.sees('In stock');
});

test('totals lead to what expires soon, to its lot and to its container', async () => {
  await showsMore('Totals', 'L219');
  await admin.fill({ Expires: { label: 'Within 30 days' } });
  await admin.row(WAREHOUSE).first().waitFor({ state: 'detached' });
  const lines = String(await admin.download('Download CSV'))
    .trim()
    .split('\r\n');
  assert.equal(lines.length, 2);
  assert.ok(lines[1].endsWith(`,G,${SOON},2`));
  await admin.row('Soon').getByRole('link').click();
  await page.getByRole('link', { name: labelOf(CASE) }).click();
  await admin.sees('Directly inside: 2');
  await admin.row('(21)G2').getByText('Nitrile gloves').waitFor();
});

test('events are found by operator, number and day', async () => {
  await admin.open('Events');
  await admin.fill({ Operator: { label: 'Factory operator' } });
  await admin.submit({ 'Document or order number': 'agg' }, page);
  await admin.row('DOC-1').first().waitFor({ state: 'detached' });
  await admin.row('AGG-1').waitFor();
  await admin.submit({ 'Last day': dayOf(Date.now() - 3 * DAY_MS) }, page);
  await admin.sees('No event matches these filters.');
  await admin.submit({ 'Last day': dayOf(Date.now()) }, page);
  await admin.row('AGG-1').waitFor();
});
