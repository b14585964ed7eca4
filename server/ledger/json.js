import { sql } from 'kysely';

// Turning a JSON array into rows, each with a column `value`, and rows into the
// text of an array are all that SQLite and PostgreSQL spell differently.
const SPELLINGS = {
  sqlite: {
    elements: json => sql`json_each(${json})`,
    texts: json => sql`json_each(${json})`,
    gathered: columns => sql`json_group_array(json_array(${columns}))`,
  },
  postgres: {
    elements: json => sql`jsonb_array_elements(cast(${json} as jsonb))`,
    texts: json => sql`jsonb_array_elements_text(cast(${json} as jsonb))`,
    gathered: columns =>
      sql`coalesce(cast(json_agg(json_build_array(${columns})) as text), '[]')`,
  },
};

export const jsonRows = dialect => SPELLINGS[dialect];

/**
 * Folds neighbouring rows that agree on `fields` into `[...values, keys]`. The
 * codes of one event mostly agree, so this is far smaller than a row for each.
 */
export function toRuns(rows, fields) {
  const runs = [];
  let last;
  let keys;
  for (const row of rows) {
    if (!last || fields.some(field => row[field] !== last[field])) {
      last = row;
      keys = [];
      runs.push([...fields.map(field => row[field] ?? null), keys]);
    }
    keys.push(row.key);
  }
  return runs;
}

export function fromRuns(runs, fields) {
  const rows = [];
  for (const run of runs) {
    const shared = Object.fromEntries(
      fields.map((field, at) => [field, run[at]]),
    );
    run[fields.length].forEach(key => rows.push({ key, ...shared }));
  }
  return rows;
}
