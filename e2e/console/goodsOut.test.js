import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sgtinKey } from '../../core/index.js';
import { PARTNERS, PRODUCTS } from '../../server/demo/sample.js';
import { keysNamedIn } from '../../server/shipments/testing/trader.js';
import { textsIn } from '../../server/shipments/testing/xmlSchema.js';
import { eventually, openCompany } from '../support/index.js';
import { openConsole } from './support/console.js';

const MARKUP = '<b>"R&D"</b>';
const PX_PER_MM = 96 / 25.4;

const unit = serial => ({
  key: sgtinKey(PRODUCTS[0].gtin, serial),
  printed: `(01)${PRODUCTS[0].gtin}(17)390630(21)${serial}(10)${MARKUP}`,
});

/** The width in millimetres of each page that the browser would print. */
async function printedPages(page) {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  const boxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+)/g);
  return Array.from(boxes, ([, points]) => Math.round((points / 72) * 25.4));
}

test('a printed label goes on a pallet, which leaves with its file and packing list', async t => {
  const company = await openCompany(t);
  const admin = await openConsole(company.server.url, {
    deviceScaleFactor: 1.6,
  });
  t.after(admin.close);
  const { page } = admin;
  await admin.signIn(company.server.demo.admin);

  await admin.open('Labels');
  await admin.act('New labels', { 'How many': '9', Text: MARKUP });
  await admin.sees(MARKUP);
  for (const [label, pages] of [
    ['A4 sheets of 8', [210, 210]],
    ['A4 sheets of 4', [210, 210, 210]],
    ['A6 labels', Array(9).fill(105)],
  ]) {
    await admin.fill({ Format: { label } });
    await eventually(async () =>
      assert.deepEqual(await printedPages(page), pages),
    );
  }
  await admin.fill({ Format: { label: 'ZPL, 203 dpi' } });
  const [, palletKey] = />8(\d{20})/.exec(await admin.download());

  await page.emulateMedia({ media: 'print' });
  const bars = page.getByAltText(palletKey.slice(2));
  const { width, height } = await bars.boundingBox();
  // GS1's least module and height for a logistic label.
  assert.ok(width / 156 >= 0.495 * PX_PER_MM && height >= 31.75 * PX_PER_MM);
  const picture = [...(await bars.screenshot())];
  await page.emulateMedia({ media: null });

  const operator = await company.enrol('factory1');
  async function scanPallet() {
    await operator.phone.page.evaluate(
      png => window.holdUpSymbols([[png]]),
      picture,
    );
    await operator.seesCount(1);
    await operator.phone.camera.clear();
  }
  async function save() {
    await operator.finish();
    await operator.confirm();
  }
  const units = ['A1', 'A&<2'].map(unit);
  await operator.start('aggregation');
  await scanPallet();
  await operator.scan(...units);
  await save();
  await operator.start('shipment', { to: PARTNERS.customer.name });
  await scanPallet();
  await save();
  await operator.seesSynced();

  await admin.open('Events');
  await page.getByRole('link', { name: /^SHP-/ }).click();
  const xml = String(await admin.download());
  assert.deepEqual(
    keysNamedIn(xml),
    new Set([palletKey, ...units.map(each => each.key)]),
  );
  assert.deepEqual(textsIn(xml, 'lotNumber'), [MARKUP]);

  await page.getByRole('link', { name: 'Packing list' }).click();
  await admin.sees(PARTNERS.customer.name);
  await admin.row(MARKUP).waitFor();
  assert.deepEqual(await admin.row(MARKUP).getByRole('cell').allInnerTexts(), [
    PRODUCTS[0].name,
    PRODUCTS[0].gtin,
    MARKUP,
    '2039-06-30',
    '2',
  ]);

  const { events } = await (
    await company.adminGet('/events?op=aggregation')
  ).json();
  await company.adminPost(`/events/${events[0].id}/void`, {
    reason: 'Wrong pallet',
  });
  await admin.open('Events');
  await page.getByRole('note').getByRole('link').click();
  await admin.sees('Send the customer a new one.');
  await admin.download();
  await page.getByText('has changed since').waitFor({ state: 'detached' });
});
