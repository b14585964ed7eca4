import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { asAdmin } from '../admin/testing/console.js';
import { LOCATIONS } from '../demo/sample.js';
import { call, enrolOperator, startTestServer } from '../testing/index.js';

const [NORTH, SOUTH] = ['0614141000005', '4012345000009'];

let server;
let admin;
beforeEach(async () => {
  server = await startTestServer();
  admin = await asAdmin(server);
});
afterEach(() => server.close());

const stored = async gln =>
  (await admin.ok('GET', '/partners')).find(partner => partner.gln === gln);
const csv = (...rows) => Buffer.from(rows.join('\r\n'));

test('a partner is added, changed and deleted, and phones get its name', async () => {
  const { accessToken: token } = await enrolOperator(server, 0);
  const onPhone = async () =>
    (await call(server, 'GET', '/partners', { token })).body.find(
      ({ gln }) => gln === NORTH,
    );
  const { id } = await admin.ok('POST', '/partners', {
    gln: NORTH,
    name: 'North',
  });
  assert.deepEqual(await onPhone(), { id, gln: NORTH, name: 'North' });

  await admin.ok('PUT', `/partners/${id}`, {
    name: ' North  & Sons ',
    address: { city: 'Leeds', state: '', countryCode: 'uk' },
  });
  assert.deepEqual(await stored(NORTH), {
    id,
    gln: NORTH,
    name: 'North & Sons',
    address: { city: 'Leeds', countryCode: 'GB' },
  });

  await admin.ok('DELETE', `/partners/${id}`);
  assert.equal(await onPhone(), undefined);
});

test('a wrong partner is refused by its field', async () => {
  await admin.ok('POST', '/partners', { gln: NORTH, name: 'North' });
  for (const [status, field, change] of [
    [409, 'gln', { gln: NORTH }],
    [422, 'gln', { gln: '4012345000008' }],
    [422, 'gln', { gln: LOCATIONS.factory.gln }],
    [422, 'name', { name: ' ' }],
    [422, 'address.countryCode', { address: { countryCode: 'Atlantis' } }],
  ]) {
    const body = { gln: SOUTH, name: 'South', ...change };
    const refusal = await admin.refused(status, 'POST', '/partners', body);
    assert.equal(refusal.field, field);
  }
  assert.equal(await stored(SOUTH), undefined);
});

test('a spreadsheet adds and changes partners, and keeps the columns that it lacks', async () => {
  const { id } = await admin.ok('POST', '/partners', {
    gln: NORTH,
    name: 'North',
    address: { streetAddressOne: '1 Quay', city: 'Leeds' },
  });
  const file = csv(
    'GLN;Razón social;Población;País',
    `${Number(NORTH)};North;York;United Kingdom`,
    `${SOUTH};Farmacia Peña;Cádiz;España`,
  );
  const { added, updated } = await admin.ok('POST', '/partners/import', file);
  assert.deepEqual([added, updated], [1, 1]);
  assert.deepEqual(await stored(NORTH), {
    id,
    gln: NORTH,
    name: 'North',
    address: { streetAddressOne: '1 Quay', city: 'York', countryCode: 'GB' },
  });
  assert.deepEqual((await stored(SOUTH)).address, {
    city: 'Cádiz',
    countryCode: 'ES',
  });
  assert.equal((await admin.ok('POST', '/partners/import', file)).unchanged, 2);
});

test('a spreadsheet with wrong rows names each and imports none', async () => {
  const { problems } = await admin.refused(
    422,
    'POST',
    '/partners/import',
    csv('GLN,Name', `${SOUTH},A`, `${SOUTH},B`, `${LOCATIONS.factory.gln},C`),
  );
  assert.deepEqual(
    problems.map(({ row }) => row),
    [3, 4],
  );
  assert.match(problems[0].cause, /also in row 2/);
  assert.equal(await stored(SOUTH), undefined);
});
