import fc from 'fast-check';
import { OPERATION_NAMES } from '../index.js';
import {
  DESTROYED,
  ELSEWHERE,
  item,
  SHIPPED,
  SOAP,
  sscc,
  stocked,
  TEA,
  TEA_CARTON,
  TEA_PROMOTION,
} from './goods.js';

const KEYS = [
  ...[1, 2, 3, 4].map(sscc),
  ...[TEA_CARTON, TEA_CARTON, TEA, TEA, TEA, TEA_PROMOTION, SOAP, SOAP].map(
    (gtin, serial) => item(serial, gtin),
  ),
];
const UNKNOWN = [sscc(9), item('new')];

const place = fc.record({
  parentAt: fc.nat(7),
  fields: fc.constantFrom({}, {}, {}, ELSEWHERE, SHIPPED, DESTROYED),
  expiry: fc.constantFrom(null, null, '2020-01-01'),
});

/** Any forest of the keys, with each code where its container is. */
const stocks = fc.tuple(...KEYS.map(() => place)).map(places => {
  const entries = [];
  places.forEach(({ parentAt, fields, expiry }, at) => {
    const parent = entries[parentAt];
    const where = parent
      ? { state: parent.state, siteGln: parent.siteGln }
      : fields;
    if (parent) {
      parent.contentsKnown = true;
    }
    entries.push(...stocked(KEYS[at], { ...where, expiry }, parent?.key));
  });
  return entries;
});

const quantity = fc.integer({ min: 1, max: 4 });

/** Options for `draftOf`, with the operation and the labels to scan in it. */
export const shifts = fc.record({
  op: fc.constantFrom('aggregation', 'shipment', ...OPERATION_NAMES),
  siteType: fc.constantFrom('warehouse', 'factory'),
  stock: stocks,
  stillInside: fc.boolean(),
  list: fc.dictionary(fc.constantFrom(TEA, TEA_CARTON, SOAP), quantity),
  config: fc.record({
    maxUnitsPerEvent: fc.constantFrom(1, 3, 1000, 1000),
    strictPicking: fc.boolean(),
  }),
  labels: fc.array(fc.constantFrom(...KEYS, ...UNKNOWN), {
    maxLength: 16,
    size: 'max',
  }),
});
