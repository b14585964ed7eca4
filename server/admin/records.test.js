import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { epcUri, labelOf } from '../../core/gs1/index.js';
import {
  addCompany,
  enrolOperator,
  startTestServer,
} from '../testing/index.js';
import { asAdmin } from './testing/console.js';
import {
  ITEM,
  movePallet,
  PALLET,
  sendEvent,
  STRAY,
} from './testing/events.js';

let server;
let admin;
let factory;
let warehouse;

before(async () => {
  server = await startTestServer();
  admin = await asAdmin(server);
  warehouse = await enrolOperator(server, 0);
  factory = await enrolOperator(server, 2);
  await movePallet(server, factory, warehouse);
});
after(() => server.close());

const at = (path, query) => `${path}?${new URLSearchParams(query)}`;
const get = (path, query) => admin.ok('GET', at(path, query));
const documents = ({ events }) => events.map(event => event.docNumber);
const keys = ({ entries }) => entries.map(entry => entry.key);

test('events are filtered by operation, location and flags', async () => {
  assert.deepEqual(documents(await get('/events')), [
    '<b>RCV-1</b>',
    'SHP-1',
    'AGG-1',
  ]);
  assert.deepEqual(documents(await get('/events', { op: 'aggregation' })), [
    'AGG-1',
  ]);
  assert.deepEqual(
    documents(await get('/events', { siteGln: warehouse.location.gln })),
    ['<b>RCV-1</b>'],
  );

  const flagged = await get('/events', { flagged: true });
  assert.deepEqual(documents(flagged), ['SHP-1']);
  const event = await get(`/events/${flagged.events[0].id}`);
  assert.deepEqual(event.flags, [
    { flag: 'not_in_stock', count: 1, keys: [STRAY] },
  ]);
  assert.deepEqual(
    event.codes.map(code => code.key),
    [PALLET, STRAY],
  );
  assert.equal(event.userName, factory.user.name);
  assert.ok(Date.parse(event.codes[0].scannedAt) < Date.parse(event.eventTime));
});

test('stock is listed by location, and searched by GTIN or code', async () => {
  const siteGln = warehouse.location.gln;
  assert.deepEqual(keys(await get('/stock', { siteGln })), [PALLET, ITEM]);
  assert.deepEqual(
    keys(await get('/stock', { siteGln: factory.location.gln })),
    [],
  );
  assert.deepEqual(
    keys(await get('/stock', { siteGln, search: '9521141001011' })),
    [ITEM],
  );
  assert.deepEqual(
    keys(await get('/stock', { siteGln, search: PALLET.slice(2) })),
    [PALLET],
  );
});

test('a code has one history in every form, across locations and through its pallet', async () => {
  for (const code of [
    ITEM,
    labelOf(ITEM),
    epcUri(ITEM, []),
    epcUri(ITEM, ['9521141']),
  ]) {
    const history = await get('/history', { code });
    assert.deepEqual(documents(history).sort(), [
      '<b>RCV-1</b>',
      'AGG-1',
      'SHP-1',
    ]);
    assert.equal(history.entry.siteGln, warehouse.location.gln);
    assert.equal(history.entry.parentKey, PALLET);
  }
});

test('a code that cannot have a history is refused with the cause', async () => {
  for (const [code, cause] of [
    ['395212340000000228', /check digit/],
    ['9521141001011', /no serial number/],
    ['(10)LOT', /neither a GTIN nor an SSCC/],
    ['pallet', /not a GS1 code/],
  ]) {
    assert.match(
      (await admin.refused(422, 'GET', at('/history', { code }))).error,
      cause,
    );
  }
});

test('another company with the same GLNs sees none of it', async () => {
  const other = await asAdmin(await addCompany(server, 'Another company'));
  const [event] = (await get('/events')).events;
  await other.refused(404, 'GET', `/events/${event.id}`);
  assert.deepEqual(await other.ok('GET', '/events'), { events: [] });
  assert.deepEqual(
    await other.ok('GET', at('/stock', { siteGln: warehouse.location.gln })),
    { entries: [] },
  );
  assert.deepEqual(await other.ok('GET', at('/history', { code: ITEM })), {
    key: ITEM,
    events: [],
  });
});

test('long lists come in pages', async () => {
  const phone = await enrolOperator(server, 3);
  const siteGln = phone.location.gln;
  for (let serial = 0; serial < 101; serial++) {
    await sendEvent(server, phone, {
      op: 'receipt',
      docNumber: `RCV-${serial}`,
      keys: [`${STRAY}-${serial}`],
    });
  }
  for (const [path, namesOf] of [
    ['/events', documents],
    ['/stock', keys],
  ]) {
    const first = await get(path, { siteGln });
    const last = await get(path, { siteGln, cursor: first.cursor });
    assert.equal(new Set([...namesOf(first), ...namesOf(last)]).size, 101);
    assert.equal(last.cursor, undefined);
  }
});
