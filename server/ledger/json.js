import { sql } from 'kysely';

// Sets of rows travel to and from the database as one JSON text, which is
// quicker than parameters and than the objects that a driver builds. This is
// all that SQLite and PostgreSQL spell differently.
//
// elements, texts  a JSON array as rows with a column `value`
// element          one of such a `value`, still as JSON
// gathered         rows as the text of an array of arrays
// nested           the same, from a subquery, as a value inside another array
// amongIds         follows a column: it is one of these ids
// lookUp           follows `cross join`: one look into an index for each row
//                  before it. Left to choose, PostgreSQL would hash the whole
//                  table; `offset 0` keeps it from making the lookup that join
const SPELLINGS = {
  sqlite: {
    elements: json => sql`jsonb_each(${json})`,
    element: at => `jsonb_extract(value, '$[${at}]')`,
    texts: json => sql`json_each(${json})`,
    gathered: columns => sql`json_group_array(json_array(${columns}))`,
    nested: (columns, rest) =>
      sql`json((select json_group_array(json_array(${columns})) ${rest}))`,
    amongIds: ids =>
      sql`in (select value from json_each(${JSON.stringify(ids)}))`,
    lookUp: (table, alias, test) =>
      sql`${sql.raw(`${table} ${alias}`)} on ${test}`,
  },
  postgres: {
    elements: json => sql`jsonb_array_elements(cast(${json} as jsonb))`,
    element: at => `value -> ${at}`,
    texts: json => sql`jsonb_array_elements_text(cast(${json} as jsonb))`,
    gathered: columns =>
      sql`coalesce(cast(json_agg(json_build_array(${columns})) as text), '[]')`,
    nested: (columns, rest) =>
      sql`(select coalesce(json_agg(json_build_array(${columns})), '[]') ${rest})`,
    amongIds: ids => sql`= any(cast(${`{${ids}}`} as bigint[]))`,
    lookUp: (table, alias, test, rest = sql``) =>
      sql`lateral (select * from ${sql.raw(`${table} ${alias}`)}
        where ${test} ${rest} offset 0) as ${sql.raw(alias)}`,
  },
};

export const jsonRows = dialect => SPELLINGS[dialect];

/** The rows of `select columns rest`, each as an array. */
export async function selectArrays({ db, dialect }, columns, rest) {
  const { rows } = await sql`
    select ${jsonRows(dialect).gathered(columns)} as found ${rest}
  `.execute(db);
  return JSON.parse(rows[0].found);
}

// A value comes out of JSON as text, which PostgreSQL does not take for a number.
const NUMBER_COLUMNS = new Set(
  `id code_id parent_id after_id version sequence position time until shipped_at
  moved_at updated_at handled_at elsewhere_at contents_known content_count
  levels_inside first_time last_time`.split(/\s+/),
);

const unpacked = (from, columns) =>
  columns.map((column, at) =>
    NUMBER_COLUMNS.has(column)
      ? `cast(${from} ->> ${at} as bigint) as ${column}`
      : `${from} ->> ${at} as ${column}`,
  );

/**
 * Rows for one insert. The codes of an event mostly agree on the `shared`
 * columns, so neighbours that do are sent as one run, with their `own` values.
 */
export class Rows {
  constructor(table, shared, own) {
    Object.assign(this, { table, shared, own, runs: [] });
  }

  add(sharedValues, ownValues) {
    const last = this.runs.at(-1);
    if (last && sharedValues.every((value, at) => value === last[at])) {
      last.at(-1).push(ownValues);
    } else {
      this.runs.push([...sharedValues, [ownValues]]);
    }
  }

  /** Where a row with the same `key` columns exists, it takes the `updated` ones. */
  async insert({ db, dialect }, { key = [], updated = [] } = {}) {
    const { table, shared, own, runs } = this;
    if (runs.length === 0) {
      return;
    }
    const { element, elements } = jsonRows(dialect);
    const onConflict =
      updated.length > 0
        ? `(${key}) do update set ${updated.map(name => `${name} = excluded.${name}`)}`
        : 'do nothing';
    await sql`
      with runs as materialized (
        select ${sql.raw(`${unpacked('value', shared)}, ${element(shared.length)}`)} as members
        from ${elements(JSON.stringify(runs))}
      )
      insert into ${sql.raw(`${table} (${shared}, ${own})`)}
      select ${sql.raw(`${shared.map(name => `runs.${name}`)}, ${unpacked('member.value', own)}`)}
      from runs cross join ${elements(sql`runs.members`)} as member
      where true on conflict ${sql.raw(onConflict)}
    `.execute(db);
  }
}
