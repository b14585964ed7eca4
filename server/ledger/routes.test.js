import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { labelOf, MAX_NESTING } from '../../core/index.js';
import {
  addCompany,
  assertRefused,
  call,
  enrolOperator,
  startTestServer,
} from '../testing/index.js';
import { eventBody, item, PARTNER_GLN, sscc, uriOf } from './testing/events.js';

const [A, B] = [item('A'), item('B')];
const HOUR_MS = 3600000;

let server;
let warehouse;
let factory;
let clock;
let companies = 0;

before(async () => (server = await startTestServer()));
after(() => server.close());
beforeEach(async () => {
  const company = await addCompany(server, `Company ${++companies}`);
  warehouse = await enrolOperator(company, 0);
  factory = await enrolOperator(company, 2);
  clock = Date.now() - HOUR_MS;
});

const bodyOf = (op, keys, options, from = warehouse) =>
  eventBody(from, op, keys, { at: (clock += 10000), ...options });
const post = (body, from = warehouse) =>
  call(server, 'POST', '/events', { token: from.accessToken, body });
const send = (op, keys, options, from) =>
  post(bodyOf(op, keys, options, from), from);
const pull = (query = '', from = warehouse) =>
  call(server, 'GET', `/stock?${query}`, { token: from.accessToken });
const statesIn = ({ body }) =>
  Object.fromEntries(body.entries.map(({ code, state }) => [code, state]));

test('a repeated id gets the first reply and changes nothing', async () => {
  const body = bodyOf('receipt', [A]);
  const [first, second] = await Promise.all([post(body), post(body)]);
  assert.equal(first.body.status, 'synced');
  assert.deepEqual(second.body, first.body);
  assert.equal((await pull()).body.version, first.body.version);
});

test('a rejection names the code, moves nothing and leaves the id free', async () => {
  await send('destruction', [A]);
  const body = bodyOf('receipt', [A, B]);
  const refusal = await post(body);
  assertRefused(refusal, 422, 'code_destroyed');
  assert.ok(refusal.body.error.includes(labelOf(A)));
  assert.deepEqual(refusal.body.keys, [A]);
  assert.deepEqual(statesIn(await pull()), { [uriOf(A)]: 'destroyed' });

  const edited = await post({ ...body, codes: body.codes.slice(1) });
  assert.equal(edited.body.status, 'synced');
});

test('a rejection calls no code destroyed that only the rejected event would destroy', async () => {
  const start = clock;
  const scannedAt = (key, index) => ({
    scannedAt: new Date(start + 60000 * index).toISOString(),
  });
  await send('aggregation', [B], { parent: sscc(2), at: start - 10000 });
  await send('destruction', [sscc(1)], { at: start + 30000 });
  const refusal = await send('aggregation', [sscc(2), B], {
    parent: sscc(1),
    at: start + 90000,
    label: scannedAt,
  });
  assertRefused(refusal, 422, 'code_destroyed');
  assert.deepEqual([refusal.body.keys, refusal.body.destroyed], [[B], []]);

  const unknown = await send('aggregation', [B, A], {
    parent: sscc(1),
    at: start + 90000,
    label: scannedAt,
  });
  assertRefused(unknown, 422, 'code_destroyed');
  assert.deepEqual([unknown.body.keys, unknown.body.destroyed], [[A], []]);
});

test("a destroyed code is judged at the event's own time", async () => {
  const late = bodyOf('receipt', [A]);
  await send('destruction', [A]);
  assert.equal((await post(late)).status, 200);
  assert.deepEqual(statesIn(await pull()), { [uriOf(A)]: 'destroyed' });
});

test('a cycle and a chain past the nesting limit are refused', async () => {
  for (let level = 1; level < MAX_NESTING; level += 1) {
    const reply = await send('aggregation', [sscc(level)], {
      parent: sscc(level + 1),
    });
    assert.equal(reply.status, 200);
  }
  const top = sscc(MAX_NESTING);
  assertRefused(
    await send('aggregation', [top], { parent: sscc(1) }),
    422,
    'cycle',
  );
  assertRefused(
    await send('aggregation', [top], { parent: sscc(99) }),
    422,
    'too_deep',
  );
  assertRefused(
    await send('aggregation', [A], { parent: sscc(1) }),
    422,
    'too_deep',
  );
});

