import { XmlDocument, XsdValidator } from 'libxml2-wasm';
import { xmlRegisterFsInputProviders } from 'libxml2-wasm/lib/nodejs.mjs';
import {
  readReference,
  referencePath,
} from '../../../core/gs1/testing/reference.js';

const SCHEMA = 'epcis/xsd-1.2/EPCglobal-epcis-1_2.xsd';

let schema;
let validator;

/** Throws unless the text passes GS1's schema for EPCIS 1.2. */
export function assertFitsXmlSchema(text) {
  if (!validator) {
    // The schema imports the files beside it.
    xmlRegisterFsInputProviders();
    schema = XmlDocument.fromString(readReference(SCHEMA), {
      url: referencePath(SCHEMA),
    });
    validator = XsdValidator.fromDoc(schema);
  }
  validator.validate(XmlDocument.fromString(text));
}

/** The text of each element with a local name, as an XML parser reads it. */
export const textsIn = (text, name) =>
  XmlDocument.fromString(text)
    .find(`//*[local-name()="${name}"]`)
    .map(element => element.content);
