import { fillInPartner } from '../company/partners.js';
import { findOwners, writeProducts } from '../company/products.js';

/**
 * Takes names from a file's header where the company has none, and overwrites
 * nothing. Returns how many products were added.
 */
export async function fillInNames(scope, { products, parties }) {
  const { tenantId } = scope;
  for (const party of parties) {
    await fillInPartner(scope, tenantId, party);
  }
  const known = await findOwners(
    scope,
    tenantId,
    products.map(product => product.gtin),
  );
  const unknown = products.filter(({ gtin }) => !known.has(gtin));
  await writeProducts(scope, tenantId, unknown);
  return unknown.length;
}
