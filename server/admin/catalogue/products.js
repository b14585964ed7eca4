import { chunksOf } from '../../../core/chunks.js';
import { gtinsOf, listProducts, ownersOf } from '../../company/products.js';
import { invalid, notFound } from '../../errors.js';
import { MAX_ALTERNATE_GTINS, ROWS_PER_STATEMENT } from '../limits.js';
import { quoted } from '../quoted.js';
import { mapRows } from '../spreadsheets/rows.js';
import { readGtin, readGtins, readName } from '../values.js';
import { GTIN_COLUMN } from './titles.js';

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

function readAlternates(text, gtin) {
  const alternates = new Set(readGtins('altGtins', text));
  alternates.delete(gtin);
  if (alternates.size > MAX_ALTERNATE_GTINS) {
    throw invalid(
      `A product has ${MAX_ALTERNATE_GTINS} alternate GTINs at most.`,
      'altGtins',
    );
  }
  return [...alternates];
}

function readProduct(texts, storedAs) {
  const gtin = readGtin('gtin', texts.gtin);
  return {
    gtin,
    name: readName('name', texts.name),
    altGtins:
      texts.altGtins === undefined
        ? (storedAs(gtin)?.altGtins ?? [])
        : readAlternates(texts.altGtins, gtin),
  };
}

// A GTIN that stood for two products could count towards either picking line.
function claim(owners, product) {
  for (const gtin of gtinsOf(product)) {
    const owner = owners.get(gtin);
    if (owner) {
      throw invalid(
        `GTIN ${gtin} already belongs to ${quoted(owner.name)}.`,
        gtin === product.gtin ? 'gtin' : 'altGtins',
      );
    }
  }
  gtinsOf(product).forEach(gtin => owners.set(gtin, product));
}

async function write(db, tenantId, products) {
  for (const batch of chunksOf(products, ROWS_PER_STATEMENT)) {
    await db
      .insertInto('products')
      .values(
        batch.map(p => ({
          ...p,
          tenantId,
          altGtins: JSON.stringify(p.altGtins),
        })),
      )
      .onConflict(conflict =>
        conflict.columns(['tenantId', 'gtin']).doUpdateSet(eb => ({
          name: eb.ref('excluded.name'),
          altGtins: eb.ref('excluded.altGtins'),
        })),
      )
      .execute();
  }
}

/** With `replacedGtin`, the given fields of that product are changed. */
export async function saveProduct({ db, tenantId }, texts, replacedGtin) {
  const stored = await listProducts({ db }, tenantId);
  const current = stored.find(({ gtin }) => gtin === replacedGtin);
  if (replacedGtin !== undefined && !current) {
    throw notFound('product');
  }
  const others = stored.filter(other => other !== current);
  const product = readProduct({ name: current?.name, ...texts }, () => current);
  claim(ownersOf(others), product);
  await write(db, tenantId, [product]);
  return product;
}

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
  const changes = products.map(p => changeOf(p, stored.get(p.gtin)));
  products.forEach(({ gtin }) => stored.delete(gtin));
  const owners = ownersOf([...stored.values()]);
  mapRows(rows, product => claim(owners, product));
  const differing = products.filter(
    (_, at) => changes[at].action !== 'unchanged',
  );
  return { changes, write: () => write(db, tenantId, differing) };
}

export const PRODUCT_IMPORT = { columns: COLUMNS, plan };
