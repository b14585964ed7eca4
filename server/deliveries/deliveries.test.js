import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { LOCATIONS, PARTNERS } from '../demo/sample.js';
import { sampleSupplierFile, SUPPLIER_GOODS } from '../demo/supplierFile.js';
import { sscc } from '../ledger/testing/events.js';
import { call, enrolOperator, startTestServer } from '../testing/index.js';
import { commissioningOf } from './commissioning.js';
import { findDelivery } from './queries.js';
import { countAnnounced } from './tally.js';
import { openDock } from './testing/dock.js';
import {
  commissioning,
  container,
  fileOf,
  packing,
  shipping,
  SUPPLIER_GLN,
  supplierGtin,
  unit,
} from './testing/files.js';

const HOUR = 3600000;
const T = Date.now() - 100 * HOUR;
const [A, B, C] = ['A', 'B', 'C'].map(serial => unit(serial));
const [CASE1, CASE2, PALLET] = [1, 2, 3].map(container);
const LABEL = 'L1 2039-06-30';
const CUSTOMER = PARTNERS.customer.gln;

const PACKED = [
  commissioning(T - 3, [A, B, C], { lot: 'L1', expiry: '2039-06-30' }),
  packing(T - 2, CASE1, [A, B]),
  packing(T - 2, CASE2, [C]),
  packing(T - 1, PALLET, [CASE1, CASE2]),
];
const shipped = (time = T, more) => [
  ...PACKED,
  shipping(time, [PALLET], { order: 'PO1', ...more }),
];

const pallet = state => ({
  [PALLET]: state,
  [CASE1]: `${state} ${PALLET}`,
  [CASE2]: `${state} ${PALLET}`,
  [A]: `${state} ${CASE1} ${LABEL}`,
  [B]: `${state} ${CASE1} ${LABEL}`,
  [C]: `${state} ${CASE2} ${LABEL}`,
});

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const countsOf = async (dock, session) =>
  (await dock.open(session)).map(({ outstanding, announced }) => [
    outstanding,
    announced,
  ]);

const flagsOf = async (dock, { id }) =>
  (await dock.admin.ok('GET', `/events/${id}`)).flags.map(({ flag }) => flag);

const voidEvent = (dock, { id }) =>
  dock.admin.ok('POST', `/events/${id}/void`, { reason: 'Mistake' });

test('an announced pallet is received by its label, with all that is on it', async () => {
  const dock = await openDock(server);
  const { id, codeCount, pallets, cases, items, lots } =
    await dock.announce(shipped());
  assert.deepEqual([codeCount, pallets, cases, items], [6, 1, 2, 3]);
  assert.deepEqual(lots, [
    { gtin: supplierGtin(), lot: 'L1', expiry: '2039-06-30', count: 3 },
  ]);
  assert.deepEqual(await dock.open(), [
    {
      id,
      docNumber: 'D1',
      orderNumber: 'PO1',
      sourceGln: SUPPLIER_GLN,
      shippedAt: new Date(T).toISOString(),
      announced: 6,
      outstanding: 6,
    },
  ]);
  assert.deepEqual(await dock.stock(), pallet('inbound'));
  assert.deepEqual(await dock.open(await enrolOperator(dock.server, 2)), []);

  const { flags } = await dock.scan('receipt', [PALLET]);
  assert.deepEqual(flags, []);
  assert.deepEqual(await dock.stock(), pallet('inStock'));
  assert.deepEqual(await dock.open(), []);
});

const ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];
for (const [when, time] of Object.entries({
  'before the receipt': T,
  'after the goods went on': T + 9 * HOUR,
  'next week': T + 300 * HOUR,
})) {
  test(`stock is the same in any order of arrival, with shipping dated ${when}`, async () => {
    for (const order of ORDERS) {
      const dock = await openDock(server);
      const steps = [
        () => dock.announce(shipped(time)),
        () => dock.scan('receipt', [PALLET], { at: T + HOUR }),
        () => dock.scan('shipment', [A], { at: T + 2 * HOUR, to: CUSTOMER }),
      ];
      const events = [];
      for (const step of order) {
        events.push(await steps[step]());
      }
      assert.deepEqual(
        await dock.stock(),
        { ...pallet('inStock'), [A]: `shipped ${LABEL}` },
        `${order}`,
      );
      assert.deepEqual(await dock.open(), []);
      for (const event of events) {
        assert.deepEqual(await flagsOf(dock, event), [], `${order}`);
      }
    }
  });
}

