import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import {
  assertFitsSchema,
  eventsIn,
} from '../../core/epcis/testing/conformance.js';
import {
  readReference,
  referenceMissing,
} from '../../core/gs1/testing/reference.js';
import { glnUri, keyFromUri, sgtinKey } from '../../core/index.js';
import { COMPANY_PREFIX, LOCATIONS, PRODUCTS } from '../demo/sample.js';
import { item, sscc, uriOf } from '../ledger/testing/events.js';
import { assertRefused, call, startTestServer } from '../testing/index.js';
import {
  A,
  B,
  BOX,
  C,
  EXPIRY,
  LOT,
  minute,
  PALLET,
  shipPallet,
} from './testing/pallet.js';
import { addTrader, keysNamedIn } from './testing/trader.js';
import { assertFitsXmlSchema, textsIn } from './testing/xmlSchema.js';

const [FACTORY, WAREHOUSE] = [LOCATIONS.factory, LOCATIONS.warehouse].map(
  ({ gln }) => glnUri(gln, [COMPANY_PREFIX]),
);
const AWKWARD = `Fish & <Chips> "O'Neil" &amp; ]]> []}}`;

let root;
let seller;
let customer;
before(async () => (root = await startTestServer()));
beforeEach(async () => {
  seller = await addTrader(root);
  customer = await seller.addCustomer({ name: AWKWARD });
});
after(() => root.close());

const scan = (op, keys, at, options) =>
  seller.record(seller.warehouse, op, keys, { at: minute(at), ...options });

const ship = (keys, at, options) =>
  scan('shipment', keys, at, { to: customer.gln, ...options });

const story = file =>
  eventsIn(file).map(event => [
    event.bizStep,
    event.readPoint.id,
    ...[event.parentID ?? [], event.epcList ?? event.childEPCs]
      .flat()
      .map(keyFromUri),
  ]);

test('a file commissions what our factory made, and packs it as it left', async () => {
  const id = await shipPallet(seller, customer);
  const file = await seller.file(id);
  assert.deepEqual(story(file), [
    ['commissioning', FACTORY, A, B],
    ['commissioning', FACTORY, BOX],
    ['packing', FACTORY, BOX, A, B],
    ['packing', WAREHOUSE, PALLET, BOX, C],
    ['shipping', WAREHOUSE, PALLET],
  ]);
  assert.deepEqual(
    [file.sender, file.receiver],
    [WAREHOUSE, glnUri(customer.gln)],
  );

  const [made, , boxed, stacked, shipped] = eventsIn(file);
  assert.deepEqual(made.ilmd, {
    'cbvmda:lotNumber': LOT,
    'cbvmda:itemExpirationDate': EXPIRY,
  });
  assert.equal(boxed['sct:lots'], undefined);
  assert.deepEqual(stacked['sct:lots'], [
    { 'sct:lot': LOT, 'sct:expiry': EXPIRY, 'sct:epc': [uriOf(C)] },
  ]);
  assert.deepEqual(
    shipped.bizTransactionList.map(
      each => `${each.type} ${each.bizTransaction}`,
    ),
    [
      `desadv urn:epcglobal:cbv:bt:${LOCATIONS.warehouse.gln}:SHP%2F1`,
      `po urn:epcglobal:cbv:bt:${customer.gln}:PO-7`,
    ],
  );
  const { codeCount, uncommissioned, links } = await seller.summary(id);
  assert.deepEqual([codeCount, uncommissioned, links], [5, 1, 1]);
});

test('markup in serials, lots and names stays text', async () => {
  const { gtin } = PRODUCTS[0];
  await seller.admin('PUT', `/products/${gtin}`, {
    name: AWKWARD,
    altGtins: '',
  });
  const id = await shipPallet(seller, customer, {
    docNumber: `${AWKWARD}\u0001`,
  });
  const xml = await seller.file(id, 'xml');
  assert.deepEqual(
    ['lotNumber', 'lot', 'docNumber'].map(name => textsIn(xml, name)),
    [[LOT], [LOT], [`${AWKWARD}\ufffd`]],
  );
  assert.deepEqual(
    new Set(textsIn(xml, 'epc').map(keyFromUri)),
    new Set([A, B, C, BOX, PALLET]),
  );
  const { vocabularyList } = (await seller.file(id)).epcisHeader
    .epcisMasterData;
  const elements = vocabularyList.flatMap(each => each.vocabularyElementList);
  assert.deepEqual(
    textsIn(xml, 'attribute'),
    elements.flatMap(each => each.attributes.map(({ attribute }) => attribute)),
  );
  assert.deepEqual(
    elements
      .filter(each => each.attributes[0].attribute === AWKWARD)
      .map(each => each.id),
    ['urn:epc:idpat:sgtin:9521141.000101.*', glnUri(customer.gln)],
  );
});

