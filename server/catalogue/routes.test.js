import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DEFAULT_CONFIG } from '../../core/config.js';
import { MAX_CODES_PER_EVENT } from '../../core/limits.js';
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
