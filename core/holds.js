import { partsOf } from './gs1/index.js';

const lotName = (gtin, lot) => `${gtin} ${lot}`;

/**
 * Holds `{ gtin, lot, reason, allowedGlns }`, as `heldGoods` takes them. A hold
 * covers all the GTINs of its product.
 */
export function holdIndex(holds, products) {
  const index = new Map();
  for (const hold of holds) {
    const product = products.find(
      ({ gtin, altGtins }) =>
        gtin === hold.gtin || altGtins.includes(hold.gtin),
    );
    const gtins = product ? [product.gtin, ...product.altGtins] : [hold.gtin];
    for (const name of gtins.map(gtin => lotName(gtin, hold.lot))) {
      index.set(name, [...(index.get(name) ?? []), hold]);
    }
  }
  return index;
}

function holdsOn(code, view, index) {
  const { key } = code;
  const entry = view.get(key);
  // A pallet's own label speaks for it only while its contents are unknown.
  const gtin =
    partsOf(key).gtin ??
    (!view.knowsContentsOf(key) && (code.contentGtin ?? entry?.contentGtin));
  // Where the label and the record disagree, either lot may be the true one.
  return [code.lot, entry?.lot].flatMap(
    lot => (lot && index.get(lotName(gtin, lot))) || [],
  );
}

/**
 * `{ key, hold }` for the first unit on hold in a scanned code or inside it, or
 * undefined. With `destGln`, holds that allow that destination are passed over.
 */
export function heldGoods(code, view, index, destGln) {
  if (index.size === 0) {
    return undefined;
  }
  for (const key of [code.key, ...view.descendantsOf(code.key)]) {
    const hold = holdsOn(key === code.key ? code : { key }, view, index).find(
      ({ allowedGlns }) => !allowedGlns.includes(destGln),
    );
    if (hold) {
      return { key, hold };
    }
  }
  return undefined;
}
