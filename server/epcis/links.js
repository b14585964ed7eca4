import { checkDigit, epcUri, glnUri, keyFromUri } from '../../core/index.js';

const SGLN = /^urn:epc:id:sgln:(?=[\d.]{13}\.)(\d+)\.(\d*)\.(.+)$/;

/** A unit or a place as its Digital Link, which does not depend on any prefix. */
export function asLink(uri) {
  const [, prefix, reference, extension] = SGLN.exec(uri) ?? [];
  if (prefix) {
    const link = glnUri(prefix + reference + checkDigit(prefix + reference));
    return extension === '0' ? link : `${link}/254/${extension}`;
  }
  const key = keyFromUri(uri);
  return key ? epcUri(key) : uri;
}

const TYPED_FIELDS = ['sct:docNumber', 'sct:reason'];

/** A record's JSON text, with every unit and place as a Digital Link. */
export const withLinks = body =>
  JSON.stringify(JSON.parse(body), (name, value) =>
    typeof value === 'string' &&
    value.startsWith('urn:epc:id:') &&
    !TYPED_FIELDS.includes(name)
      ? asLink(value)
      : value,
  );
