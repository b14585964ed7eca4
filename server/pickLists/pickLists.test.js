import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sgtinKey } from '../../core/index.js';
import { asAdmin } from '../admin/testing/console.js';
import { fileOf, packing, shipping } from '../deliveries/testing/files.js';
import { LOCATIONS, PRODUCTS } from '../demo/sample.js';
import {
  eventBody,
  item,
  PARTNER_GLN,
  sscc,
} from '../ledger/testing/events.js';
import {
  call,
  enrolOperator,
  postEvent,
  startTestServer,
  succeeded,
} from '../testing/index.js';

const MINUTE_MS = 60000;
const START = Date.now() - 600 * MINUTE_MS;

let server;
let admin;
let phone;
let colleague;
let factory;
before(async () => {
  server = await startTestServer();
  admin = await asAdmin(server);
  [phone, colleague, factory] = await Promise.all(
    [0, 1, 2].map(index => enrolOperator(server, index)),
  );
});
after(() => server.close());

let last = 0;
const units = (count, product) =>
  Array.from({ length: count }, () => item(++last, product));
const container = () => sscc(++last);

async function send(session, op, keys, { minute = 10, ...options } = {}) {
  const at = START + minute * MINUTE_MS;
  const body = eventBody(session, op, keys, { at, ...options });
  return succeeded(postEvent(server, session, body));
}

const pack = (parent, keys, minute) =>
  send(phone, 'aggregation', keys, { parent, minute });
const voidEvent = ({ id }) =>
  admin.ok('POST', `/events/${id}/void`, { reason: 'Mistake' });

async function listFlagsOf({ id }) {
  const { flags } = await admin.ok('GET', `/events/${id}`);
  return flags
    .map(({ flag }) => flag)
    .filter(flag =>
      ['over_pick', 'list_closed', 'other_counterpart'].includes(flag),
    );
}

/** A list at the warehouse, with a quantity for each of the first products. */
async function issue(quantities, heading) {
  const name = `List ${++last}`;
  const bodyOf = numbers => ({
    name,
    op: 'shipment',
    location: LOCATIONS.warehouse.gln,
    lines: numbers.map((quantity, at) => ({
      gtin: PRODUCTS[at].gtin,
      quantity: String(quantity),
    })),
    ...heading,
  });
  const body = bodyOf(quantities);
  const { id } = await admin.ok('POST', '/picklists', body);
  const path = `/picklists/${id}`;
  const offered = async () =>
    (
      await call(server, 'GET', '/picklists', { token: phone.accessToken })
    ).body.find(list => list.id === id);
  return {
    id,
    path,
    body,
    offered,
    left: async () => (await offered())?.lines.map(line => line.expectedQty),
    read: () => admin.ok('GET', path),
    change: numbers => admin.ok('PUT', path, bodyOf(numbers)),
    pick: (keys, options, session = phone) =>
      send(session, body.op, keys, { pickListId: id, ...options }),
  };
}

test('a list is offered until nothing is left, and links to its events', async () => {
  const list = await issue([40, 1], { orderNumber: 'PO-7' });
  const first = await list.pick([...units(1), ...units(1, 1)]);
  const { lines, orderNumber, eventIds } = await list.offered();
  assert.deepEqual(lines, [{ gtin: PRODUCTS[0].gtin, expectedQty: 39 }]);
  assert.deepEqual([orderNumber, eventIds], ['PO-7', [first.id]]);

  const second = await list.pick(units(39), { minute: 20 });
  const { status, events, ...ended } = await list.read();
  assert.equal(await list.left(), undefined);
  assert.equal(status, 'picked');
  assert.deepEqual(
    ended.lines.map(line => line.scannedQty),
    [40, 1],
  );
  assert.deepEqual(
    events.map(({ id }) => id),
    [first.id, second.id],
  );
  assert.deepEqual(await admin.ok('GET', `/events/${second.id}/picklines`), {
    list: { id: list.id, name: list.body.name },
    lines: [{ gtin: PRODUCTS[0].gtin, expectedQty: 39, scannedQty: 39 }],
  });
  assert.deepEqual(await listFlagsOf(second), []);
});

test('units count once through containers, by alternate GTINs and by a label', async () => {
  const product = PRODUCTS.findIndex(({ altGtins }) => altGtins.length > 0);
  const { gtin, altGtins } = PRODUCTS[product];
  const list = await issue([], { lines: [{ gtin, quantity: '100' }] });
  const [box, pallet, labelled] = [container(), container(), container()];
  const inside = [...units(2, product), sgtinKey(altGtins[0], 'ALT')];
  await pack(box, inside, 1);
  await pack(pallet, [box], 2);
  await list.pick([inside[0], pallet, labelled], {
    label: key => key === labelled && { contentGtin: gtin, contentCount: 48 },
  });
  assert.deepEqual(await list.left(), [100 - 3 - 48]);
});

