export { labelOf } from './bracketed.js';
export { checkDigit, hasCheckDigit, isGln } from './checkDigit.js';
export { isSscc, partsOf, sgtinKey } from './keys.js';
export { hasSeparator, layoutOf, readWarily } from './lostSeparator.js';
export { MAX_SCAN_LENGTH, readScan } from './readScan.js';
export { judgeScanner, SCANNER_TEST } from './scannerTest.js';
export { epcUri, glnUri, keyFromUri } from './uris.js';
