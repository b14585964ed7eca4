export { epcisDocument, epcisQueryDocument } from './documents.js';
export { epcisEventsOf, isImplied, UNPACKING_LEAD_MS } from './events.js';
