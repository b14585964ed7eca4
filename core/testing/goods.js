import { checkDigit, sgtinKey, StockView } from '../index.js';

const checked = digits => digits + checkDigit(digits);

export const HERE = checked('952114100001');
export const THERE = checked('952114100002');

export const TEA = checked('0952114100010');
export const TEA_PROMOTION = checked('0952114100011');
export const TEA_CARTON = checked('1952114100010');
export const SOAP = checked('0952114100020');
export const PRODUCTS = [
  { gtin: TEA, altGtins: [TEA_PROMOTION] },
  { gtin: TEA_CARTON, altGtins: [] },
  { gtin: SOAP, altGtins: [] },
];

export const item = (serial, gtin = TEA) => sgtinKey(gtin, String(serial));
export const sscc = n =>
  '00' + checked('09521141' + String(n).padStart(9, '0'));

export const ELSEWHERE = { siteGln: THERE };
export const SHIPPED = { state: 'shipped', siteGln: null };
export const DESTROYED = { state: 'destroyed', siteGln: null };

/** Entries for a key, or for `[container, ...contents]`. In stock here by default. */
export function stocked(tree, fields, parentKey = null) {
  const [key, ...contents] = [tree].flat();
  const entry = {
    key,
    state: 'inStock',
    siteGln: HERE,
    parentKey,
    level: null,
    lot: null,
    expiry: null,
    updatedAt: 1,
    ...fields,
  };
  return [entry, ...contents.flatMap(inner => stocked(inner, fields, key))];
}

export const viewOf = (...lists) => new StockView(lists.flat());

/** Containers nested `length` deep, numbered from `first`, which is outermost. */
export const chain = (first, length) =>
  length === 1 ? sscc(first) : [sscc(first), chain(first + 1, length - 1)];
