export const MAX_CSV_BYTES = 1024 * 1024;
export const PAGE_SIZE = 100;
export const MAX_ALTERNATE_GTINS = 50;
export const MAX_PICK_LINES = 1000;
export const MAX_INVITATION_DAYS = 90;

// Keeps a statement under both databases' limits on bound values.
export const ROWS_PER_STATEMENT = 1000;
