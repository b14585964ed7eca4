// Keeps a statement under both databases' limits on bound values.
const ROWS_PER_STATEMENT = 1000;

export function* batchesOf(rows) {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    yield rows.slice(at, at + ROWS_PER_STATEMENT);
  }
}