test('of two events for one unit the later is flagged, whichever arrives first', async () => {
  const list = await issue([1]);
  const later = await list.pick(units(1), { minute: 20 }, colleague);
  const earlier = await list.pick(units(1));
  assert.deepEqual(await listFlagsOf(earlier), []);
  assert.deepEqual(await listFlagsOf(later), ['over_pick']);
  assert.equal((await list.read()).lines[0].scannedQty, 2);

  await voidEvent(earlier);
  assert.deepEqual(await listFlagsOf(later), []);
  await voidEvent(later);
  assert.deepEqual(await list.left(), [1]);
});

test('a late packing deep inside a shipped pallet, and its void, change the remainder', async () => {
  const list = await issue([3]);
  const [box, pallet] = [container(), container()];
  await pack(box, units(1), 1);
  await pack(pallet, [box], 2);
  await list.pick([pallet]);
  assert.deepEqual(await list.left(), [2]);
  const late = await pack(box, units(2), 3);
  assert.equal(await list.left(), undefined);
  await voidEvent(late);
  assert.deepEqual(await list.left(), [2]);
});

test('a receipt counts a pallet as it was scanned, though it is unpacked before Confirm', async () => {
  const list = await issue([5], { op: 'receipt' });
  const pallet = container();
  await send(factory, 'aggregation', units(3), { parent: pallet, minute: 1 });
  await send(colleague, 'disaggregation', [], {
    parent: pallet,
    allChildren: true,
    minute: 8,
  });
  const scannedAt = new Date(START + 5 * MINUTE_MS).toISOString();
  await list.pick([pallet], { label: () => ({ scannedAt }) });
  assert.deepEqual(await list.left(), [2]);
});

test('a supplier’s file that comes after the receipt gives the pallet its count', async () => {
  const list = await issue([5], { op: 'receipt' });
  const pallet = container();
  await list.pick([pallet]);
  assert.deepEqual(await list.left(), [5]);
  const events = [
    packing(START, pallet, units(3)),
    shipping(START + 1, [pallet]),
  ];
  await admin.ok(
    'POST',
    '/deliveries/import',
    JSON.parse(fileOf(events, { format: 'json' })),
  );
  assert.deepEqual(await list.left(), [2]);
});

test('an aggregation counts what it adds, and not what its parent held', async () => {
  const list = await issue([5], { op: 'aggregation' });
  const parent = container();
  await pack(parent, units(2), 1);
  await list.pick(units(1), { parent });
  assert.deepEqual(await list.left(), [4]);
});

test('an operator closes a list short, and a void opens it again', async () => {
  const list = await issue([5]);
  const closing = await list.pick(units(1), { closesList: true });
  const next = await list.pick(units(1), { minute: 20 }, colleague);
  assert.equal((await list.read()).status, 'closed');
  assert.deepEqual(await listFlagsOf(next), ['list_closed']);
  await voidEvent(closing);
  assert.deepEqual([await list.left(), await listFlagsOf(next)], [[4], []]);
});

test('a list that the administrator closes stays closed, and flags what arrives later', async () => {
  const list = await issue([5]);
  const first = await list.pick(units(1));
  await admin.ok('POST', `${list.path}/close`);
  const offline = await list.pick(units(1), { minute: 5 }, colleague);
  assert.deepEqual(await listFlagsOf(first), []);
  assert.deepEqual(await listFlagsOf(offline), ['list_closed']);
  await voidEvent(first);
  assert.equal(await list.left(), undefined);
});

test('another counterpart and unlisted goods are flagged; another site or operation takes nothing', async () => {
  const list = await issue([5], { counterpart: PARTNER_GLN });
  const named = { pickListId: list.id, closesList: true };
  await send(factory, 'shipment', units(1), named);
  await send(phone, 'receipt', units(1), named);
  await send(phone, 'shipment', units(1), { pickListId: 'deleted' });
  assert.deepEqual(await list.left(), [5]);
  const event = await list.pick([...units(1), ...units(1, 1)], {
    to: LOCATIONS.factory.gln,
  });
  assert.deepEqual(await listFlagsOf(event), [
    'over_pick',
    'other_counterpart',
  ]);
  assert.deepEqual(await list.left(), [4]);
});

test('an edited list is counted again, and one with events keeps its site and operation', async () => {
  const list = await issue([2]);
  const event = await list.pick([...units(1), ...units(1, 1)]);
  await list.change([2, 3]);
  assert.deepEqual([await list.left(), await listFlagsOf(event)], [[1, 2], []]);
  await admin.refused(422, 'PUT', list.path, { ...list.body, op: 'receipt' });
  await list.change([1, 1]);
  assert.deepEqual(
    [await list.left(), (await list.read()).status],
    [undefined, 'picked'],
  );
});
