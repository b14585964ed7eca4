import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../../e2e/support/eventually.js';
import { createDeployment } from '../../simulation/faults/support/deployment.js';
import { startTestServer } from '../testing/index.js';
import { PART_SIZE } from './parts.js';
import { openDock } from './testing/dock.js';
import {
  container,
  fileOf,
  packing,
  palletised,
  shipping,
  supplierGtin,
  unit,
} from './testing/files.js';

const HOUR = 3600000;
const T = Date.now() - 9 * HOUR;
const unitsOf = length => Array.from({ length }, (_, at) => unit(at));

test('a pallet that fills several events is received early, and voided, as one', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const dock = await openDock(server);
  const [big, small] = [container(1), container(2)];
  const { id } = await dock.announce([
    packing(T, big, unitsOf(PART_SIZE + 10)),
    packing(T, small, [unit('X')]),
    shipping(T, [big, small]),
  ]);
  await dock.scan('receipt', [big], { at: T - HOUR });
  const [{ announced, outstanding }] = await dock.open();
  assert.deepEqual([announced, outstanding], [PART_SIZE + 13, 2]);

  const { events } = await dock.admin.ok('GET', '/events?op=delivery');
  assert.ok(events.length > 1);
  const preview = await dock.admin.ok('GET', `/events/${events[0].id}/void`);
  assert.deepEqual([preview.codeCount, preview.contents], [PART_SIZE + 12, 0]);
  assert.ok(preview.events.every(({ op }) => op === 'receipt'));

  await dock.admin.ok('POST', `/events/${id}/void`, { reason: 'Mistake' });
  assert.deepEqual(await dock.stock(), { [big]: 'inStock' });
  assert.deepEqual(await dock.open(), []);
});

test("a lot's trace has every part of its delivery, and its write-off", async t => {
  const server = await startTestServer();
  t.after(server.close);
  const { admin, announce } = await openDock(server);
  const { events } = palletised(unitsOf(PART_SIZE), {
    time: T,
    firstContainer: 1,
    despatch: 'D1',
  });
  const path = `/deliveries/${(await announce(events)).id}/write-off`;
  const clicks = await Promise.all(
    [1, 2].map(() => admin.attempt('POST', path, { reason: 'Lost' })),
  );
  assert.deepEqual(clicks.map(({ status }) => status).sort(), [200, 409]);

  const lastLot = `gtin=${supplierGtin()}&lot=L4`;
  const { movements } = await admin.ok('GET', `/lots?${lastLot}`);
  assert.deepEqual(
    movements.map(({ op, count }) => `${op} ${count}`),
    ['delivery 1000', 'write_off 1000'],
  );
  assert.match(await admin.ok('GET', `/lots.csv?${lastLot}`), /,Written off,/);
});

test('a server that is killed during an import finishes it when it starts again', async t => {
  const deployment = await createDeployment(t);
  const first = await deployment.serve();
  const call = (server, path, options) =>
    fetch(`${server.url}/admin/api${path}`, options).then(reply =>
      reply.json(),
    );
  const { token } = await call(first, '/login', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(deployment.demo.admin),
  });
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'text/xml',
  };
  const { events, codeCount } = palletised(unitsOf(4 * PART_SIZE), {
    time: T,
    firstContainer: 1,
    despatch: 'D1',
  });
  const upload = assert.rejects(
    call(first, '/deliveries/import', {
      method: 'POST',
      headers,
      body: fileOf(events),
    }),
  );

  while ((await call(first, '/events', { headers })).events.length === 0) {
    // Until the first part is in the ledger.
  }
  await first.kill();
  await upload;
  const stored = await deployment.inspect(({ db }) =>
    db.selectFrom('deliveryCounts').select('outstanding').executeTakeFirst(),
  );
  assert.ok(stored.outstanding < codeCount);

  const second = await deployment.serve();
  const shown = await eventually(async () => {
    const { deliveries } = await call(second, '/deliveries', { headers });
    assert.equal(deliveries.length, 1);
    return deliveries[0];
  });
  assert.equal(shown.outstanding, codeCount);
});
