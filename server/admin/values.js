import { hasCheckDigit } from '../../core/gs1/index.js';
import { MAX_PICK_QUANTITY } from '../../core/limits.js';
import { MAX_NAME_LENGTH } from '../company/rows.js';
import { invalid } from '../errors.js';
import { quoted } from './quoted.js';

// Readers of one typed or imported value. Each takes the field's name and its
// text, and returns the stored form or throws the cause.

const SCIENTIFIC = /^\d+([.,]\d+)?e[+-]?\d+$/i;
const ROUNDED =
  'may have been rounded by a spreadsheet: format the column as text and enter it again';
const GROUPED = /^\d{1,3}(?:[\s,.'’]\d{3})+$/;
const ZERO_FRACTION = /[.,]0{1,2}$/;

// Spreadsheets keep digits as text with a leading apostrophe or ="...".
const unwrapped = text =>
  text
    .trim()
    .replace(/^'|^="|"$/g, '')
    .replace(ZERO_FRACTION, '');

const digitsOf = text => {
  const value = unwrapped(text);
  return value.replace(GROUPED.test(value) ? /\D/g : /[\s-]/g, '');
};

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
  const parts =
    GROUPED.test(unwrapped(text)) || SCIENTIFIC.test(text)
      ? [text]
      : unwrapped(text).split(/[\s,;|/]+/);
  return parts.filter(Boolean).map(part => readGtin(field, part));
}

export function readQuantity(field, text) {
  const refusal = cause => invalid(`Quantity ${quoted(text)} ${cause}.`, field);
  const value = unwrapped(text);
  if (SCIENTIFIC.test(value)) {
    throw refusal(ROUNDED);
  }
  if (/^\d{1,3}[.,]\d{3}$/.test(value)) {
    throw refusal('could be thousands or a fraction: write digits only');
  }
  const digits = GROUPED.test(value) ? value.replace(/\D/g, '') : value;
  const quantity = /^\+?\d+$/.test(digits) ? Number(digits) : 0;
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
