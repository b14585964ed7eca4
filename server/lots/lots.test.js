import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import { labelOf, sgtinKey } from '../../core/index.js';
import { asAdmin } from '../admin/testing/console.js';
import { ofLot, phonesAtSites } from '../admin/testing/sites.js';
import { PARTNERS, PRODUCTS } from '../demo/sample.js';
import { item, sscc } from '../ledger/testing/events.js';
import { call, openSocket, startTestServer } from '../testing/index.js';

const [{ gtin, altGtins }] = PRODUCTS;
const { supplier, customer } = PARTNERS;
const [CASE, PALLET, SEALED] = [1, 2, 3].map(sscc);
const [A, B, C, D, E] = [...'ABCDE'].map(serial => item(serial));
const ALTERNATE = sgtinKey(altGtins[0], 'F');
const [OTHER_LOT, OTHER_PRODUCT] = [item('G'), item('H', 1)];

const server = await startTestServer();
after(() => server.close());
const admin = await asAdmin(server);
const { factory, warehouse, distribution } = await phonesAtSites(server);

const named = (docNumber, to) => ({ docNumber, to: to?.gln });
await factory('aggregation', [A, B, C], { parent: CASE, ...ofLot('L1') });
await factory('aggregation', [OTHER_LOT], { parent: PALLET, ...ofLot('l1') });
await factory('aggregation', [CASE], { parent: PALLET });
await factory('shipment', [PALLET], named('S1', warehouse));
await warehouse('receipt', [PALLET], named('R1', factory));
await warehouse('receipt', [D, E, ALTERNATE, OTHER_PRODUCT, SEALED], {
  ...named('R2', supplier),
  label: key => ({
    lot: 'L1',
    ...(key === SEALED && { contentGtin: gtin, contentCount: 40 }),
  }),
});
await warehouse('shipment', [A, ALTERNATE], named('=S2', customer));
await warehouse('destruction', [D], named('D1'));
await warehouse('shipment', [PALLET], named('S3', distribution));

const path = query => `/lots?${new URLSearchParams(query)}`;
const trace = (query = { gtin, lot: 'L1' }) => admin.ok('GET', path(query));

test('a lot is traced from its origins to where each unit is', async () => {
  const { origins, places, containers, movements, similarLots } = await trace();
  assert.deepEqual(origins, [
    { gln: factory.gln, count: 3 },
    { gln: supplier.gln, count: 43 },
  ]);
  assert.deepEqual(places, [
    { gln: warehouse.gln, state: 'destroyed', count: 1 },
    { gln: warehouse.gln, state: 'inStock', count: 41 },
    { gln: distribution.gln, state: 'shipped', count: 2 },
    { gln: customer.gln, state: 'shipped', count: 2 },
  ]);
  assert.deepEqual(containers, [
    { gln: distribution.gln, state: 'shipped', count: 2, keys: [CASE, PALLET] },
  ]);
  assert.deepEqual(
    movements.map(({ docNumber, count }) => `${docNumber}: ${count}`),
    ['S1: 3', 'R1: 3', 'R2: 43', '=S2: 2', 'D1: 1', 'S3: 2'],
  );
  assert.deepEqual(similarLots, ['l1']);
});

test('a name, an alternate GTIN or any label of the lot gives the same trace', async () => {
  for (const query of [
    { code: 'SALINE 500', lot: ' L1 ' },
    { code: altGtins[0].slice(1), lot: 'L1' },
    { code: labelOf(B) },
    { code: `(01)${gtin}(10)L1` },
    { code: labelOf(CASE) },
    { code: SEALED.slice(2) },
  ]) {
    assert.deepEqual(await trace(query), await trace());
  }
});

test('a question that fits no one lot is refused with its cause', async () => {
  for (const [query, cause] of [
    [{ code: labelOf(A), lot: 'L2' }, /label is of lot "L1"/],
    [{ gtin }, /Give the lot/],
    [{ code: labelOf(PALLET) }, /several lots/],
    [{ code: labelOf(sscc(99)) }, /No goods are known/],
    [{ code: 'ri', lot: 'L1' }, /Both .* match/],
    [{ code: 'aspirin', lot: 'L1' }, /No product matches/],
    [{ code: '9521141001012', lot: 'L1' }, /check digit/],
  ]) {
    assert.match((await admin.refused(422, 'GET', path(query))).error, cause);
  }
});

test('the file has a row for each code, and no cell that a spreadsheet would alter', async () => {
  const file = await admin.ok('GET', `/lots.csv?gtin=${gtin}&lot=L1`);
  const { data } = Papa.parse(file, { header: true, skipEmptyLines: true });
  const row = serial => data.find(({ Serial }) => Serial === serial);
  assert.equal(
    data.reduce((sum, { Units }) => sum + Number(Units), 0),
    46,
  );
  const { GTIN, State, Place, Shipment } = row('A');
  assert.deepEqual(
    [GTIN, State, Place, Shipment],
    [`'${gtin}`, 'Shipped', customer.name, "'=S2"],
  );
  assert.equal(row('B').State, 'On its way');
  assert.equal(row('B')['Outermost container'], labelOf(PALLET));
});

test('a voided shipment leaves the trace', async () => {
  const before = await trace();
  const { id } = await warehouse('shipment', [E], named('S4', customer));
  assert.notDeepEqual((await trace()).places, before.places);
  await admin.ok('POST', `/events/${id}/void`, { reason: 'Never left' });
  assert.deepEqual(await trace(), before);
});

test('a hold reaches phones, flags the events that it covers, and is lifted', async t => {
  const token = distribution.session.accessToken;
  const onPhones = async () =>
    (await call(server, 'GET', '/holds', { token })).body;
  const socket = await openSocket(server, token);
  t.after(() => socket.socket.close());
  async function heldIn(op, keys, options) {
    const { id } = await distribution(op, keys, options);
    const { flags } = await admin.ok('GET', `/events/${id}`);
    return flags.find(({ flag }) => flag === 'on_hold')?.keys;
  }

  const hold = { gtin, lot: 'L1', reason: 'Recall' };
  const { id } = await admin.ok('POST', '/holds', hold);
  assert.match(JSON.stringify(await socket.drain()), /config\.changed/);
  await admin.refused(409, 'POST', '/holds', { ...hold, gtin: altGtins[0] });
  await admin.refused(422, 'PATCH', `/holds/${id}`, { reason: ' ' });
  const allowedGlns = [supplier.gln];
  await admin.ok('PATCH', `/holds/${id}`, { allowedGlns });
  assert.deepEqual(await onPhones(), [{ id, ...hold, allowedGlns }]);

  assert.equal(
    await heldIn('receipt', [PALLET]),
    undefined,
    'made before the hold',
  );
  const at = Date.now();
  assert.deepEqual(await heldIn('shipment', [PALLET], { at }), [B, C]);
  assert.deepEqual(
    await heldIn('return', [ALTERNATE, OTHER_PRODUCT, SEALED], { at }),
    [ALTERNATE, SEALED],
  );
  assert.deepEqual(
    await heldIn('receipt', [item('NEW')], { at, ...ofLot('L1') }),
    [item('NEW')],
  );

  await admin.ok('DELETE', `/holds/${id}`);
  await admin.refused(409, 'DELETE', `/holds/${id}`);
  assert.deepEqual(await onPhones(), []);
  assert.deepEqual(
    await heldIn('shipment', [E], { at }),
    [E],
    'made during the hold',
  );
  assert.equal(await heldIn('return', [A], { at: Date.now() }), undefined);
  const [lifted] = await admin.ok('GET', '/holds');
  assert.equal(lifted.liftedByName, 'Administrator');
});
