import { sgtinKey } from '../../core/index.js';
import { LOCATIONS, PRODUCTS, sampleSscc } from '../../server/demo/sample.js';

export const FACTORY = LOCATIONS.factory.name;
export const WAREHOUSE = LOCATIONS.warehouse.name;
export const DISTRIBUTION = LOCATIONS.distribution.name;

/** A GS1 DataMatrix label of the sample company's first product. */
export function item(serial, gtin = PRODUCTS[0].gtin) {
  return {
    name: serial,
    key: sgtinKey(gtin, serial),
    printed: `(01)${gtin}(21)${serial}(10)LB42`,
    elementString: `01${gtin}10LB42~21${serial}`,
    symbology: 'dataMatrix',
  };
}

/** A GS1-128 label of a case or pallet. */
export function container(reference) {
  const sscc = sampleSscc(3, reference);
  return {
    name: sscc,
    key: `00${sscc}`,
    printed: `(00)${sscc}`,
    elementString: `00${sscc}`,
    symbology: 'gs1128',
  };
}

/** A container's label with a wrong check digit. */
export const misprinted = label => ({
  ...label,
  printed: label.printed.replace(/\d$/, digit => (Number(digit) + 1) % 10),
});

/** The retail barcode of the first product, which has no serial. */
export const productBarcode = () => ({
  printed: PRODUCTS[0].gtin.slice(1),
  symbology: 'ean13',
});
