import { chunksOf } from '../../core/index.js';

// The oldest supported Android has SQLite 3.9: no UPSERT, no JSON functions,
// and at most 999 variables in a statement.
const MAX_VARIABLES = 999;

/** Sorts after every character that a GS1 code or lot may hold. */
export const END = '~';

export const marks = count => '?,'.repeat(count).slice(0, -1);

/** Statements that write rows, each an array of values in the columns' order. */
export function replaceRows(table, columns, rows) {
  // Binding is much of the cost, so a column with no value is left out.
  const used = Array.from(columns.keys()).filter(at =>
    rows.some(row => row[at] !== null),
  );
  const tuple = `(${marks(used.length)}),`;
  const head = `INSERT OR REPLACE INTO ${table} (${used.map(at => columns[at]).join()}) VALUES `;
  return chunksOf(rows, Math.floor(MAX_VARIABLES / used.length)).map(chunk => {
    const values = [];
    chunk.forEach(row => used.forEach(at => values.push(row[at])));
    return [head + tuple.repeat(chunk.length).slice(0, -1), values];
  });
}

/** Statements that end `head` with `IN (…)` over a list of any length. */
export const statementsIn = (head, values, params = []) =>
  chunksOf(values, MAX_VARIABLES - params.length).map(chunk => [
    `${head} IN (${marks(chunk.length)})`,
    params.concat(chunk),
  ]);

export async function selectIn(db, head, values) {
  const pages = await Promise.all(
    statementsIn(head, values).map(statement => db.query(...statement)),
  );
  return [].concat(...pages);
}
