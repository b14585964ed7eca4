import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import WebSocket from 'ws';
import {
  addCompany,
  call,
  enrolOperator,
  startTestServer,
} from '../testing/index.js';
import { asAdmin } from './testing/console.js';

const GTIN = '00061414100076';
const LIST = {
  name: 'Rush',
  op: 'shipment',
  location: '9521141000021',
  lines: [{ gtin: GTIN, quantity: '5' }],
};

let server;
let admin;
let other;
let token;
let socket;

before(async () => {
  server = await startTestServer();
  admin = await asAdmin(server);
  other = await asAdmin(await addCompany(server, 'Another company'));
  token = (await enrolOperator(server, 0)).accessToken;
  socket = new WebSocket(
    `${server.url.replace('http', 'ws')}/ws?token=${token}`,
  );
  await once(socket, 'open');
});
after(() => {
  socket.close();
  return server.close();
});

/** Makes a change, waits until the phone is told, and returns what it then reads. */
async function phoneSees(url, ...request) {
  const told = once(socket, 'message', { signal: AbortSignal.timeout(20000) });
  await admin.ok(...request);
  assert.deepEqual(JSON.parse((await told)[0]), { type: 'config.changed' });
  return (await call(server, 'GET', url, { token })).body;
}

test('every setting reaches the phone, and a wrong one changes nothing', async () => {
  const config = {
    maxUnitsPerEvent: 2,
    manualEntryAllowed: false,
    strictPicking: true,
    autoNextOnComplete: true,
    docNumberPattern: '{device}/{date}/{seq}',
    enabledOps: ['receipt'],
    companyPrefixes: ['0614141'],
  };
  const seen = await phoneSees('/config', 'PATCH', '/config', config);
  assert.deepEqual(seen, { ...config, tenantId: server.demo.tenantId });
  await admin.refused(422, 'PATCH', '/config', {
    strictPicking: false,
    docNumberPattern: '{seq}',
  });
  assert.deepEqual(await admin.ok('GET', '/config'), config);
  assert.equal((await other.ok('GET', '/config')).manualEntryAllowed, true);
});

test('a location is added and renamed, and keeps its GLN', async () => {
  const place = { gln: '9521141000045', name: 'Annex', type: 'warehouse' };
  const find = locations => locations.find(({ gln }) => gln === place.gln);
  const { id } = find(
    await phoneSees('/locations', 'POST', '/locations', place),
  );
  await admin.refused(409, 'POST', '/locations', place);
  await other.refused(404, 'PUT', `/locations/${id}`, place);
  const changed = { gln: '9521141000052', name: 'Works', type: 'factory' };
  assert.deepEqual(
    find(await phoneSees('/locations', 'PUT', `/locations/${id}`, changed)),
    {
      ...changed,
      id,
      gln: place.gln,
    },
  );
});

test('a product is added, changed and deleted', async () => {
  const path = `/products/${GTIN}`;
  const typed = {
    gtin: '0 61414 10007 6',
    name: "<b>Tape</b> '; --",
    altGtins: '96385074',
  };
  const [added] = await phoneSees('/products', 'POST', '/products', typed);
  assert.deepEqual(added, {
    gtin: GTIN,
    name: typed.name,
    altGtins: ['00000096385074'],
  });
  assert.equal(
    (await admin.refused(422, 'POST', '/products', typed)).field,
    'gtin',
  );
  const taken = await admin.refused(422, 'PUT', path, {
    name: 'Tape',
    altGtins: '09521141001011',
  });
  assert.equal(taken.field, 'altGtins');
  await other.refused(404, 'PUT', path, typed);
  await other.refused(404, 'DELETE', path);

  const [changed] = await phoneSees('/products', 'PUT', path, {
    name: 'Tape',
    altGtins: '',
  });
  assert.deepEqual(changed, { gtin: GTIN, name: 'Tape', altGtins: [] });
  assert.notEqual((await phoneSees('/products', 'DELETE', path))[0].gtin, GTIN);
  const file = Buffer.from(`gtin,name\n${GTIN},Imported`);
  assert.equal(
    (await phoneSees('/products', 'POST', '/products/import', file))[0].name,
    'Imported',
  );
});

test('a picking list is added, changed under the same id, and deleted', async () => {
  const find = lists => lists.find(({ name }) => name === LIST.name);
  const { id, lines } = find(
    await phoneSees('/picklists', 'POST', '/picklists', LIST),
  );
  const path = `/picklists/${id}`;
  assert.deepEqual(lines, [{ gtin: GTIN, expectedQty: 5 }]);
  assert.equal(
    (await admin.refused(422, 'POST', '/picklists', LIST)).field,
    'name',
  );
  const twice = await admin.refused(422, 'PUT', path, {
    ...LIST,
    lines: [...LIST.lines, ...LIST.lines],
  });
  assert.equal(twice.field, 'lines.1.gtin');
  await other.refused(404, 'PUT', path, LIST);
  await other.refused(404, 'DELETE', path);
  assert.equal(find(await other.ok('GET', '/picklists')), undefined);

  const fewer = { ...LIST, lines: [{ gtin: GTIN, quantity: '4' }] };
  const changed = find(await phoneSees('/picklists', 'PUT', path, fewer));
  assert.deepEqual([changed.id, changed.lines[0].expectedQty], [id, 4]);
  assert.equal(find(await phoneSees('/picklists', 'DELETE', path)), undefined);
});
