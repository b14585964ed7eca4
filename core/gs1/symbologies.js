import { readBracketed } from './bracketed.js';
import { endsInCheckDigit } from './checkDigit.js';
import { readDigitalLink } from './digitalLink.js';
import { GS, readElementString } from './elementString.js';
import { refusal } from './refusal.js';
import {
  GTIN_LENGTHS,
  readEan13,
  readEan8,
  readGtin,
  readItf,
  readUpcE,
  readWithAddOn,
} from './retail.js';
import { readUrn } from './urn.js';

const LONGEST_RETAIL = Math.max(...GTIN_LENGTHS);

/** The content of a symbol that can hold any text. */
function readText(text, today) {
  switch (text[0]) {
    case '(':
      return readBracketed(text, today);
    case 'h':
    case 'H':
      return readDigitalLink(text, today);
    case 'u':
    case 'U':
      return readUrn(text);
    default:
      return readElementString(text, today);
  }
}

/**
 * With no symbology known, a number of a GTIN's length is a GTIN. If it then
 * fails, it is refused: reading it as a lot or serial would hide the fault.
 */
function readUnknown(text, today) {
  if (!GTIN_LENGTHS.includes(text.length) || !/^\d+$/.test(text)) {
    return readText(text, today);
  }
  const isCutShort =
    text.length === 14 && text.startsWith('01') && !endsInCheckDigit(text);
  return isCutShort ? refusal('bad_length', '01') : readGtin(text);
}

const readForeign = () => refusal('not_gs1');

/** By camera-kit's codeFormat, on Android and iOS. */
const BY_FORMAT = new Map([
  ['code-128', readText],
  ['data-matrix', readText],
  ['qr', readText],
  ['aztec', readText],
  ['pdf-417', readText],
  ['ean-8', readEan8],
  ['ean-13', readEan13],
  ['upc-a', readEan13],
  ['upc-e', readUpcE],
  ['itf', readItf],
  ['itf-14', readItf],
  ['interleaved-2of5', readItf],
  ['code-39', readForeign],
  ['code-39-mod-43', readForeign],
  ['code-93', readForeign],
  ['codabar', readForeign],
]);

/** By ISO/IEC 15424 symbology identifier. */
const BY_IDENTIFIER = new Map(
  [
    [']C0 ]C1 ]e0 ]J0 ]J1 ]L0 ]L2 ]z0 ]z1', readText],
    [']d1 ]d2 ]d4 ]d5 ]Q1 ]Q2 ]Q3 ]Q4', readText],
    // EAN-13 and UPC-A too. EAN-8 has its own, so 8 digits here are a UPC-E.
    [']E0', readUpcE],
    [']E3', readWithAddOn],
    [']E4', readEan8],
    [']I0 ]I1', readItf],
  ].flatMap(([names, read]) => names.split(' ').map(name => [name, read])),
);

/** Reads text in the way that its identifier, or else its format, calls for. */
export function readSymbol(text, format, today) {
  const first = text[0];
  // Most labels start with a key's AI, and are spared the tests below.
  if (
    first === '0' &&
    text.length > LONGEST_RETAIL &&
    (!format || BY_FORMAT.get(format) === readText)
  ) {
    return readElementString(text, today);
  }
  if (first === ']') {
    const read = BY_IDENTIFIER.get(text.slice(0, 3)) ?? readForeign;
    return read(text.slice(3), today);
  }
  if (first === 'C' && text[1] === '1') {
    return readElementString(text.slice(2), today);
  }
  if (first === GS) {
    return readElementString(text, today);
  }
  return (BY_FORMAT.get(format) ?? readUnknown)(text, today);
}