test('the rest of a delivery stays open, until it is written off', async () => {
  const dock = await openDock(server);
  const path = `/deliveries/${(await dock.announce(shipped())).id}`;
  const lines = async () =>
    (await dock.admin.ok('GET', path)).lines.map(line => [
      line.lot,
      line.announced,
      line.received,
      line.outstanding,
      line.writtenOff,
    ]);
  await dock.scan('receipt', [CASE1], { at: T + HOUR });
  assert.deepEqual(await countsOf(dock), [[3, 6]]);
  assert.deepEqual(await lines(), [
    [null, 3, 1, 2, 0],
    ['L1', 3, 2, 1, 0],
  ]);
  const { codes } = await dock.admin.ok('GET', `${path}/outstanding`);
  assert.deepEqual(
    codes.map(code => code.key),
    [PALLET, CASE2, C],
  );

  await dock.admin.refused(422, 'POST', `${path}/write-off`, { reason: ' ' });
  await dock.admin.ok('POST', `${path}/write-off`, { reason: 'Lost' });
  await dock.admin.refused(409, 'POST', `${path}/write-off`, {
    reason: 'Lost',
  });
  assert.deepEqual(await dock.open(), []);
  assert.deepEqual(await lines(), [
    [null, 3, 1, 0, 2],
    ['L1', 3, 2, 0, 1],
  ]);
  assert.equal((await dock.stock())[C], `shipped ${CASE2} ${LABEL}`);

  await dock.scan('receipt', [CASE2], { at: Date.now() + 9000 });
  assert.equal((await dock.stock())[C], `inStock ${CASE2} ${LABEL}`);
  const { events } = await dock.admin.ok('GET', '/events');
  await voidEvent(
    dock,
    events.find(({ op }) => op === 'write_off'),
  );
  assert.deepEqual(await countsOf(dock), [[1, 6]]);
});

test('a shipment between two sites is a delivery too, and follows late packing', async () => {
  const dock = await openDock(server);
  const by = await enrolOperator(dock.server, 2);
  await dock.scan('aggregation', [A], { by, at: T, parent: CASE1 });
  const shipment = await dock.scan('shipment', [CASE1], {
    by,
    at: T + 2 * HOUR,
    to: LOCATIONS.warehouse.gln,
  });
  await dock.scan('shipment', [C], { by, to: CUSTOMER });
  const [{ id, sourceGln }] = await dock.open();
  assert.deepEqual([id, sourceGln], [shipment.id, LOCATIONS.factory.gln]);
  assert.deepEqual(await countsOf(dock), [[2, 2]]);
  await dock.scan('aggregation', [B], { by, at: T + HOUR, parent: CASE1 });
  await dock.scan('receipt', [A], { to: sourceGln });
  assert.deepEqual(await countsOf(dock), [[2, 3]]);
  await voidEvent(dock, shipment);
  assert.deepEqual(await dock.open(), []);
  const { deliveries } = await dock.admin.ok(
    'GET',
    '/deliveries?closedToo=true',
  );
  assert.deepEqual(
    deliveries.map(each => [each.id, each.isVoided]),
    [[id, true]],
  );
});

test('the same delivery is one, in any format and sent at once, until it is voided', async () => {
  const dock = await openDock(server);
  const replies = await Promise.all([
    dock.announce(shipped()),
    dock.announce(
      fileOf(shipped().reverse(), { format: 'json', prefixes: [] }),
    ),
    dock.announce(shipped(T + HOUR)),
  ]);
  assert.equal(new Set(replies.map(each => each.id)).size, 1);
  assert.equal(replies.filter(each => each.repeated).length, 2);
  await dock.scan('receipt', [PALLET]);
  await voidEvent(dock, replies[0]);
  assert.deepEqual(await dock.stock(), { [PALLET]: 'inStock' });
  const again = await dock.announce(shipped());
  assert.deepEqual([again.repeated, again.alreadyReceived.count], [false, 6]);
  assert.deepEqual(await dock.stock(), pallet('inStock'));
});

