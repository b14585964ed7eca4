import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { labelOf, sgtinKey } from '../../core/index.js';
import { asAdmin } from '../admin/testing/console.js';
import { ofLot, phonesAtSites } from '../admin/testing/sites.js';
import { PARTNERS, PRODUCTS } from '../demo/sample.js';
import { item, sscc } from '../ledger/testing/events.js';
import { startTestServer } from '../testing/index.js';

const [SALINE, GLOVES] = PRODUCTS;
const CASE = sscc(1);
const PALLET = sscc(2);
const many = (count, keyOf) =>
  Array.from({ length: count }, (_, at) => keyOf(at));
const BOTTLES = many(200, at => item(`A${10 + at}`));
const BOXES = many(150, at => item(`G${at}`, 1));
const ALTERNATE = sgtinKey(SALINE.altGtins[0], 'X');

const server = await startTestServer();
after(() => server.close());
const admin = await asAdmin(server);
const { factory, warehouse } = await phonesAtSites(server);

const first = await warehouse('aggregation', BOTTLES, {
  parent: CASE,
  ...ofLot('LB42'),
});
await warehouse('aggregation', [CASE], { parent: PALLET });
await warehouse('receipt', [ALTERNATE], {
  ...ofLot('007', '2030-01-31'),
  docNumber: '50%_off',
});
await warehouse('receipt', BOXES, { label: (_, at) => ({ lot: `N${at}` }) });
const sale = await warehouse('shipment', [BOXES.pop()], {
  to: PARTNERS.customer.gln,
  orderNumber: 'PO-77',
});
const last = await factory('receipt', [item('F1')], ofLot('LB42'));

const all = (path, field, query) =>
  admin.everyPage(`${path}?${new URLSearchParams(query)}`, field);
const keysOf = entries => entries.map(entry => entry.key).sort();
const found = async search =>
  keysOf(await all('/stock', 'entries', { siteGln: warehouse.gln, search }));

test('a serial finds that unit alone', async () => {
  assert.deepEqual(await found(labelOf(item('A1'))), []);
  assert.deepEqual(await found('A1'), []);
  assert.deepEqual(await found(labelOf(item('A10'))), [item('A10')]);
  assert.deepEqual(await found('A10'), [item('A10')]);
});

test('a GTIN, its alternate or its name finds all of the product', async () => {
  for (const search of [
    SALINE.gtin,
    SALINE.altGtins[0],
    '500 solu',
    'SÁLINE',
  ]) {
    assert.deepEqual(await found(search), [...BOTTLES, ALTERNATE].sort());
  }
});

test('a lot finds all its units, with their number', async () => {
  for (const search of ['lb42', '(10)LB42', `(01)${SALINE.gtin}(10)LB42`]) {
    assert.deepEqual(await found(search), BOTTLES.toSorted());
  }
  const at = `/stock?siteGln=${warehouse.gln}&search=`;
  assert.equal((await admin.ok('GET', `${at}LB42`)).total, 200);
  assert.match(
    (await admin.refused(422, 'GET', `${at}9521141001012`)).error,
    /check digit/,
  );
});

const totals = async query =>
  (await all('/stock/totals', 'totals', query)).map(
    ({ name, lot, expiry, units }) => [lot ?? name, expiry, units].join(' '),
  );

test('totals by lot start with what expires first, and leave out what has gone', async () => {
  const rows = await totals({ siteGln: warehouse.gln });
  assert.deepEqual(rows.slice(0, 3), [
    '007 2030-01-31 1',
    'LB42 2039-06-30 200',
    'N0  1',
  ]);
  assert.equal(new Set(rows).size, 2 + BOXES.length);
  assert.deepEqual(await totals({ expiresBy: '2030-01-31' }), [rows[0]]);
  assert.deepEqual(await totals({ search: 'LB42' }), [
    'LB42 2039-06-30 1',
    rows[1],
  ]);
});

test('totals by product take in its alternates', async () => {
  assert.deepEqual(await totals({ siteGln: warehouse.gln, by: 'product' }), [
    `${GLOVES.name}  149`,
    `${SALINE.name} 2030-01-31 201`,
  ]);
});

test('the file of totals has every page, and keeps the digits of codes', async () => {
  const lines = (await admin.ok('GET', '/stock/totals.csv'))
    .trim()
    .split('\r\n');
  assert.equal(lines.length, 1 + 3 + BOXES.length);
  assert.equal(
    lines[1],
    `Central warehouse,"'${warehouse.gln}",${SALINE.name},"'${SALINE.altGtins[0]}","'007",2030-01-31,1`,
  );
});

test('a container lists its children, and totals all that is inside', async () => {
  const inside = async code =>
    keysOf(await all('/stock/contents', 'entries', { code }));
  assert.deepEqual(await inside(PALLET), [CASE]);
  assert.deepEqual(await inside(CASE), BOTTLES.toSorted());
  const { contents } = await admin.ok('GET', `/history?code=${PALLET}`);
  const { gtin, name } = SALINE;
  assert.deepEqual(contents, [
    { gtin, name, lot: 'LB42', expiry: '2039-06-30', units: 200 },
  ]);
});

test('events are found by date, number, partner and operator', async () => {
  const events = query => all('/events', 'events', query);
  const ids = async query => (await events(query)).map(event => event.id);
  assert.deepEqual(await ids({ from: sale.eventTime }), [last.id, sale.id]);
  assert.deepEqual(
    await ids({ from: sale.eventTime, before: last.eventTime }),
    [sale.id],
  );
  assert.deepEqual(await ids({ before: first.eventTime }), []);
  assert.deepEqual(await ids({ document: 'po-7' }), [sale.id]);
  assert.deepEqual(
    (await events({ document: '%_' })).map(event => event.docNumber),
    ['50%_off'],
  );
  assert.deepEqual(await ids({ counterpartGln: PARTNERS.customer.gln }), [
    sale.id,
  ]);
  assert.deepEqual(await ids({ userId: factory.session.user.id }), [last.id]);
});

test('a lot that starts with 10 is not taken for the barcode of another', async () => {
  await warehouse('receipt', [item('T1')], ofLot('1042'));
  await warehouse('receipt', [item('T2')], ofLot('42'));
  assert.deepEqual(await found('1042'), [item('T1')]);
  assert.deepEqual(await found('(10)42'), [item('T2')]);
});
