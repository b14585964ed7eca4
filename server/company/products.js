export async function listProducts({ db }, tenantId) {
  const rows = await db
    .selectFrom('products')
    .select(['gtin', 'name', 'altGtins'])
    .where('tenantId', '=', tenantId)
    .orderBy('gtin')
    .execute();
  return rows.map(row => ({ ...row, altGtins: JSON.parse(row.altGtins) }));
}
