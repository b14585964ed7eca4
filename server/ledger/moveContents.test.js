import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { chunksOf } from '../../core/index.js';
import { call, enrolOperator, startTestServer } from '../testing/index.js';
import { acceptEvent } from './acceptEvent.js';
import { readEvent } from './readEvent.js';
import { eventBody, item, sscc } from './testing/events.js';

const UNITS = Array.from({ length: 9000 }, (_, serial) => item(serial));
const PALLET = sscc(9);
const CASES = [1, 2, 3].map(sscc);

let server;
let factory;
let clock = Date.now() - 86400000;

const bodyOf = (op, keys, options) =>
  eventBody(factory, op, keys, { at: (clock += 3600000), ...options });
const post = body =>
  call(server, 'POST', '/events', { token: factory.accessToken, body });

before(async () => {
  server = await startTestServer();
  factory = await enrolOperator(server, 2);
  for (const [at, keys] of chunksOf(UNITS, 3000).entries()) {
    await post(bodyOf('aggregation', keys, { parent: CASES[at] }));
  }
  await post(bodyOf('aggregation', CASES, { parent: PALLET }));
});
after(() => server.close());

/** Accepts an event as a process does that dies before the contents have followed. */
function acceptAndStop(body) {
  const { device, user } = factory;
  const upload = readEvent(body, { deviceId: device.id, userId: user.id });
  return server.app.ledger.write(device.tenantId, async scope => {
    const { event } = await acceptEvent(scope, upload);
    assert.ok(scope.unfinishedMove);
    scope.unfinishedMove = undefined;
    return event;
  });
}

async function inStock() {
  const { db } = server.app;
  const rows = await db
    .selectFrom('stock')
    .select('key')
    .where('state', '=', 'inStock')
    .execute();
  const totals = await db
    .selectFrom('stockTotals')
    .select('units')
    .where('state', '=', 'inStock')
    .execute();
  assert.equal(
    totals.reduce((sum, row) => sum + row.units, 0),
    rows.length,
  );
  return rows.length;
}

test('a move that was cut short is finished before its event is acknowledged', async () => {
  const body = bodyOf('shipment', [PALLET]);
  await acceptAndStop(body);
  assert.ok((await inStock()) > 0);
  assert.equal((await post(body)).status, 200);
  assert.equal(await inStock(), 0);
});

test('a pull does not include such an event, and has its move resumed', async () => {
  const { version } = await acceptAndStop(bodyOf('return', [PALLET]));
  const pull = async () =>
    (await call(server, 'GET', '/stock', { token: factory.accessToken })).body
      .version;
  assert.equal(await pull(), version - 1);
  for (let tries = 0; (await pull()) < version; tries += 1) {
    assert.ok(tries < 100);
  }
  assert.equal(await inStock(), 9004);
});

test('events on the same goods are right in the middle of a move', async () => {
  const shipment = bodyOf('shipment', [PALLET]);
  await acceptAndStop(shipment);
  const reply = await post(bodyOf('return', [CASES[2], UNITS[0]]));
  assert.deepEqual(reply.body.flags, []);
  await post(shipment);
  assert.equal(await inStock(), 3002);
});
