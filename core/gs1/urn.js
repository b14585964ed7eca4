import { checkDigit } from './checkDigit.js';
import { percentDecode } from './percent.js';
import { readingOf } from './reading.js';
import { refusal } from './refusal.js';

export const MIN_PREFIX_LENGTH = 6;
export const MAX_PREFIX_LENGTH = 12;

const SGTIN = /^urn:epc:id:sgtin:(\d+)\.(\d+)\.([^]*)$/i;
const SSCC = /^urn:epc:id:sscc:(\d+)\.(\d+)$/i;
const MUST_BE_ESCAPED = /["&/<>?]/;

/** An SGTIN or SSCC as an EPC URN, which has no check digit of its own. */
export function readUrn(text) {
  const match = SGTIN.exec(text) ?? SSCC.exec(text);
  if (!match) {
    return refusal('not_gs1');
  }
  const prefix = match[1];
  const reference = match[2];
  const serial = match[3];
  const ai = serial === undefined ? '00' : '01';
  if (prefix.length < MIN_PREFIX_LENGTH || prefix.length > MAX_PREFIX_LENGTH) {
    return refusal('bad_length', ai);
  }
  const digits = reference[0] + prefix + reference.slice(1);
  const primary = [ai, digits + checkDigit(digits)];
  if (serial === undefined) {
    return readingOf([primary]);
  }
  return MUST_BE_ESCAPED.test(serial)
    ? refusal('bad_character', '21')
    : readingOf([primary, ['21', percentDecode(serial)]]);
}
