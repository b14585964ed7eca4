// What the digit row types, unshifted, on French and Belgian, Czech and
// Slovak, and Lithuanian layouts; and shifted, on a US one.
const DIGIT_ROWS = [
  /[à&é"'(\-§è_!ç]{8}/i,
  /[é+ěľščřťžýáí]{8}/i,
  /[ąčęėįšųū90]{8}/i,
  /[)!@#$%^&*(]{8}/,
];

const SIGNS = [
  // Greek, Cyrillic, Hebrew, Arabic or Thai letters.
  /[\u0370-\u06ff\u0e00-\u0e7f]/,
  // A symbology identifier with another character for its bracket.
  /^[^\w\]](C1|d2|Q3|e0)\d\d/,
  // One with Caps Lock on, which also changes the serial.
  /^\](c1|D2|q3)\d\d/,
  // A URL with other characters for its colon and slashes.
  /^https?[^:s]([^\w\s])\1/,
];

/** Whether refused text looks like keys typed through the wrong layout. */
export const showsWrongLayout = text =>
  SIGNS.some(sign => sign.test(text)) ||
  (!/\d{8}/.test(text) && DIGIT_ROWS.some(row => row.test(text)));
