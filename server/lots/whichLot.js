import { folded } from '../../core/folded.js';
import { gtinsOf, productOf, searchProducts } from '../company/products.js';
import { invalid } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { looksLikeLabel, readCode } from '../input/readCode.js';
import { readGtin, readLot } from '../input/values.js';
import { readStock } from '../ledger/stockTable.js';
import { totalsInside } from '../reports/stockTotals.js';

async function productNamed(app, tenantId, text) {
  const found = await searchProducts(app, tenantId, text);
  const exact = found.filter(({ name }) => folded(name) === folded(text));
  const [product, other] = exact.length > 0 ? exact : found;
  if (!product || other) {
    throw invalid(
      product
        ? `Both ${quoted(product.name)} and ${quoted(other.name)} match. Give more of the name, or the GTIN.`
        : `No product matches ${quoted(text)}.`,
      'code',
    );
  }
  return { gtin: product.gtin };
}

/** What is on record for a label comes before what it says, since stock is traced by that. */
async function labelled(app, tenantId, text) {
  const reading = readCode(app, 'code', text);
  const [entry] = await app.ledger.read(tenantId, scope =>
    readStock(scope, [reading.key]),
  );
  const gtin = reading.gtin ?? entry?.contentGtin ?? reading.contentGtin;
  return gtin
    ? { gtin, lot: entry?.lot ?? reading.lot }
    : onlyLotInside(app, tenantId, reading.key);
}

async function onlyLotInside(app, tenantId, key) {
  const lots = await app.ledger.read(tenantId, scope =>
    totalsInside(scope, key),
  );
  if (new Set(lots.map(({ gtin, lot }) => `${gtin} ${lot}`)).size !== 1) {
    throw invalid(
      lots.length > 0
        ? 'This container holds several lots. Look it up under Code history, and choose one.'
        : 'No goods are known to be in this container.',
      'code',
    );
  }
  return lots[0];
}

/** `{ gtin, name, gtins, lot }`, from a `gtin` or from a `code`, which is a label or a name. */
export async function whichLot(app, tenantId, { code, gtin = '', lot = '' }) {
  const find = looksLikeLabel(code ?? '') ? labelled : productNamed;
  const given = code
    ? await find(app, tenantId, code)
    : { gtin: readGtin('gtin', gtin) };
  // The form may still hold the last lot when the next label is scanned.
  if (given.lot && lot.trim() && given.lot !== lot.trim()) {
    throw invalid(
      `This label is of lot ${quoted(given.lot)}. Clear the lot to trace that one.`,
      'lot',
    );
  }
  const product = await productOf(app, tenantId, given.gtin);
  return {
    gtin: product.gtin,
    name: product.name,
    gtins: gtinsOf(product),
    lot: readLot('lot', given.lot || lot),
  };
}
