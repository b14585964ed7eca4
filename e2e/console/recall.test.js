import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { DAY_MS, labelOf } from '../../core/index.js';
import { ofLot, phonesAtSites } from '../../server/admin/testing/sites.js';
import { PARTNERS } from '../../server/demo/sample.js';
import {
  sampleSupplierFile,
  SUPPLIER_GOODS,
} from '../../server/demo/supplierFile.js';
import { item } from '../../server/ledger/testing/events.js';
import { closingAfter } from '../support/closing.js';
import {
  container,
  DISTRIBUTION,
  openPhone,
  operatorOf,
  say,
  WAREHOUSE,
} from '../support/index.js';
import { openOffice } from './support/office.js';

const { server, admin, colleague } = await openOffice();
const { supplier, customer } = PARTNERS;
const HOSPITAL = { gln: '4012345000009', name: 'County hospital' };
const MIXED_PALLET = container(900);
const [first, second, third] = SUPPLIER_GOODS.cases;

/** Twelve units: five go to two customers, one is destroyed, and one ends up on a pallet of gloves. */
async function spreadTheLot() {
  const { warehouse, distribution } = await phonesAtSites(server);
  await colleague.ok('POST', '/partners', HOSPITAL);
  const to = (place, docNumber) => ({ to: place.gln, docNumber });
  await warehouse('receipt', [SUPPLIER_GOODS.pallet], to(supplier, 'RCV-1'));
  await warehouse('shipment', [first.key], to(customer, 'SHP-1'));
  await warehouse('shipment', [second.key], to(distribution, 'SHP-2'));
  await distribution('receipt', [second.key], to(warehouse, 'RCV-2'));
  await distribution('shipment', [second.items[0]], to(HOSPITAL, 'SHP-3'));
  await distribution('destruction', [second.items[1]]);
  const parent = MIXED_PALLET.key;
  await warehouse('aggregation', [item('G1', 1)], { parent, ...ofLot('G') });
  await warehouse('disaggregation', third.items.slice(1), {
    parent: third.key,
  });
  await warehouse('aggregation', [third.key], { parent });
}

test("a supplier's lot is traced to two customers and held, and a phone refuses its pallet", async t => {
  await admin.open('Deliveries');
  await admin.button('Import file').click();
  const file = JSON.stringify(sampleSupplierFile(Date.now() - DAY_MS));
  await admin.submit({ 'EPCIS file': { file } });
  await admin.button('Done').click();
  await spreadTheLot();
  const operator = operatorOf(closingAfter(t)(await openPhone(server.url)));
  await operator.enrol(server.demo.operators[1]);

  await admin.open('Lots');
  await admin.submit(
    { 'Product, GTIN or label': labelOf(first.items[0]) },
    admin.page,
  );
  assert.deepEqual(
    (await admin.rowsUnder('Where it is')).sort(),
    [
      [WAREHOUSE, 'In stock', '4'],
      [DISTRIBUTION, 'Destroyed', '1'],
      [DISTRIBUTION, 'In stock', '2'],
      [HOSPITAL.name, 'Shipped', '1'],
      [customer.name, 'Shipped', '4'],
    ].sort(),
  );
  await admin.sees(`${supplier.name} (12)`);
  const movements = await admin.rowsUnder('Movements');
  assert.deepEqual(
    movements.slice(1, 6).map(cells => `${cells[0]}: ${cells.at(-1)}`),
    ['RCV-1: 12', 'SHP-1: 4', 'SHP-2: 4', 'RCV-2: 4', 'SHP-3: 1'],
  );
  const { data } = Papa.parse(String(await admin.download('Download CSV')), {
    header: true,
    skipEmptyLines: true,
  });
  assert.equal(data.length, 12);
  assert.equal(
    data.find(row => row.Place === HOSPITAL.name).Code,
    labelOf(second.items[0]),
  );

  await admin.act('Place hold', {
    Reason: 'Leaking caps',
    'May still be shipped to': { label: supplier.name },
  });
  await admin.sees(`It may still go to ${supplier.name}`);
  await operator.start('shipment', { to: customer.name });
  await operator.scanRefused(
    MIXED_PALLET,
    say('reason.on_hold_inside', {
      lot: data[0].Lot,
      reason: 'Leaking caps',
      container: labelOf(third.key),
    }),
  );
  assert.equal(await operator.count(), 0);

  await admin.act('Lift hold');
  await admin.button('Place hold').waitFor();
  await operator.record('shipment', [MIXED_PALLET], { to: customer.name });
  await operator.seesSynced();
});
