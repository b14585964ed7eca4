import { chunksOf } from '../../core/chunks.js';

// Keeps a statement under both databases' limits on bound values.
const ROWS_PER_STATEMENT = 1000;

/** The rows of a query whose `column` has one of any number of values. */
export async function selectAmong(query, column, values) {
  const found = [];
  for (const batch of chunksOf([...new Set(values)], ROWS_PER_STATEMENT)) {
    found.push(await query.where(column, 'in', batch).execute());
  }
  return found.flat();
}

/** Inserts any number of rows. One whose `key` columns are taken sets the `updated` ones. */
export async function upsertRows(db, table, rows, { key, updated }) {
  const fromNewRow = eb =>
    Object.fromEntries(updated.map(name => [name, eb.ref(`excluded.${name}`)]));
  for (const batch of chunksOf(rows, ROWS_PER_STATEMENT)) {
    await db
      .insertInto(table)
      .values(batch)
      .onConflict(conflict => conflict.columns(key).doUpdateSet(fromNewRow))
      .execute();
  }
}
