import { holdsWordsOf } from '../../core/folded.js';
import { selectAmong, upsertRows } from '../db/batches.js';
import { listOf, objectOf, TEXT } from '../http/schemas.js';

export const PRODUCT_SCHEMA = objectOf({
  gtin: TEXT,
  altGtins: listOf(TEXT),
  name: TEXT,
});

export const gtinsOf = product => [product.gtin, ...product.altGtins];

/** Each main or alternate GTIN, with the product that it stands for. */
export const ownersOf = products =>
  new Map(products.flatMap(p => gtinsOf(p).map(gtin => [gtin, p])));

const owned = (db, tenantId) =>
  db
    .selectFrom('products')
    .select(['gtin', 'name', 'altGtins'])
    .where('tenantId', '=', tenantId)
    .orderBy('gtin');

const fromRow = row => ({ ...row, altGtins: JSON.parse(row.altGtins) });

const productsFrom = async query => (await query.execute()).map(fromRow);

export const listProducts = ({ db }, tenantId) =>
  productsFrom(owned(db, tenantId));

/** Up to `limit` products whose GTIN is past `after`. */
export const productsAfter = ({ db }, tenantId, after, limit) =>
  productsFrom(owned(db, tenantId).where('gtin', '>', after).limit(limit));

/** The products whose name and GTINs hold every word of `text`. */
export async function searchProducts(app, tenantId, text) {
  const matches = holdsWordsOf(text);
  const products = await listProducts(app, tenantId);
  return products.filter(p => matches([p.name, ...gtinsOf(p)].join(' ')));
}

/** As `ownersOf`, for the products that `gtins` stand for. */
export async function findOwners({ db }, tenantId, gtins) {
  const wanted = new Set(gtins);
  const found = (await selectAmong(owned(db, tenantId), 'gtin', wanted)).map(
    fromRow,
  );
  const others =
    found.length < wanted.size
      ? await productsFrom(owned(db, tenantId).where('altGtins', '<>', '[]'))
      : [];
  return ownersOf([
    ...found,
    ...others.filter(p => p.altGtins.some(gtin => wanted.has(gtin))),
  ]);
}

/** The product that a GTIN stands for. One that is in no product has no name. */
export const productOf = async (app, tenantId, gtin) =>
  (await findOwners(app, tenantId, [gtin])).get(gtin) ?? { gtin, altGtins: [] };

/** Adds products, or replaces those of the same GTINs. */
export const writeProducts = ({ db }, tenantId, products) =>
  upsertRows(
    db,
    'products',
    products.map(product => ({
      ...product,
      tenantId,
      altGtins: JSON.stringify(product.altGtins ?? []),
    })),
    { key: ['tenantId', 'gtin'], updated: ['name', 'altGtins'] },
  );
