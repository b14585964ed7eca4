import { OPERATION_NAMES } from './operations.js';

export const DEFAULT_CONFIG = {
  maxUnitsPerEvent: 1000,
  manualEntryAllowed: true,
  strictPicking: false,
  autoNextOnComplete: false,
  docNumberPattern: '{op}-{date}-{seq}',
  enabledOps: OPERATION_NAMES,
  companyPrefixes: [],
};
