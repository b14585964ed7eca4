import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PARTNERS } from '../demo/sample.js';
import { assertRefused, startTestServer } from '../testing/index.js';
import { openDock } from './testing/dock.js';
import {
  container,
  fileOf,
  packing,
  shipping,
  SUPPLIER_GLN,
  unit,
  voidShipping,
} from './testing/files.js';

const T = Date.now() - 3600000;
const [A, B, C] = ['A', 'B', 'C'].map(serial => unit(serial));
const CASE = container(1);
const PACKED = packing(T - 1, CASE, [A]);
const SHIPPED = shipping(T, [CASE, B]);
const DECLARED = { ...SHIPPED, keys: [B, CASE], inError: true };

const server = await startTestServer();
after(() => server.close());

async function announced(events = [PACKED, SHIPPED]) {
  const dock = await openDock(server);
  const { id } = await dock.announce(events);
  return { dock, id, event: () => dock.admin.ok('GET', `/events/${id}`) };
}

test('a later file that declares the shipping in error voids the delivery', async () => {
  const { dock, id, event } = await announced();
  for (const format of ['json', 'xml-1.2']) {
    const { body } = await dock.upload(fileOf([DECLARED], { format }));
    assert.deepEqual(body.inError, [{ id, docNumber: 'D1', isVoided: true }]);
  }
  assert.deepEqual([await dock.open(), await dock.stock()], [[], {}]);
  assert.equal((await event()).voided.by, 'The supplier');
});

test('its correction replaces the delivery, however often it is captured', async () => {
  const { dock } = await announced();
  const token = await dock.tokenOf(SUPPLIER_GLN);
  const correction = [
    DECLARED,
    packing(T - 1, CASE, [C]),
    { ...SHIPPED, id: 'urn:example:2' },
  ];
  await dock.capture(token, correction);
  const open = await dock.open();
  await dock.capture(token, correction);
  await dock.capture(token, [DECLARED]);
  assert.deepEqual([open.length, await dock.open()], [1, open]);
  assert.deepEqual(await dock.stock(), {
    [CASE]: 'inbound',
    [B]: 'inbound',
    [C]: `inbound ${CASE}`,
  });
});

test('a delivery that has begun to arrive is flagged, and stock keeps its contents', async () => {
  const { dock, id, event } = await announced();
  await dock.scan('receipt', [CASE]);
  const { body } = await dock.upload([DECLARED]);
  assert.deepEqual(body.inError, [{ id, docNumber: 'D1', isVoided: false }]);
  assert.equal((await dock.stock())[A], `inStock ${CASE}`);
  assert.equal((await event()).flags[0].flag, 'declared_in_error');
});

test('so is one with other shipping events that stand', async () => {
  const { dock, event } = await announced([PACKED, SHIPPED, shipping(T, [C])]);
  await dock.upload([DECLARED]);
  assert.equal((await dock.stock())[C], 'inbound');
  assert.equal((await event()).flags[0].flag, 'declared_in_error');
});

test("a partner cannot take back another's delivery", async () => {
  const { dock, event } = await announced();
  const token = await dock.tokenOf(PARTNERS.customer.gln);
  assertRefused(await dock.capture(token, [DECLARED]), 400, 'nothing_shipped');
  const own = shipping(T, [C], { from: PARTNERS.customer.gln });
  assert.equal((await dock.capture(token, [DECLARED, own])).status, 202);
  const { voided, flags } = await event();
  assert.deepEqual([voided, flags], [null, []]);
});

test("a file that cancels an earlier file's shipping says what to do", async () => {
  const { dock } = await announced();
  const { body } = await dock.upload([voidShipping(T + 1, [B])]);
  assert.match(body.error, /must void that delivery, or write off its rest/);
});
