export { epcisDocument, epcisQueryDocument } from './documents.js';
export * from './events.js';
export * from './records.js';
