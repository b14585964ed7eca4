export const MAX_CODES_PER_EVENT = 100000;

/** The longest chain of containers, counting the innermost code. */
export const MAX_NESTING = 32;

export const MAX_DOC_NUMBER_LENGTH = 64;
export const MAX_REASON_LENGTH = 500;
export const MAX_PICK_QUANTITY = 1000000;
export const MAX_DIAGNOSTICS_BYTES = 50 * 1024 * 1024;

/** An event dated further ahead than this is ordered at its arrival. */
export const MAX_CLOCK_LEAD_MS = 5 * 60 * 1000;

export const DAY_MS = 24 * 60 * 60 * 1000;

/** GS1 lets an SSCC be issued again after a year. */
export const SSCC_REISSUE_MS = 365 * DAY_MS;

/** How long a phone keeps codes that have left its location. */
export const SHIPPED_RETENTION_MS = 90 * DAY_MS;