test('a malformed event is refused with its cause', async () => {
  const { codes } = bodyOf('receipt', [A]);
  const wrongDigit = `https://id.gs1.org/00/${sscc(1).slice(2, -1)}${(Number(sscc(1).at(-1)) + 1) % 10}`;
  for (const [changes, code, cause] of [
    [
      { codes: [{ code: wrongDigit }] },
      'code_invalid',
      /not a valid SGTIN or SSCC/,
    ],
    [{ codes: [...codes, ...codes] }, 'event_malformed', /twice/],
    [{ sourceGln: null }, 'event_malformed', /needs "sourceGln"/],
    [{ sourceGln: '9521141000010' }, 'event_malformed', /not a valid GLN/],
    [{ destGln: PARTNER_GLN }, 'event_malformed', /never been enrolled/],
    [{ op: 'aggregation', sourceGln: null }, 'event_malformed', /parentCode/],
    [{ op: 'theft' }, 'event_malformed', /op/],
  ]) {
    const refusal = await post(bodyOf('receipt', [A], changes));
    assertRefused(refusal, 422, code);
    assert.match(refusal.body.error, cause);
  }
  assert.deepEqual((await pull()).body.entries, []);
});

test('of two shipments of one code, the later is flagged, whichever arrives first', async () => {
  await send('receipt', [A]);
  const [earlier, later] = [bodyOf('shipment', [A]), bodyOf('shipment', [A])];
  assert.deepEqual((await post(later)).body.flags, []);
  assert.deepEqual((await post(earlier)).body.flags, []);
  assert.deepEqual((await post(later)).body.flags, [
    { flag: 'not_in_stock', count: 1, keys: [A] },
  ]);
});

test('lot and expiry are read from the raw text when a client sends neither', async () => {
  const codes = [{ code: uriOf(A), raw: `${labelOf(A)}(17)390600(10)L7` }];
  await send('receipt', [], { codes });
  const [{ lot, expiry }] = (await pull()).body.entries;
  assert.deepEqual([lot, expiry], ['L7', '2039-06-30']);
});

test('a site pulls the tree that is on its way there, and nothing else', async () => {
  await send('aggregation', [A], { parent: sscc(1) }, factory);
  await send('receipt', [B], {}, factory);
  assert.deepEqual((await pull()).body.entries, []);

  await send('shipment', [sscc(1)], { to: warehouse.location.gln }, factory);
  const reply = await pull();
  assert.deepEqual(statesIn(reply), {
    [uriOf(A)]: 'shipped',
    [uriOf(sscc(1))]: 'shipped',
  });
  assert.equal(
    reply.body.entries.find(({ code }) => code === uriOf(A)).parentCode,
    uriOf(sscc(1)),
  );
  assertRefused(
    await pull(`locationId=${factory.location.id}`),
    403,
    'other_location',
  );
});

test('a pull pages through one large event, and then gives only changes', async () => {
  const keys = Array.from({ length: 2500 }, (_, serial) => item(serial));
  await send('receipt', keys);
  const pages = [(await pull()).body];
  while (pages.at(-1).more) {
    pages.push((await pull(`cursor=${pages.at(-1).cursor}`)).body);
  }
  assert.equal(pages.length, 3);
  assert.deepEqual(
    pages.flatMap(page => page.entries.map(({ code }) => code)).sort(),
    keys.map(uriOf).sort(),
  );

  await send('shipment', [keys[7]]);
  assert.deepEqual(statesIn(await pull(`cursor=${pages.at(-1).cursor}`)), {
    [uriOf(keys[7])]: 'shipped',
  });
  assertRefused(await pull('cursor=1.0.1'), 409, 'cursor_unknown');
});
