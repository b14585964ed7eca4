import { listOf, objectOf, TEXT } from '../http/schemas.js';

export const PRODUCT_SCHEMA = objectOf({
  gtin: TEXT,
  altGtins: listOf(TEXT),
  name: TEXT,
});

export async function listProducts({ db }, tenantId) {
  const rows = await db
    .selectFrom('products')
    .select(['gtin', 'name', 'altGtins'])
    .where('tenantId', '=', tenantId)
    .orderBy('gtin')
    .execute();
  return rows.map(row => ({ ...row, altGtins: JSON.parse(row.altGtins) }));
}
