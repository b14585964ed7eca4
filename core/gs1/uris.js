import { checkDigit, endsInCheckDigit } from './checkDigit.js';
import { readDigitalLink } from './digitalLink.js';
import { isSscc, sgtinKey } from './keys.js';
import { escapeForLink, escapeForUrn } from './percent.js';
import { MAX_SCAN_LENGTH } from './readScan.js';
import { MAX_PREFIX_LENGTH, MIN_PREFIX_LENGTH, readUrn } from './urn.js';

const RESOLVER = 'https://id.gs1.org';

/** The longest company prefix that stands at `at` and fits a URN, or ''. */
function prefixAt(digits, at, prefixes) {
  let longest = '';
  for (const prefix of prefixes) {
    if (
      prefix.length > longest.length &&
      prefix.length >= MIN_PREFIX_LENGTH &&
      prefix.length <= MAX_PREFIX_LENGTH &&
      digits.startsWith(prefix, at)
    ) {
      longest = prefix;
    }
  }
  return longest;
}

/** A unit's EPC URN if its company prefix is known, else its Digital Link. */
export function epcUri(key, prefixes = []) {
  const prefix = prefixAt(key, 3, prefixes);
  if (!prefix) {
    return isSscc(key)
      ? `${RESOLVER}/00/${key.slice(2)}`
      : `${RESOLVER}/01/${key.slice(2, 16)}/21/${escapeForLink(key.slice(18))}`;
  }
  const rest = 3 + prefix.length;
  return isSscc(key)
    ? `urn:epc:id:sscc:${prefix}.${key[2]}${key.slice(rest, 19)}`
    : `urn:epc:id:sgtin:${prefix}.${key[2]}${key.slice(rest, 15)}.${escapeForUrn(key.slice(18))}`;
}

export function glnUri(gln, prefixes = []) {
  const prefix = prefixAt(gln, 0, prefixes);
  return prefix
    ? `urn:epc:id:sgln:${prefix}.${gln.slice(prefix.length, 12)}.0`
    : `${RESOLVER}/414/${gln}`;
}

const PLAIN_URN = /^urn:epc:id:sgtin:\d{6,12}\.\d{1,7}\.[\w-]{1,20}$/;
const PLAIN_LINK = /^https:\/\/id\.gs1\.org\/01\/\d{14}\/21\/[\w-]{1,20}$/;

/**
 * A short cut for the bulk of an upload: an SGTIN as epcUri writes it, with
 * nothing escaped. Its parts then stand at fixed places.
 */
function plainKey(uri) {
  if (PLAIN_URN.test(uri) && uri[31] === '.') {
    const dot = uri.indexOf('.');
    const digits = uri[dot + 1] + uri.slice(17, dot) + uri.slice(dot + 2, 31);
    return sgtinKey(digits + checkDigit(digits), uri.slice(32));
  }
  if (PLAIN_LINK.test(uri)) {
    const gtin = uri.slice(22, 36);
    return endsInCheckDigit(gtin) ? sgtinKey(gtin, uri.slice(40)) : undefined;
  }
  return undefined;
}

/** The key of a valid SGTIN or SSCC in either URI form, or undefined. */
export function keyFromUri(uri) {
  if (typeof uri !== 'string' || uri.length > MAX_SCAN_LENGTH) {
    return undefined;
  }
  return (
    plainKey(uri) ?? (/^u/i.test(uri) ? readUrn(uri) : readDigitalLink(uri)).key
  );
}
