import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PARTNERS } from '../../server/demo/sample.js';
import { SUPPLIER_GOODS } from '../../server/demo/supplierFile.js';
import { keysNamedIn } from '../../server/shipments/testing/trader.js';
import { openConsole } from '../console/support/console.js';
import { openCompany } from '../support/index.js';

test("the README's steps lead from the supplier's file to the customer's, with no camera", async t => {
  const company = await openCompany(t);
  const { url, demo } = company.server;
  const admin = await openConsole(url);
  t.after(admin.close);
  const sheet = await admin.context.newPage();
  await sheet.goto(`${url}/labels`);
  const labelTitled = async hasText => ({
    printed: await sheet
      .locator('figure', { hasText })
      .getByRole('code')
      .innerText(),
  });
  const link = sheet.getByRole('link', { name: "the supplier's file" });
  const offered = await fetch(url + (await link.getAttribute('href')));

  await admin.signIn(demo.admin);
  await admin.open('Deliveries');
  await admin.button('Import file').click();
  await admin.submit({ 'EPCIS file': { file: await offered.text() } });
  await admin.sees('1 pallet, 3 cases, 12 items');
  await admin.button('Done').click();

  const operator = await company.enrol('warehouse1');
  await operator.role('button', PARTNERS.supplier.name, false).click();
  await operator.type(await labelTitled("Supplier's pallet"));
  await operator.finish();
  await operator.confirm();
  await operator.start('shipment', { to: PARTNERS.customer.name });
  await operator.type(await labelTitled('A case on that pallet'));
  await operator.finish();
  await operator.confirm();
  await operator.seesSynced();

  await admin.open('Events');
  await admin.page.getByRole('link', { name: /^SHP-/ }).click();
  const xml = String(await admin.download());
  const [{ key, items }] = SUPPLIER_GOODS.cases;
  assert.deepEqual(keysNamedIn(xml), new Set([key, ...items]));
  assert.match(xml, /lotNumber>.*itemExpirationDate>/s);
});
