import { readingOf } from './reading.js';
import { refusal } from './refusal.js';

/** The UPC-A that an 8-digit UPC-E stands for. */
function expandUpcE(digits) {
  const mode = digits[6];
  const check = digits[7];
  if (mode <= '2') {
    return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${check}`;
  }
  if (mode <= '4') {
    const cut = Number(mode) + 1;
    return `${digits.slice(0, cut)}00000${digits.slice(cut, 6)}${check}`;
  }
  return `${digits.slice(0, 6)}0000${mode}${check}`;
}

const gtinReader =
  (lengths, toGtin = digits => digits) =>
  text =>
    lengths.includes(text.length)
      ? readingOf([['01', toGtin(text).padStart(14, '0')]])
      : refusal('bad_length', '01');

export const GTIN_LENGTHS = [8, 12, 13, 14];

export const readGtin = gtinReader(GTIN_LENGTHS);

export const readEan8 = gtinReader([8]);

/** iOS gives a UPC-A as 13 digits of EAN-13. */
export const readEan13 = gtinReader([12, 13]);

/** A partial read of an ITF symbol is a shorter number, and may check. */
export const readItf = gtinReader([14]);

/** Some decoders expand a UPC-E themselves. */
export const readUpcE = gtinReader([8, 12, 13], digits =>
  digits.length === 8 ? expandUpcE(digits) : digits,
);

/** The two or five digits of an add-on symbol identify no product. */
export const readWithAddOn = gtinReader([15, 18], digits =>
  digits.slice(0, 13),
);
