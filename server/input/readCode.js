import { MAX_SCAN_LENGTH, readScan } from '../../core/gs1/index.js';
import { invalid } from '../errors.js';
import { textUpTo } from '../http/schemas.js';

export const CODE = {
  ...textUpTo(MAX_SCAN_LENGTH),
  description: 'A label as scanned or typed, or its URI',
};

const CAUSES = {
  check_digit: 'its check digit is wrong',
  bad_date: 'it holds an impossible date',
  bad_length: 'a part of it is too long or too short',
  bad_character: 'it holds a character that GS1 does not allow',
  bad_pair: 'it has parts that cannot go together',
  unknown_ai: 'it has an unknown application identifier',
  keyboard_layout: "the scanner's keyboard layout is not this computer's",
  not_gs1: 'it is not a GS1 code',
};

export function readCode(app, field, text) {
  const reading = readScan(text, {
    source: 'typed',
    today: new Date(app.now()),
  });
  if (!reading.ok) {
    throw invalid(
      `This code cannot be read: ${CAUSES[reading.reason]}.`,
      field,
    );
  }
  if (reading.kind === 'details') {
    throw invalid('This code has neither a GTIN nor an SSCC.', field);
  }
  return reading;
}

/** The key of one item, case or pallet. */
export function readKey(app, field, text) {
  const { key } = readCode(app, field, text);
  if (!key) {
    throw invalid(
      'This is a product with no serial number. Search for it under Stock.',
      field,
    );
  }
  return key;
}

/** Whether a text is meant as a label, however mistyped, and not as a name or a lot. */
export const looksLikeLabel = text =>
  /^(\(0\d\)|\]|urn:|https?:|(\d ?){12}|\d{8}$)/i.test(text.trim());
