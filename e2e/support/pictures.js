import { chunksOf } from '../../core/index.js';
import { PRODUCTS } from '../../server/demo/sample.js';

/** A pallet's label as a column of three GS1-128 symbols, with the SSCC lowest. */
export const logisticLabel = (
  pallet,
  { gtin = PRODUCTS[0].gtin, count = 48, lot = 'LB42', expiry = '290630' } = {},
) => [
  { printed: `(02)${gtin}(37)${count}`, symbology: 'gs1128' },
  { printed: `(17)${expiry}(10)${lot}`, symbology: 'gs1128' },
  pallet,
];

/** Items that stand three deep, as columns. */
export const tray = items => chunksOf(items, 3);
