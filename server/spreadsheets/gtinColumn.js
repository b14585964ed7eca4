/** The titles of a GTIN's column, in every import that has one. */
export const GTIN_COLUMN = {
  titles: ['GTIN', 'EAN', 'UPC', 'Barcode'],
  fallbacks: [
    'GTIN code',
    'Product GTIN',
    'Código GTIN',
    'GTIN/EAN',
    'EAN/GTIN',
    'EAN/UPC',
    'UPC/EAN',
    'EAN code',
    'UPC code',
    'Código EAN',
    'Cód. EAN',
    'Barcode number',
    'Código de barras',
    'Código barras',
    'Cód. barras',
  ],
};
