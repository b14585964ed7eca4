import { changeCatalogue, deleteFromCatalogue } from '../catalogue/change.js';
import {
  findOwners,
  listProducts,
  PRODUCT_SCHEMA,
  productsAfter,
  searchProducts,
} from '../company/products.js';
import { pageOf, readPage } from '../http/paging.js';
import { listOf, objectOf, TEXT, TYPED } from '../http/schemas.js';
import { offerImport } from '../spreadsheets/importRoute.js';
import { saveProduct } from './save.js';
import { PRODUCT_IMPORT } from './spreadsheet.js';

const BY_GTIN = objectOf({ gtin: TEXT });
const ALTERNATES = {
  altGtins: { ...TYPED, description: 'GTINs separated by commas' },
};

export default function products(app, route) {
  route(
    'GET',
    '/products',
    {
      summary: 'List all products, or those of some GTINs',
      querystring: objectOf(
        {},
        {
          gtins: {
            ...TEXT,
            description: 'GTINs of 14 digits, separated by spaces',
          },
        },
      ),
      reply: listOf(PRODUCT_SCHEMA),
    },
    async (tenantId, { query: { gtins } }) => {
      if (!gtins) {
        return listProducts(app, tenantId);
      }
      const owners = await findOwners(app, tenantId, gtins.split(' '));
      return [...new Set(owners.values())];
    },
  );

  route(
    'GET',
    '/products/search',
    {
      summary:
        'Find products by words of their name or by GTIN, a page at a time',
      querystring: objectOf({}, { search: TYPED, cursor: TYPED }),
      reply: pageOf('products', PRODUCT_SCHEMA),
    },
    async (tenantId, { query: { search, cursor = '' } }) => {
      const read = async limit =>
        search
          ? (await searchProducts(app, tenantId, search)).filter(
              ({ gtin }) => gtin > cursor,
            )
          : productsAfter(app, tenantId, cursor, limit);
      const page = await readPage(read, last => last.gtin);
      return { products: page.rows, cursor: page.cursor };
    },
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
      summary: "Change a product's name or alternates",
      params: BY_GTIN,
      body: objectOf({}, { name: TYPED, ...ALTERNATES }),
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
