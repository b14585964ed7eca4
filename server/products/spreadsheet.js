import { listProducts, ownersOf, writeProducts } from '../company/products.js';
import { quoted } from '../input/quoted.js';
import { GTIN_COLUMN } from '../spreadsheets/gtinColumn.js';
import { mapRows } from '../spreadsheets/rows.js';
import { readProduct, reserveGtins } from './save.js';

const COLUMNS = {
  gtin: GTIN_COLUMN,
  name: {
    titles: ['Name', 'Product name', 'Product'],
    fallbacks: [
      'Item name',
      'Nombre del producto',
      'Nombre producto',
      'Nombre del artículo',
      'Nombre',
      'Product description',
      'Item description',
      'Description',
      'Descripción del producto',
      'Descripción del artículo',
      'Descripción',
      'Denominación',
      'Producto',
      'Artículo',
      'Item',
    ],
  },
  altGtins: {
    titles: [
      'Alternate GTINs',
      'Alternate GTIN',
      'Alternative GTINs',
      'Alternative GTIN',
      'Alt GTINs',
      'Alt GTIN',
      'GTIN alternativos',
      'GTINs alternativos',
      'GTIN alternativo',
      'EAN alternativos',
      'EAN alternativo',
    ],
    optional: true,
    repeats: true,
  },
};

function changeOf(product, before) {
  const { name, gtin } = product;
  if (!before) {
    return { action: 'added', name, detail: gtin };
  }
  const [was, now] = [before, product].map(
    p => p.altGtins.join(', ') || 'none',
  );
  const differences = [
    before.name !== name && `was named ${quoted(before.name)}`,
    was !== now && `alternates were ${was}, now ${now}`,
  ].filter(Boolean);
  return {
    action: differences.length > 0 ? 'changed' : 'unchanged',
    name,
    detail: `${gtin}: ${differences.join('; ')}`,
  };
}

/** Adds the file's products, and changes those whose GTIN is stored. */
async function plan({ db, tenantId }, texts) {
  const stored = new Map(
    (await listProducts({ db }, tenantId)).map(p => [p.gtin, p]),
  );
  const rows = mapRows(texts, row =>
    readProduct(row, gtin => stored.get(gtin)),
  );
  const products = rows.map(row => row.value);
  const changes = products.map(item => ({
    item,
    ...changeOf(item, stored.get(item.gtin)),
  }));
  products.forEach(({ gtin }) => stored.delete(gtin));
  const owners = ownersOf([...stored.values()]);
  mapRows(rows, product => reserveGtins(owners, product));
  return {
    changes,
    write: differing => writeProducts({ db }, tenantId, differing),
  };
}

export const PRODUCT_IMPORT = { columns: COLUMNS, plan };