test(
  "both formats pass GS1's schemas",
  { skip: referenceMissing },
  async () => {
    const id = await shipPallet(seller, customer, {
      docNumber: AWKWARD,
      orderNumber: AWKWARD,
    });
    const xml = await seller.file(id, 'xml');
    assertFitsXmlSchema(xml);
    assert.throws(() => assertFitsXmlSchema(xml.replace('OBSERVE', 'LOOK')));
    assertFitsSchema(await seller.file(id));
  },
);

test(
  "a supplier's commissioning is passed on, also when its file comes after the shipment",
  { skip: referenceMissing },
  async () => {
    const unit = keyFromUri('urn:epc:id:sgtin:030001.0012345.15');
    const label = () => ({ lot: 'A123', expiry: '2025-03-27' });
    await scan('receipt', [unit], 1, { label });
    const id = await ship([unit], 2);
    assert.deepEqual(story(await seller.file(id)), [
      ['shipping', WAREHOUSE, unit],
    ]);

    await seller.importFile(
      readReference('epcis/deliveries/gs1-us-pharma.xml'),
      {
        destGln: LOCATIONS.warehouse.gln,
      },
    );
    assert.equal((await seller.admin('GET', '/shipments/changed'))[0].id, id);
    const file = await seller.file(id);
    assert.deepEqual(story(file), [
      ['commissioning', 'urn:epc:id:sgln:030001.111111.0', unit],
      ['shipping', WAREHOUSE, unit],
    ]);
    const [{ eventTime, eventTimeZoneOffset, ilmd }] = eventsIn(file);
    assert.deepEqual(
      [eventTime, eventTimeZoneOffset, ...Object.values(ilmd)],
      ['2023-03-27T06:45:16.000Z', '-05:00', 'A123', '2025-03-27'],
    );
    assert.equal((await seller.summary(id)).uncommissioned, 0);
    assertFitsXmlSchema(await seller.file(id, 'xml'));
  },
);

for (const name of [
  'gs1-us-pharma.xml',
  'no-destination.xml',
  'three-levels.xml',
  'three-levels.jsonld',
]) {
  test(
    `the goods of ${name} go on unopened in a valid file`,
    { skip: referenceMissing },
    async () => {
      const text = readReference(`epcis/deliveries/${name}`);
      await seller.importFile(name.endsWith('xml') ? text : JSON.parse(text), {
        destGln: LOCATIONS.warehouse.gln,
      });
      const announced = await seller.query();
      const outermost = announced.at(-1).epcList.map(keyFromUri);
      await scan('receipt', outermost, 1);
      const id = await ship(outermost, 2);
      assert.deepEqual(
        keysNamedIn(await seller.file(id)),
        keysNamedIn(announced),
      );
      assert.equal((await seller.summary(id)).uncommissioned, 0);
      assertFitsSchema(await seller.file(id));
      assertFitsXmlSchema(await seller.file(id, 'xml'));
    },
  );
}

test('what happens to the goods afterwards changes no file', async () => {
  const id = await shipPallet(seller, customer);
  const events = eventsIn(await seller.file(id));
  await scan('return', [PALLET], 20, { to: customer.gln });
  await scan('disaggregation', [A], 21, { parent: BOX });
  await scan('aggregation', [item('NEW')], 22, { parent: BOX });
  assert.deepEqual(await seller.admin('GET', '/shipments/changed'), []);
  assert.deepEqual(eventsIn(await seller.file(id)), events);
});

test('a tote that came back empty names nothing of its first trip', async () => {
  await scan('aggregation', [A, B], 1, { parent: BOX });
  await scan('shipment', [BOX], 2);
  await scan('aggregation', [C], 3, { parent: BOX, keepContents: false });
  const file = await seller.file(await ship([BOX], 4));
  assert.deepEqual(keysNamedIn(file), new Set([BOX, C]));
});

test('goods that had arrived before Confirm are described as they were scanned', async () => {
  await seller.record(seller.factory, 'aggregation', [A, B], {
    at: minute(1),
    parent: BOX,
  });
  await scan('receipt', [BOX, C], 3, { to: LOCATIONS.factory.gln });
  await scan('disaggregation', [A], 4, { parent: BOX });
  const id = await seller.record(seller.factory, 'shipment', [BOX, C], {
    at: minute(5),
    to: LOCATIONS.warehouse.gln,
    label: () => ({ scannedAt: new Date(minute(2)).toISOString() }),
  });
  const file = await seller.file(id);
  assert.deepEqual(keysNamedIn(file), new Set([BOX, A, B, C]));
  assert.equal(Date.parse(eventsIn(file).at(-1).eventTime), minute(2));
});