test("a supplier's corrected file takes over the goods that it names", async () => {
  const dock = await openDock(server);
  const first = await dock.announce(shipped());
  await dock.announce([
    commissioning(T - 3, [A], { lot: 'L2' }),
    packing(T - 1, PALLET, [CASE1]),
    packing(T - 1, CASE1, [A]),
    shipping(T, [PALLET]),
  ]);
  await dock.scan('receipt', [PALLET]);
  assert.deepEqual(await dock.stock(), {
    [PALLET]: 'inStock',
    [CASE1]: `inStock ${PALLET}`,
    [A]: `inStock ${CASE1} L2 2039-06-30`,
    [B]: `inbound ${LABEL}`,
    [CASE2]: 'inbound',
    [C]: `inbound ${CASE2} ${LABEL}`,
  });
  assert.deepEqual(
    (await dock.open()).map(each => [each.id, each.outstanding]),
    [[first.id, 3]],
  );
});

test('a file takes nothing out of our stock or our containers, and names what it skips', async () => {
  const dock = await openDock(server);
  const by = await enrolOperator(dock.server, 2);
  const at = T - 9 * HOUR;
  await dock.scan('receipt', [A], {
    at,
    to: CUSTOMER,
    label: () => ({ lot: 'OURS' }),
  });
  await dock.scan('aggregation', [B], { by, at, parent: sscc(1) });
  await dock.scan('shipment', [sscc(1)], { by, at: at + HOUR, to: CUSTOMER });
  await dock.scan('shipment', [CASE2], {
    by,
    at,
    to: LOCATIONS.distribution.gln,
  });

  const { skipped } = await dock.announce(shipped());
  assert.deepEqual(skipped, { count: 3, keys: [A, B, CASE2] });
  assert.deepEqual(await countsOf(dock), [[3, 3]]);
  await dock.scan('receipt', [PALLET]);
  assert.deepEqual(await dock.stock(), {
    [PALLET]: 'inStock',
    [CASE1]: `inStock ${PALLET}`,
    [A]: 'inStock OURS',
    [C]: `inbound ${LABEL}`,
  });
  assert.equal((await dock.stock(by))[B], `shipped ${sscc(1)}`);
});

test("one supplier's file takes nothing from another's delivery", async () => {
  const dock = await openDock(server);
  await dock.announce(shipped());
  const { skipped } = await dock.announce([
    shipping(T + HOUR, [CASE1], { from: CUSTOMER }),
  ]);
  assert.deepEqual(skipped.keys, [CASE1]);
  assert.deepEqual(await dock.stock(), pallet('inbound'));
});

test('a crate that comes again is not taken as received already', async () => {
  for (const wasShippedBack of [true, false]) {
    const dock = await openDock(server);
    await dock.announce([packing(T, CASE1, [A]), shipping(T, [CASE1])]);
    await dock.scan('receipt', [CASE1], { at: T + HOUR });
    await dock.scan('disaggregation', [A], { at: T + 2 * HOUR, parent: CASE1 });
    if (wasShippedBack) {
      await dock.scan('shipment', [CASE1], { at: T + 3 * HOUR });
    }
    const later = T + 9 * HOUR;
    await dock.announce([
      packing(later, CASE1, [B]),
      shipping(later, [CASE1], { despatch: 'D2' }),
    ]);
    assert.equal(
      (await dock.stock())[B],
      wasShippedBack ? `inbound ${CASE1}` : 'inbound',
    );
  }
});

test("a delivery's packing and shipping are among the company's EPCIS records", async () => {
  const dock = await openDock(server);
  const records = async () =>
    (
      await call(server, 'GET', '/epcis/events', {
        token: dock.server.demo.epcisToken,
      })
    ).body.epcisBody.queryResults.resultsBody.eventList;
  const delivery = await dock.announce(shipped());
  assert.deepEqual(
    (await records()).map(each => [
      each.bizStep,
      (each.childEPCs ?? each.epcList).length,
    ]),
    [
      ['packing', 2],
      ['packing', 2],
      ['packing', 1],
      ['shipping', 1],
    ],
  );
  await voidEvent(dock, delivery);
  assert.equal(
    (await records()).filter(each => each.errorDeclaration).length,
    4,
  );
});

