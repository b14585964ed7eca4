import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { labelOf } from '../../core/index.js';
import { PRODUCTS } from '../demo/sample.js';
import { eventBody, item, sscc } from '../ledger/testing/events.js';
import {
  addCompany,
  assertRefused,
  call,
  enrolOperator,
  postEvent,
  signInAdmin,
  startTestServer,
  succeeded,
} from '../testing/index.js';

const [A, B, C, D] = [...'ABCD'].map(serial => item(serial));
const [PALLET, CASE] = [1, 2].map(sscc);
const HOUR_MS = 3600000;
const START = Date.now() - 48 * HOUR_MS;

let server;
let phone;
let colleague;
let token;
let companies = 0;

before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  const company = await addCompany(server, `Company ${++companies}`);
  phone = await enrolOperator(company, 0);
  colleague = await enrolOperator(company, 1);
  ({ token } = await signInAdmin(company));
});

/** Uploads an event of a given hour, and resolves to its id. */
async function send(hour, op, keys, options, from = phone) {
  const body = eventBody(from, op, keys, {
    at: START + hour * HOUR_MS,
    ...options,
  });
  await succeeded(postEvent(server, from, body));
  return body.id;
}

const admin = (path, body) =>
  call(server, body ? 'POST' : 'GET', `/admin/api${path}`, { token, body });

async function reportOf(id) {
  const { expected, missing, extra } = (await admin(`/events/${id}/count`))
    .body;
  const keysOf = rows => rows.map(row => row.key);
  return { expected, missing: keysOf(missing), extra: keysOf(extra) };
}

test('one count spans events and phones, past the limit of an event', async () => {
  const keys = Array.from({ length: 1201 }, (_, serial) => item(serial));
  await send(1, 'receipt', keys);
  const countId = '2027-03-01 Year end';
  const first = await send(2, 'inventory', keys.slice(0, 1000), { countId });
  const second = await send(
    3,
    'inventory',
    [...keys.slice(999, 1200), A],
    { countId },
    colleague,
  );
  const report = { expected: 1201, missing: [keys[1200]], extra: [A] };
  assert.deepEqual(await reportOf(first), report);
  assert.deepEqual(await reportOf(second), report);

  const offered = await call(server, 'GET', '/counts', {
    token: colleague.accessToken,
  });
  assert.deepEqual(
    offered.body.map(count => [count.name, count.codeCount]),
    [['2027-03-01 year end', 1202]],
  );

  await admin(`/events/${first}/void`, { reason: 'Wrong aisle' });
  assert.equal((await reportOf(second)).missing.length, 1000);
});

test('an inventory that names no count is one of its own, and its file is whole', async () => {
  const keys = Array.from({ length: 1100 }, (_, serial) => item(serial));
  const receipt = await send(1, 'receipt', keys, {
    label: () => ({ lot: '=1+1' }),
  });
  await send(2, 'inventory', keys.slice(1, 1000));
  const id = await send(3, 'inventory', [keys[0]]);
  const { missingCount, missing } = (await admin(`/events/${id}/count`)).body;
  assert.deepEqual([missingCount, missing.length], [1099, 1000]);

  const lines = (await admin(`/events/${id}/count.csv`)).body
    .trim()
    .split('\r\n');
  assert.equal(lines.length, 1100);
  assert.ok(
    lines[1].includes(labelOf(keys[1])) && lines[1].includes("'=1+1"),
    lines[1],
  );
  assertRefused(await admin(`/events/${receipt}/count`), 404, 'not_found');
});

test('goods that come, go or go and return during a count are not missing', async () => {
  await send(1, 'receipt', [A, B, C, CASE]);
  const id = await send(2, 'inventory', [A], { countId: 'x' });
  await send(3, 'shipment', [B, C]);
  await send(4, 'receipt', [C, D]);
  await send(5, 'aggregation', [CASE], { parent: PALLET });
  await send(6, 'inventory', [], { countId: 'x' });
  await send(7, 'shipment', [PALLET, A]);
  assert.deepEqual(await reportOf(id), {
    expected: 2,
    missing: [CASE],
    extra: [],
  });
});

test('a container counts with what it held when it was scanned', async () => {
  await send(1, 'receipt', [A, B, C]);
  await send(2, 'aggregation', [A, B], { parent: CASE });
  await send(3, 'aggregation', [CASE], { parent: PALLET });
  const id = await send(4, 'inventory', [CASE]);
  await send(5, 'shipment', [A]);
  await send(6, 'aggregation', [C], { parent: CASE });
  assert.deepEqual(await reportOf(id), {
    expected: 5,
    missing: [C],
    extra: [],
  });
});

test('the report follows late events', async () => {
  await send(1, 'receipt', [A]);
  const id = await send(4, 'inventory', [B]);
  assert.deepEqual(await reportOf(id), {
    expected: 1,
    missing: [A],
    extra: [B],
  });
  await send(2, 'shipment', [A]);
  await send(3, 'receipt', [B, C]);
  assert.deepEqual(await reportOf(id), {
    expected: 2,
    missing: [C],
    extra: [],
  });
});

test('a count of one product leaves the others out', async () => {
  await send(1, 'receipt', [A, B, item('E', 1), CASE]);
  const id = await send(2, 'inventory', [A, item('F', 1)], {
    countGtin: PRODUCTS[0].gtin,
  });
  assert.deepEqual(await reportOf(id), {
    expected: 2,
    missing: [B],
    extra: [],
  });
});

test('the list of counts has pages', async () => {
  for (let count = 1; count <= 101; count += 1) {
    await send(count / 10, 'inventory', [], { docNumber: `INV-${count}` });
  }
  const first = (await admin('/counts')).body;
  const second = (await admin(`/counts?cursor=${first.cursor}`)).body;
  assert.deepEqual(
    [
      first.counts.length,
      first.counts[0].name,
      second.counts.map(count => count.name),
      second.cursor,
    ],
    [100, 'INV-101', ['INV-1'], undefined],
  );
});
