import { hasCheckDigit } from '../../core/gs1/index.js';
import { MAX_PICK_QUANTITY, MAX_REASON_LENGTH } from '../../core/limits.js';
import { invalid } from '../errors.js';
import { quoted } from './quoted.js';

// Readers of one typed or imported value. Each takes the field's name and its
// text, and returns the stored form or throws the cause.

export const MAX_NAME_LENGTH = 200;

const SCIENTIFIC = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const ROUNDED =
  'may have been rounded by a spreadsheet: format the column as text and enter it again';
const WHOLE_NUMBER =
  /^\+?(?<digits>\d+|\d{1,3}(?<group>[\s,.'’])\d{3}(?:\k<group>\d{3})*)(?:(?<point>[.,])0+)?$/;

// Spreadsheets keep digits as text with a leading apostrophe or ="...".
const unwrapped = text => text.trim().replace(/^'|^="|"$/g, '');

/** The digits of a whole number, which may have thousands marks and a fraction of zeros. */
function wholeDigits(text) {
  const { digits, group, point } =
    WHOLE_NUMBER.exec(unwrapped(text))?.groups ?? {};
  return point && point === group ? undefined : digits?.replace(/\D/g, '');
}

const digitsOf = text =>
  wholeDigits(text) ?? unwrapped(text).replace(/[\s-]/g, '');

const identifierReader = (kind, shortest, length) => (field, text) => {
  const refusal = cause => invalid(`${kind} ${quoted(text)} ${cause}.`, field);
  const digits = digitsOf(text);
  if (digits === '') {
    throw invalid(`The ${kind} is missing.`, field);
  }
  if (SCIENTIFIC.test(digits)) {
    throw refusal(ROUNDED);
  }
  if (!/^\d+$/.test(digits)) {
    throw refusal('may hold only digits');
  }
  if (digits.length < shortest || digits.length > length) {
    throw refusal(`has too ${digits.length > length ? 'many' : 'few'} digits`);
  }
  if (Number(digits) === 0) {
    throw refusal('is only zeros');
  }
  const padded = digits.padStart(length, '0');
  if (!hasCheckDigit(padded)) {
    throw refusal('has a wrong check digit');
  }
  return padded;
};

// The shortest lengths allow for leading zeros that a spreadsheet dropped.
export const readGtin = identifierReader('GTIN', 7, 14);
export const readGln = identifierReader('GLN', 9, 13);

export function readGtins(field, text) {
  const isOne = part => wholeDigits(part) || SCIENTIFIC.test(part.trim());
  return text
    .split(/[;|/\n]/)
    .flatMap(part => (isOne(part) ? part : unwrapped(part).split(/[\s,]+/)))
    .filter(Boolean)
    .map(part => readGtin(field, part));
}

export function readQuantity(field, text) {
  const refusal = cause => invalid(`Quantity ${quoted(text)} ${cause}.`, field);
  const value = unwrapped(text);
  if (SCIENTIFIC.test(value)) {
    throw refusal(ROUNDED);
  }
  if (/^\+?\d{1,3}[.,]\d{3}$/.test(value)) {
    throw refusal('could be thousands or a fraction: write digits only');
  }
  const quantity = Number(wholeDigits(text) ?? 0);
  if (quantity < 1 || quantity > MAX_PICK_QUANTITY) {
    throw refusal(`must be a whole number from 1 to ${MAX_PICK_QUANTITY}`);
  }
  return quantity;
}

export function readName(field, text) {
  const name = text.normalize().replace(/\s+/g, ' ').trim();
  if (name === '') {
    throw invalid('The name is missing.', field);
  }
  if (name.length > MAX_NAME_LENGTH) {
    throw invalid(`A name has ${MAX_NAME_LENGTH} characters at most.`, field);
  }
  if (/[\p{Cc}\uFFFD]/u.test(name)) {
    throw invalid(`${quoted(name)} holds an unreadable character.`, field);
  }
  return name;
}

export function readLot(field, text) {
  const lot = text.trim();
  if (lot === '' || lot.length > MAX_NAME_LENGTH) {
    throw invalid('Give the lot as it is printed on the label.', field);
  }
  return lot;
}

/** A reason or a note, which `field` names. */
export function readRemark(field, text) {
  const remark = text.trim();
  if (remark === '') {
    throw invalid(`A ${field} is needed.`, field);
  }
  if (remark.length > MAX_REASON_LENGTH) {
    throw invalid(
      `A ${field} has ${MAX_REASON_LENGTH} characters at most.`,
      field,
    );
  }
  return remark;
}