test("the supplier's commissioning is kept for each unit, until a void", async () => {
  const dock = await openDock(server);
  const kept = () =>
    server.app.ledger.read(dock.server.demo.tenantId, scope =>
      commissioningOf(scope, [A, C, PALLET]),
    );
  const delivery = await dock.announce(shipped());
  assert.deepEqual(await kept(), [
    {
      eventTime: T - 3,
      tzOffset: '+01:00',
      readPoint: 'urn:epc:id:sgln:9525550.00001.0',
      bizLocation: null,
      lot: 'L1',
      expiry: '2039-06-30',
      keys: [A, C],
    },
  ]);
  await voidEvent(dock, delivery);
  assert.deepEqual(await kept(), []);
});

test('the demo starts with nothing on its way, and its sample file announces the sample pallet', async () => {
  const dock = await openDock(server);
  assert.deepEqual([await dock.open(), await dock.stock()], [[], {}]);
  await dock.announce(JSON.stringify(sampleSupplierFile(Date.now())));
  assert.deepEqual(await countsOf(dock), [[16, 16]]);
  await dock.scan('receipt', [SUPPLIER_GOODS.pallet]);
  assert.deepEqual(await dock.open(), []);
  const products = await dock.admin.ok('GET', '/products');
  assert.ok(products.some(({ name }) => name === SUPPLIER_GOODS.product.name));
});

test('a count of a delivery that changes meanwhile is not kept', async () => {
  const dock = await openDock(server);
  const { tenantId } = dock.server.demo;
  const by = await enrolOperator(dock.server, 2);
  const { id } = await dock.scan('shipment', [CASE1], {
    by,
    at: T + HOUR,
    to: LOCATIONS.warehouse.gln,
  });
  const earlier = await findDelivery(server.app, tenantId, id);
  await dock.scan('aggregation', [A], { by, at: T, parent: CASE1 });
  await countAnnounced(server.app, tenantId, earlier);
  assert.equal((await findDelivery(server.app, tenantId, id)).announced, null);
  assert.deepEqual(await countsOf(dock), [[2, 2]]);
  assert.equal((await findDelivery(server.app, tenantId, id)).announced, 2);
});

test('a waiting file that two administrators import at once keeps the first result', async () => {
  const { admin, capture, tokenOf } = await openDock(server);
  await capture(await tokenOf(SUPPLIER_GLN), shipped(T, { to: undefined }));
  const { files } = await admin.ok('GET', '/delivery-files');
  const path = `/delivery-files/${files[0].id}`;
  const replies = await Promise.all(
    [LOCATIONS.warehouse, LOCATIONS.factory].map(({ gln }) =>
      admin.attempt('POST', `${path}/import`, { destGln: gln }),
    ),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
  assert.equal((await admin.ok('GET', path)).deliveries[0].repeated, false);
});

test('goods that turn up at another place first are not counted as received', async () => {
  const dock = await openDock(server);
  const by = await enrolOperator(dock.server, 2);
  const { factory, warehouse } = LOCATIONS;
  await dock.scan('aggregation', [A, B, C], { by, at: T, parent: CASE1 });
  const { id } = await dock.scan('shipment', [CASE1], {
    by,
    at: T + HOUR,
    to: warehouse.gln,
  });
  await dock.scan('shipment', [A], { by, at: T + 2 * HOUR, to: CUSTOMER });
  await dock.scan('shipment', [B], { by, at: T + 2 * HOUR, to: warehouse.gln });
  await dock.scan('receipt', [CASE1], { at: T + 3 * HOUR, to: factory.gln });
  await dock.scan('shipment', [CASE1], { at: T + 4 * HOUR, to: CUSTOMER });
  const { lines } = await dock.admin.ok('GET', `/deliveries/${id}`);
  assert.deepEqual(
    lines.map(line => [line.received, line.replaced, line.elsewhere]),
    [
      [1, 0, 0],
      [1, 1, 1],
    ],
  );
});
