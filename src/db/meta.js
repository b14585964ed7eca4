import { replaceRows } from './sql.js';

/** Single values: the pull's cursor, the clock's offset and the like. */
export async function readMeta(db) {
  const rows = await db.query('SELECT name, value FROM meta', []);
  return Object.fromEntries(rows.map(row => [row.name, JSON.parse(row.value)]));
}

export const writeMeta = values =>
  replaceRows(
    'meta',
    ['name', 'value'],
    Object.entries(values).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]),
  );
