import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, SHIPPED_RETENTION_MS } from '../../core/index.js';
import { call, enrolOperator, startTestServer } from '../testing/index.js';
import { eventBody, item, uriOf } from './testing/events.js';

const [WAREHOUSE, DISTRIBUTION] = [0, 3];

test('a first pull passes over goods that left long ago, and misses none that lasts', async t => {
  let now = Date.now() - SHIPPED_RETENTION_MS - 10 * DAY_MS;
  const server = await startTestServer({ now: () => now });
  t.after(server.close);
  async function record(operator, op, keys) {
    const session = await enrolOperator(server, operator);
    const label = () => ({ scannedAt: new Date(now).toISOString() });
    const { status } = await call(server, 'POST', '/events', {
      token: session.accessToken,
      body: eventBody(session, op, keys, { at: (now += 1000), label }),
    });
    assert.equal(status, 200);
    return session;
  }
  const gone = Array.from({ length: 6000 }, (_, at) => item(at));
  const [kept, burnt, burntElsewhere, justSold] = [...'ABCD'].map(name =>
    item(name),
  );
  await record(WAREHOUSE, 'receipt', gone);
  await record(WAREHOUSE, 'shipment', gone);
  await record(WAREHOUSE, 'receipt', [kept, burnt, burntElsewhere, justSold]);
  await record(WAREHOUSE, 'destruction', [burnt]);
  await record(DISTRIBUTION, 'receipt', [burntElsewhere]);
  await record(DISTRIBUTION, 'destruction', [burntElsewhere]);
  now = Date.now();
  const { accessToken: token } = await record(WAREHOUSE, 'shipment', [
    justSold,
  ]);

  const { body } = await call(server, 'GET', '/stock', { token });
  assert.equal(body.more, false);
  assert.deepEqual(
    body.entries.map(({ code, state }) => [code, state]),
    [
      [uriOf(kept), 'inStock'],
      [uriOf(burnt), 'destroyed'],
      [uriOf(burntElsewhere), 'destroyed'],
      [uriOf(justSold), 'shipped'],
    ],
  );
});
