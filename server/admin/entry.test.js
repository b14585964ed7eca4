import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { PARTNERS } from '../demo/sample.js';
import { startTestServer } from '../testing/index.js';
import { asAdmin } from './testing/console.js';
import { manyProducts } from './testing/spreadsheets.js';

const server = await startTestServer();
const admin = await asAdmin(server);
before(() => admin.ok('POST', '/products/import', manyProducts(250)));
after(() => server.close());

const refusal = async (status, ...request) => {
  const { field, error } = await admin.refused(status, ...request);
  return `${field}: ${error}`;
};

test('two locations cannot have one name, however it is spelt', async () => {
  const annex = { gln: '9521141000045', name: 'Annex', type: 'warehouse' };
  const name = ' céntral  WAREHOUSE';
  const taken = 'name: There is already a location named "Central warehouse".';
  assert.equal(
    await refusal(409, 'POST', '/locations', { ...annex, name }),
    taken,
  );
  const { id } = await admin.ok('POST', '/locations', annex);
  assert.equal(await refusal(409, 'PUT', `/locations/${id}`, { name }), taken);

  await admin.ok('PUT', `/locations/${id}`, { name: 'ANNEX' });
  await admin.ok('PUT', `/locations/${id}`, { type: 'factory' });
  const locations = await admin.ok('GET', '/locations');
  assert.deepEqual(
    locations.find(place => place.id === id),
    { ...annex, id, name: 'ANNEX', type: 'factory' },
  );
});

test('a GTIN or GLN of zeros is refused, though its check digit is right', async () => {
  const body = {
    name: 'Blank',
    gtin: '00000000',
    gln: '0000000000000',
    type: 'factory',
  };
  assert.match(
    await refusal(422, 'POST', '/products', body),
    /^gtin: .*only zeros/,
  );
  assert.match(
    await refusal(422, 'POST', '/locations', body),
    /^gln: .*only zeros/,
  );
});

test('a repeated value is named', async () => {
  const companyPrefixes = ['9521141', '0614141', '9521141'];
  assert.equal(
    await refusal(400, 'PATCH', '/config', { companyPrefixes }),
    'companyPrefixes: "9521141" is given twice.',
  );
});

test('products are found without accents, over several pages', async () => {
  const found = search =>
    admin.everyPage(`/products/search?search=${search}`, 'products');
  assert.deepEqual(await found(''), await admin.ok('GET', '/products'));
  assert.equal((await found('ESTERIL aposito')).length, 250);
  assert.deepEqual(
    (await found('952300000020')).map(({ name }) => name),
    ['Apósito estéril 20'],
  );
});

test('products are looked up by main and alternate GTINs', async () => {
  const { products } = await admin.ok('GET', '/products/search?search=aposito');
  const [first, second] = products;
  const gtins = `${second.gtin} ${first.altGtins[0]} 00000096385074`;
  assert.deepEqual(await admin.ok('GET', `/products?gtins=${gtins}`), [
    second,
    first,
  ]);
});

test("changing a product's name leaves its alternates, and the reverse", async () => {
  const { gtin } = await admin.ok('POST', '/products', {
    gtin: '61414100076',
    name: 'Tape',
  });
  await admin.ok('PUT', `/products/${gtin}`, { altGtins: '96385074' });
  assert.deepEqual(
    await admin.ok('PUT', `/products/${gtin}`, { name: 'Wide tape' }),
    { gtin, name: 'Wide tape', altGtins: ['00000096385074'] },
  );
});

test("a partner's GLN cannot become a location", async () => {
  const body = { gln: PARTNERS.customer.gln, name: 'Shop', type: 'factory' };
  assert.match(
    await refusal(422, 'POST', '/locations', body),
    /^gln: .* your partner Sample pharmacy/,
  );
});
