import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DEFAULT_CONFIG } from '../../core/config.js';
import { MAX_CODES_PER_EVENT } from '../../core/limits.js';
import { asAdmin } from '../admin/testing/console.js';
import { updateConfig } from '../company/config.js';
import { LOCATIONS, PRODUCTS } from '../demo/sample.js';
import {
  addCompany,
  call,
  enrolOperator,
  startTestServer,
} from '../testing/index.js';

let server;
let token;
before(async () => {
  server = await startTestServer();
  await addCompany(server, 'Other');
  token = (await enrolOperator(server, 0)).accessToken;
});
after(() => server.close());

const read = async url => (await call(server, 'GET', url, { token })).body;
const change = changes =>
  updateConfig(server.app, server.demo.tenantId, changes);

test("a phone reads its own company's settings, locations and products", async () => {
  assert.deepEqual(await read('/config'), {
    ...DEFAULT_CONFIG,
    tenantId: server.demo.tenantId,
    companyPrefixes: ['9521141'],
  });
  assert.deepEqual(
    (await read('/locations')).map(({ type }) => type),
    ['warehouse', 'factory', 'distribution'],
  );
  assert.deepEqual(await read('/products'), PRODUCTS);
});

test('a phone gets the open picking lists of its location', async () => {
  await server.app.db
    .updateTable('pickLists')
    .set({ closedAt: 1 })
    .where('name', 'in', ['Delivery 1001', 'Order 2002'])
    .execute();
  const lists = await read('/picklists');
  assert.deepEqual(lists, [
    {
      id: lists[0].id,
      name: 'Order 2001',
      op: 'shipment',
      counterpartGln: LOCATIONS.distribution.gln,
      lines: [{ gtin: PRODUCTS[0].gtin, expectedQty: 5 }],
    },
  ]);
});

test('a wrong setting names its field and changes nothing', async () => {
  const original = await read('/config');
  for (const [field, value] of [
    ['maxUnitsPerEvent', 0],
    ['maxUnitsPerEvent', '5'],
    ['maxUnitsPerEvent', MAX_CODES_PER_EVENT + 1],
    ['docNumberPattern', '{date}-{seq}-{who}'],
    ['enabledOps', ['theft']],
    ['companyPrefixes', ['12345']],
  ]) {
    await assert.rejects(change({ strictPicking: true, [field]: value }), {
      status: 422,
      extra: { field },
    });
  }
  assert.deepEqual(await read('/config'), original);
});

test('changes made together are all kept', async () => {
  const changes = {
    maxUnitsPerEvent: 2,
    strictPicking: true,
    manualEntryAllowed: false,
    enabledOps: ['receipt'],
  };
  await Promise.all(
    Object.entries(changes).map(([field, value]) => change({ [field]: value })),
  );
  const config = await read('/config');
  assert.deepEqual(config, { ...config, ...changes });
});

const fetchAfter = (url, tag) =>
  call(server, 'GET', url, { token, headers: tag && { 'if-none-match': tag } });

test('a change is fetched again only in the list that it is in', async () => {
  const admin = await asAdmin(server);
  const urls = [
    '/config',
    '/locations',
    '/partners',
    '/products',
    '/picklists',
  ];
  const tags = {};
  async function changedUrls() {
    const changed = [];
    for (const url of urls) {
      const { status, headers, body } = await fetchAfter(url, tags[url]);
      assert.equal(status, body ? 200 : 304);
      tags[url] = headers.etag;
      changed.push(...(body ? [url] : []));
    }
    return changed;
  }
  assert.deepEqual(await changedUrls(), urls);
  assert.deepEqual(await changedUrls(), []);

  const gtin = '00000096385074';
  const location = LOCATIONS.warehouse.gln;
  const lines = [{ gtin, quantity: '1' }];
  for (const [method, path, body] of [
    ['POST', '/products', { gtin, name: 'Tape' }],
    ['PUT', `/products/${gtin}`, { name: 'Tapes', altGtins: '' }],
    ['POST', '/picklists', { name: 'A', op: 'shipment', location, lines }],
    ['DELETE', `/products/${gtin}`],
    ['POST', '/partners', { gln: '0614141000005', name: 'North' }],
    [
      'POST',
      '/locations',
      { gln: '9521141000045', name: 'B', type: 'factory' },
    ],
    ['PATCH', '/config', { maxUnitsPerEvent: 77 }],
  ]) {
    await admin.ok(method, path, body);
    assert.deepEqual(await changedUrls(), [/^\/\w+/.exec(path)[0]]);
  }
});

test('an unchanged catalogue is not read, whatever another company does to its own', async t => {
  const { db } = server.app;
  const { etag } = (await fetchAfter('/products')).headers;
  await db
    .deleteFrom('products')
    .where('tenantId', '<>', server.demo.tenantId)
    .execute();
  const { mock } = t.mock.method(db, 'selectFrom');
  const readsProducts = () =>
    mock.calls.some(one => one.arguments[0] === 'products');
  // A proxy that compresses replies makes their tags weak.
  assert.equal((await fetchAfter('/products', `W/${etag}`)).status, 304);
  assert.equal(readsProducts(), false);
  assert.equal((await fetchAfter('/products', '"older"')).status, 200);
  assert.equal(readsProducts(), true);
});
