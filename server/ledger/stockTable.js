import { sql } from 'kysely';
import { jsonRows, toRuns } from './json.js';

// A row is a stock entry and its bookkeeping. Its state is null if events have
// named the code but none has placed it.
//
// trail      the versions of the events that touched it, with a minus where it
//            was only a container above a scanned code
// touchedAt  no event in the trail is later
// seenBy     the GLNs of the sites whose view holds it
// version    when it last changed for those sites
const COLUMNS = {
  state: 'state',
  siteGln: 'site_gln',
  parentKey: 'parent_key',
  level: 'level',
  lot: 'lot',
  expiry: 'expiry',
  updatedAt: 'updated_at',
  touchedAt: 'touched_at',
  trail: 'trail',
  seenBy: 'seen_by',
  version: 'version',
};
const FIELDS = Object.keys(COLUMNS);
const NUMBERS = ['updatedAt', 'touchedAt', 'version'];

export const ENTRY_FIELDS = FIELDS.slice(0, FIELDS.indexOf('touchedAt'));

const list = spell => sql.raw(FIELDS.map(spell).join(', '));
const SELECTED = list(field => `s.${COLUMNS[field]}`);
const NAMES = list(field => COLUMNS[field]);
const ASSIGNED = list(
  field => `${COLUMNS[field]} = excluded.${COLUMNS[field]}`,
);
const UNPACKED = list((field, at) =>
  NUMBERS.includes(field)
    ? `cast(value ->> ${at} as bigint) as ${COLUMNS[field]}`
    : `value ->> ${at} as ${COLUMNS[field]}`,
);

// Rows come as one JSON text, which parses faster than a driver builds objects.
function toRow(values) {
  const row = { key: values[0] };
  FIELDS.forEach((field, at) => (row[field] = values[at + 1]));
  return row;
}

// One look into an index for each key. Left to choose, SQLite would walk the
// tenant's whole stock for each parent, and PostgreSQL would hash all of it for
// each event; `offset 0` keeps it from turning the lookup into that join.
const LOOKUPS = {
  sqlite: (isWanted, index) => sql`stock s ${sql.raw(index)} where ${isWanted}`,
  postgres: isWanted =>
    sql`lateral (select * from stock s where ${isWanted} offset 0) as s`,
};

export const wordsOf = text => (text ? text.split(' ') : []);

/** One tenant's stock rows, read and written a set at a time. */
export function stockTable({ db, dialect, tenantId }) {
  const { elements, gathered, texts } = jsonRows(dialect);

  const matching = (column, index) => async keys => {
    const isWanted = sql`s.tenant_id = ${tenantId} and ${sql.ref(`s.${column}`)} = wanted.value`;
    const { rows } = await sql`
      select ${gathered(sql`s.key, ${SELECTED}`)} as found
      from ${texts(JSON.stringify(keys))} as wanted
      cross join ${LOOKUPS[dialect](isWanted, index)}
    `.execute(db);
    return JSON.parse(rows[0].found).map(toRow);
  };

  return {
    byKeys: matching('key', ''),
    byParents: matching('parent_key', 'indexed by stock_by_parent'),

    write: rows =>
      sql`
        with runs as materialized (
          select ${UNPACKED}, value -> ${sql.lit(FIELDS.length)} as keys
          from ${elements(JSON.stringify(toRuns(rows, FIELDS)))}
        )
        insert into stock (tenant_id, key, ${NAMES})
        select ${tenantId}, member.value, ${NAMES}
        from runs cross join ${texts(sql`runs.keys`)} as member
        where true
        on conflict (tenant_id, key) do update set ${ASSIGNED}
      `.execute(db),
  };
}