test('such goods include what a colleague packed after their scan', async () => {
  const pack = (keys, at) =>
    seller.record(seller.factory, 'aggregation', keys, {
      at: minute(at),
      parent: BOX,
    });
  await pack([A], 1);
  await pack([B], 3);
  await scan('receipt', [BOX], 4, { to: LOCATIONS.factory.gln });
  const id = await seller.record(seller.factory, 'shipment', [BOX], {
    at: minute(5),
    to: LOCATIONS.warehouse.gln,
    label: () => ({ scannedAt: new Date(minute(2)).toISOString() }),
  });
  assert.deepEqual(keysNamedIn(await seller.file(id)), new Set([BOX, A, B]));
  assert.equal((await seller.admin('GET', `/deliveries/${id}`)).announced, 3);
});

test('steps at the very time of a shipment count in the order of their events', async () => {
  const at = digit => ({
    id: `${digit.repeat(8)}-0000-4000-8000-000000000000`,
    label: () => ({ scannedAt: new Date(minute(2)).toISOString() }),
  });
  await scan('aggregation', [A, B], 1, { parent: BOX });
  await scan('disaggregation', [A], 2, { parent: BOX, ...at('1') });
  await scan('disaggregation', [B], 2, { parent: BOX, ...at('9') });
  await scan('aggregation', [C], 2, { parent: BOX, ...at('f') });
  const file = await seller.file(await ship([BOX], 2, at('5')));
  assert.deepEqual(keysNamedIn(file), new Set([BOX, B]));
});

test('a shipment that takes many turns to read is whole', async () => {
  const units = Array.from({ length: 1300 }, (_, serial) => item(serial));
  await seller.record(seller.factory, 'aggregation', units, {
    at: minute(30),
    parent: BOX,
  });
  const id = await seller.record(seller.factory, 'shipment', [BOX], {
    to: customer.gln,
  });
  assert.equal(textsIn(await seller.file(id, 'xml'), 'epc').length, 2 * 1301);
  assert.deepEqual(
    keysNamedIn(await customer.query()),
    new Set([BOX, ...units]),
  );
});

test('the console is told of a change to a fetched file, until it is fetched or dismissed', async () => {
  const id = await shipPallet(seller, customer);
  const told = async () => [
    (await seller.summary(id)).changed,
    (await seller.admin('GET', '/shipments/changed')).length,
  ];
  await scan('disaggregation', [A], 7, { parent: BOX });
  assert.deepEqual(await told(), [false, 0]);
  await seller.file(id);
  const late = await scan('disaggregation', [C], 8, { parent: PALLET });
  assert.deepEqual(await told(), [true, 1]);
  await seller.file(id, 'xml');
  assert.deepEqual(await told(), [false, 0]);
  await seller.void(late);
  assert.deepEqual(await told(), [true, 1]);
  await seller.admin('DELETE', `/shipments/changed/${id}`);
  assert.deepEqual(await told(), [true, 0]);
  await seller.void(id);
  assert.deepEqual(await told(), [true, 1]);
});

test('only an own shipment that took goods has a file', async () => {
  const fetchFile = (id, { token } = seller) =>
    call(root, 'GET', `/admin/api/events/${id}/epcis`, { token });
  assertRefused(
    await fetchFile(await scan('receipt', [A], 1)),
    404,
    'not_found',
  );
  const id = await ship([A], 2);
  assertRefused(await fetchFile(id, await addTrader(root)), 404, 'not_found');
  await seller.void(id);
  assertRefused(await fetchFile(id), 409, 'nothing_shipped');
});

test('the packing list counts by pallet, product, lot and expiry', async () => {
  const [saline, gloves] = PRODUCTS.map(product => product.gtin);
  const [alternate] = PRODUCTS[0].altGtins;
  const [labelled, sealed] = [sscc(3), sscc(4)];
  const id = await shipPallet(seller, customer, {
    also: [sgtinKey(alternate, '1'), labelled, sealed],
    label: key =>
      key === labelled && {
        contentGtin: saline,
        contentCount: 48,
        lot: LOT,
        expiry: EXPIRY,
      },
  });
  const { groups, totals, products } = await seller.summary(id);
  const line = (gtin, quantity) => ({
    gtin,
    quantity,
    lot: LOT,
    expiry: EXPIRY,
  });
  const loose = { gtin: alternate, quantity: 1 };
  assert.deepEqual(groups, [
    {
      key: PALLET,
      cases: 1,
      unknown: 0,
      lines: [line(saline, 2), line(gloves, 1)],
    },
    { key: labelled, cases: 0, unknown: 0, lines: [line(saline, 48)] },
    { key: sealed, cases: 0, unknown: 1, lines: [] },
    { cases: 0, unknown: 0, lines: [loose] },
  ]);
  assert.deepEqual(totals, [line(saline, 50), line(gloves, 1), loose]);
  assert.deepEqual(products.at(-1), {
    gtin: alternate,
    name: PRODUCTS[0].name,
  });
});
