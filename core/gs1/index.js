export { labelOf } from './bracketed.js';
export { checkDigit, hasCheckDigit, isGln } from './checkDigit.js';
export { isSscc, partsOf, sgtinKey } from './keys.js';
export { MAX_SCAN_LENGTH, readScan } from './readScan.js';
export { epcUri, glnUri, keyFromUri } from './uris.js';
