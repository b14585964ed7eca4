import { item, sscc } from '../../ledger/testing/events.js';

export const [A, B, C] = [item('A&<>"\''), item('B'), item('C', 1)];
export const [BOX, PALLET] = [sscc(1), sscc(2)];
export const LOT = 'L&1<b>"\'';
export const EXPIRY = '2039-06-30';

const START = Date.now();

/** One of the last hundred minutes. */
export const minute = count => START - (100 - count) * 60000;

/**
 * The factory makes a box of A and B. The warehouse buys C, puts it and the box
 * on a pallet, and ships that, with any `also`, in minute 10. Gives the shipment's id.
 */
export async function shipPallet(
  seller,
  customer,
  { also = [], ...options } = {},
) {
  const { factory, warehouse, record } = seller;
  const label = () => ({ lot: LOT, expiry: EXPIRY });
  await record(factory, 'aggregation', [A, B], {
    at: minute(1),
    parent: BOX,
    label,
  });
  await record(factory, 'shipment', [BOX], {
    at: minute(2),
    to: warehouse.location.gln,
  });
  await record(warehouse, 'receipt', [BOX], {
    at: minute(3),
    to: factory.location.gln,
  });
  await record(warehouse, 'receipt', [C], { at: minute(4), label });
  await record(warehouse, 'aggregation', [BOX, C], {
    at: minute(5),
    parent: PALLET,
  });
  return record(warehouse, 'shipment', [PALLET, ...also], {
    at: minute(10),
    to: customer.gln,
    docNumber: 'SHP/1',
    orderNumber: 'PO-7',
    ...options,
  });
}
