export const MAX_ALTERNATE_GTINS = 50;
export const MAX_PICK_LINES = 1000;
export const MAX_INVITATION_DAYS = 90;

// Keeps a statement under both databases' limits on bound values.
export const ROWS_PER_STATEMENT = 1000;
