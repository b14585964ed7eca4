import { listProducts, PRODUCT_SCHEMA } from '../../company/products.js';
import { listOf, objectOf, TEXT } from '../../http/schemas.js';
import { changeCatalogue, deleteFromCatalogue } from '../catalogue/change.js';
import { PRODUCT_IMPORT, saveProduct } from '../catalogue/products.js';
import { TYPED } from '../schemas.js';
import { offerImport } from './importing.js';

const BY_GTIN = objectOf({ gtin: TEXT });
const ALTERNATES = {
  altGtins: { ...TYPED, description: 'GTINs separated by commas' },
};

export default function products(app, route) {
  route(
    'GET',
    '/products',
    { summary: 'List products', reply: listOf(PRODUCT_SCHEMA) },
    tenantId => listProducts(app, tenantId),
  );

  route(
    'POST',
    '/products',
    {
      summary: 'Add a product',
      body: objectOf({ gtin: TYPED, name: TYPED }, ALTERNATES),
      reply: PRODUCT_SCHEMA,
    },
    (tenantId, { body }) =>
      changeCatalogue(app, tenantId, scope => saveProduct(scope, body)),
  );

  route(
    'PUT',
    '/products/:gtin',
    {
      summary: 'Change a product',
      params: BY_GTIN,
      body: objectOf({ name: TYPED, ...ALTERNATES }),
      reply: PRODUCT_SCHEMA,
    },
    (tenantId, { params: { gtin }, body }) =>
      changeCatalogue(app, tenantId, scope =>
        saveProduct(scope, { ...body, gtin }, gtin),
      ),
  );

  route(
    'DELETE',
    '/products/:gtin',
    { summary: 'Delete a product', params: BY_GTIN },
    (tenantId, { params }) =>
      deleteFromCatalogue(app, tenantId, {
        table: 'products',
        column: 'gtin',
        value: params.gtin,
        thing: 'product',
      }),
  );

  offerImport(app, route, {
    path: '/products/import',
    summary: 'Add and update products from a spreadsheet',
    ...PRODUCT_IMPORT,
  });
}
