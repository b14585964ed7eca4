import { chunksOf } from '../../../core/chunks.js';
import { listProducts } from '../../company/products.js';
import { invalid, notFound } from '../../errors.js';
import { MAX_ALTERNATE_GTINS, ROWS_PER_STATEMENT } from '../limits.js';
import { quoted } from '../quoted.js';
import { readGtin, readGtins, readName } from '../values.js';
import { mapRows, readTable } from './csv.js';

const COLUMNS = {
  gtin: { titles: ['GTIN', 'EAN', 'UPC', 'Barcode'] },
  name: { titles: ['Name', 'Product name', 'Product'] },
  altGtins: {
    titles: ['Alternate GTINs', 'Alternate GTIN', 'Alt GTINs', 'Alt GTIN'],
    optional: true,
    repeats: true,
  },
};

const gtinsOf = product => [product.gtin, ...product.altGtins];

/** Each main or alternate GTIN, with the product that it stands for. */
export const ownersOf = products =>
  new Map(products.flatMap(p => gtinsOf(p).map(gtin => [gtin, p])));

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

function readProduct(texts, stored) {
  const gtin = readGtin('gtin', texts.gtin);
  return {
    gtin,
    name: readName('name', texts.name),
    altGtins:
      texts.altGtins === undefined
        ? (stored?.get(gtin)?.altGtins ?? [])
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

/** With `replacedGtin`, that product is changed. */
export async function saveProduct({ db, tenantId }, texts, replacedGtin) {
  const stored = await listProducts({ db }, tenantId);
  const others = stored.filter(({ gtin }) => gtin !== replacedGtin);
  if (replacedGtin !== undefined && others.length === stored.length) {
    throw notFound('product');
  }
  const product = readProduct(texts);
  claim(ownersOf(others), product);
  await write(db, tenantId, [product]);
  return product;
}

/** Adds the file's products, and replaces those whose GTIN is stored. */
export async function importProducts({ db, tenantId }, bytes) {
  const stored = new Map(
    (await listProducts({ db }, tenantId)).map(p => [p.gtin, p]),
  );
  const { rows, ignoredColumns } = readTable(bytes, COLUMNS, texts =>
    readProduct(texts, stored),
  );
  const products = rows.map(row => row.value);
  const updated = products.filter(({ gtin }) => stored.delete(gtin)).length;
  const owners = ownersOf([...stored.values()]);
  mapRows(rows, product => claim(owners, product));
  await write(db, tenantId, products);
  return { added: products.length - updated, updated, ignoredColumns };
}
