import {
  ELSEWHERE,
  item,
  SHIPPED,
  sscc,
  stocked,
  TEA,
} from '../testing/goods.js';
import { draftOf, results } from '../testing/scanning.js';

const [LOOSE, PACKED, GONE, ARRIVED, NEW] = [1, 2, 3, 4, 5].map(n => item(n));
const [CASE, NEW_CASE, PALLET, TOTE] = [1, 2, 3, 4].map(sscc);
const stock = [
  ...stocked(LOOSE),
  ...stocked([CASE, PACKED]),
  ...stocked(GONE, SHIPPED),
  ...stocked([PALLET, TOTE], SHIPPED),
  ...stocked(ARRIVED, ELSEWHERE),
];

const resultOf = (op, text, fields) =>
  results(draftOf(op, { stock, ...fields }), text)[0];

test.each([
  ['receipt', 'a new code', NEW, 'accept'],
  ['receipt', 'a code in transit', GONE, 'accept'],
  ['receipt', 'a code in stock elsewhere', ARRIVED, 'accept'],
  ['receipt', 'a code in stock', LOOSE, 'already_in_stock'],
  ['receipt', 'a code without its container', TOTE, 'accept'],
  ['return', 'a shipped code', GONE, 'accept'],
  ['shipment', 'a code in stock', LOOSE, 'accept'],
  ['shipment', 'an unknown code', NEW, 'not_in_stock'],
  ['shipment', 'a shipped code', GONE, 'not_in_stock'],
  ['shipment', 'a code at its destination', ARRIVED, 'at_destination'],
  ['shipment', 'a code without its container', PACKED, 'accept'],
  ['destruction', 'an unknown code', NEW, 'not_in_stock'],
  ['destruction', 'a code without its container', PACKED, 'accept'],
  ['inventory', 'a code without its container', PACKED, 'accept'],
  ['inventory', 'a shipped code', GONE, 'not_in_stock'],
  ['aggregation', 'a new parent', NEW_CASE, 'accept'],
  ['aggregation', 'a returned parent', TOTE, 'not_in_stock'],
])('%s of %s', (op, _, key, result) => {
  expect(resultOf(op, key)).toBe(result);
});

test.each([
  ['a new code', 'factory', NEW, 'accept'],
  ['a new code', 'warehouse', NEW, 'not_in_stock'],
  ['a shipped code', 'factory', GONE, 'not_in_stock'],
  ["another case's code", 'warehouse', PACKED, 'accept'],
])('packing %s at a %s', (_, siteType, key, result) => {
  expect(resultOf('aggregation', key, { parentKey: NEW_CASE, siteType })).toBe(
    result,
  );
});

test.each([
  ['its own child', CASE, PACKED, 'accept'],
  ['a code that it does not hold', CASE, LOOSE, 'not_in_parent'],
  ['any code, when its contents are unknown', NEW_CASE, NEW, 'accept'],
])('unpacking from a case %s', (_, parentKey, key, result) => {
  expect(resultOf('disaggregation', key, { parentKey })).toBe(result);
});

test.each([
  ['260614', 'expired'],
  ['260615', 'accept'],
  ['260600', 'accept'],
  ['260500', 'expired'],
])('on 15 June 2026, expiry %s gives %s', (expiry, result) => {
  expect(resultOf('receipt', `01${TEA}17${expiry}21N`)).toBe(result);
});

test('an expiry that stock knows warns when the label has none', () => {
  const old = stocked(LOOSE, { expiry: '2026-06-14' });
  expect(resultOf('shipment', LOOSE, { stock: old })).toBe('expired');
});
