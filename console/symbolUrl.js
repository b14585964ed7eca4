import { drawingSVG } from 'bwip-js/browser';

/** The `src` of an image of a barcode. `symbology` is one of bwip-js's functions. */
export const symbolUrl = (symbology, options) =>
  `data:image/svg+xml,${encodeURIComponent(symbology(options, drawingSVG()))}`;
