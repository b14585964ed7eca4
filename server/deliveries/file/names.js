import { OUR_NAMESPACE } from '../../../core/epcis/documents.js';

// The schema leaves most elements in no namespace, but some files put them all
// in the document's own.
const STRUCTURE =
  /^$|^urn:epcglobal:epcis(-query)?:xsd:|StandardBusinessDocumentHeader$/;

// GS1's vocabularies of attributes, the older one of GS1 US included.
const ATTRIBUTES =
  /^urn:epcglobal:cbv:mda|^https?:\/\/([\w-]+\.)*gs1(us)?\.org\//;
const ATTRIBUTE_NAMES = ['lotNumber', 'itemExpirationDate', 'masterData'];

/** What a prefix that the file never declares is taken to mean. */
export const undeclaredNamespace = prefix =>
  prefix === 'sct' ? OUR_NAMESPACE : 'urn:epcglobal:cbv:mda';

/** A name free of the file's own prefixes, or undefined for a vendor's extension. */
export function nameIn(namespace, local) {
  if (STRUCTURE.test(namespace)) {
    return local;
  }
  if (namespace === OUR_NAMESPACE) {
    return `sct:${local}`;
  }
  return ATTRIBUTES.test(namespace) && ATTRIBUTE_NAMES.includes(local)
    ? local
    : undefined;
}
