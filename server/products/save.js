import {
  gtinsOf,
  listProducts,
  ownersOf,
  writeProducts,
} from '../company/products.js';
import { invalid, notFound } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { readGtin, readGtins, readName } from '../input/values.js';

const MAX_ALTERNATE_GTINS = 50;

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

export function readProduct(texts, storedAs) {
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
export function reserveGtins(owners, product) {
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

/** With `replacedGtin`, the given fields of that product are changed. */
export async function saveProduct({ db, tenantId }, texts, replacedGtin) {
  const stored = await listProducts({ db }, tenantId);
  const current = stored.find(({ gtin }) => gtin === replacedGtin);
  if (replacedGtin !== undefined && !current) {
    throw notFound('product');
  }
  const others = stored.filter(other => other !== current);
  const product = readProduct({ name: current?.name, ...texts }, () => current);
  reserveGtins(ownersOf(others), product);
  await writeProducts({ db }, tenantId, [product]);
  return product;
}
