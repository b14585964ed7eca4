import { partsOf } from '../../core/index.js';
import {
  commissioning,
  container,
  fileOf,
  packing,
  shipping,
  unit,
} from '../../server/deliveries/testing/files.js';

const HOUR_MS = 60 * 60 * 1000;

// Neither kind of label has a lot or a date: only the file gives those.
export function labelFor(key) {
  const { sscc, gtin, serial } = partsOf(key);
  return {
    key,
    name: sscc ?? serial,
    printed: sscc ? `(00)${sscc}` : `(01)${gtin}(21)${serial}`,
    elementString: key,
    symbology: sscc ? 'gs1128' : 'dataMatrix',
  };
}

const keysOf = labels => labels.map(label => label.key);

/** A supplier's two pallets, each of two `cases` of two `items`. */
export const PALLETS = [10, 20].map(pallet => ({
  ...labelFor(container(pallet)),
  cases: [pallet + 1, pallet + 2].map(box => ({
    ...labelFor(container(box)),
    items: ['A', 'B'].map(letter => labelFor(unit(`S${box}${letter}`))),
  })),
}));

export const DESPATCH = { despatch: 'DES-4471', order: 'PO-880' };
export const BATCH = { lot: 'SUP9', expiry: '2039-06-30' };

/** Imports the EPCIS file that announces both pallets to the warehouse. */
export function importTwoPallets(company) {
  const time = Date.now() - 2 * HOUR_MS;
  const cases = PALLETS.flatMap(pallet => pallet.cases);
  const events = [
    commissioning(time - 3, keysOf(cases.flatMap(box => box.items)), BATCH),
    ...cases.map(box => packing(time - 2, box.key, keysOf(box.items))),
    ...PALLETS.map(one => packing(time - 1, one.key, keysOf(one.cases))),
    shipping(time, keysOf(PALLETS), DESPATCH),
  ];
  return company.adminPost(
    '/deliveries/import',
    JSON.parse(fileOf(events, { format: 'json' })),
  );
}
