import { unescape as unescapeQuery } from 'node:querystring';
import { checkDigit, hasCheckDigit, isGln } from '../../../core/gs1/index.js';

/** A word of GS1's vocabulary, from its bare form, its URN or its web address. */
export const wordOf = term =>
  term
    ?.replace(/^urn:epcglobal:cbv:\w+:|^(cbv:|https?:.*\/(cbv|voc)\/)\w+-/i, '')
    .toLowerCase();

function withCheckDigit(digits, length) {
  return digits.length === length - 1 ? digits + checkDigit(digits) : undefined;
}

/** The GLN of a place or party. An extension, such as a dock door's, is dropped. */
export function glnOf(uri = '') {
  const urn = /^urn:epc:id:[sp]gln:(\d+)\.(\d*)(\.|$)/i.exec(uri);
  if (urn) {
    return withCheckDigit(urn[1] + urn[2], 13);
  }
  const gln = /^(?:https?:.*\/41[47]\/)?(\d{13})(?:$|[/?])/i.exec(uri)?.[1];
  return isGln(gln) ? gln : undefined;
}

/** The GTIN of a class of goods. */
export function gtinOf(uri = '') {
  const urn = /^urn:epc:(?:idpat:sgtin|class:lgtin):(\d+)\.(\d)(\d*)\./i.exec(
    uri,
  );
  if (urn) {
    return withCheckDigit(urn[2] + urn[1] + urn[3], 14);
  }
  const gtin = /^https?:.*\/01\/(\d{14})(?:$|[/?])/i.exec(uri)?.[1];
  return hasCheckDigit(gtin) ? gtin : undefined;
}

const DOCUMENT_NUMBER =
  /^(?:urn:epcglobal:cbv:bt:[\d.]*:|urn:epc:id:gdti:\d+\.\d*\.|https?:.*\/)(.+)$/i;

/** The number that people know a document by, from its URI. */
export const numberOf = uri =>
  // Unlike decodeURIComponent, this leaves a stray % as it is.
  unescapeQuery(DOCUMENT_NUMBER.exec(uri)?.[1] ?? uri).replaceAll('\0', '');

function isRealDay(day) {
  const time = Date.parse(day);
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(day);
}

const DAY = /^(\d{4})-(\d\d)-(\d\d)(?:$|[TZ +-])/;

/** A date as YYYY-MM-DD, or undefined. As on a label, day 00 is the month's last. */
export function dayOf(text) {
  const [, year, month, day] = DAY.exec(text) ?? [];
  return (day === '00' ? [31, 30, 29, 28] : [day])
    .map(each => `${year}-${month}-${each}`)
    .find(isRealDay);
}

export const isZoneOffset = text => /^[+-](0\d|1[0-4]):[0-5]\d$/.test(text);

const TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(\.\d+)? ?(Z|[+-]\d\d:?\d\d)?$/i;

/**
 * Milliseconds, with any finer part as a fraction, or NaN. A time with no zone
 * of its own is in the event's.
 */
export function timeOf(text, zoneOffset) {
  const [, day, clock, fraction = 0, zone = zoneOffset] = TIME.exec(text) ?? [];
  return zone && isRealDay(day)
    ? Date.parse(`${day}T${clock}${zone}`) + Math.round(fraction * 1e6) / 1e3
    : NaN;
}
