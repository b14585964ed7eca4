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
const SELECTED = list(field => `s.${COLUMNS[field]} as "${field}"`);
const NAMES = list(field => COLUMNS[field]);
const ASSIGNED = list(
  field => `${COLUMNS[field]} = excluded.${COLUMNS[field]}`,
);
const UNPACKED = list((field, at) =>
  NUMBERS.includes(field)
    ? `cast(value ->> ${at} as bigint) as ${COLUMNS[field]}`
    : `value ->> ${at} as ${COLUMNS[field]}`,
);

export const wordsOf = text => (text ? text.split(' ') : []);

/** One tenant's stock rows, read and written a set at a time. */
export function stockTable({ db, dialect, tenantId }) {
  const { elements, texts } = jsonRows(dialect);
  // The rows are many, and already carry the names that the code uses.
  const plain = db.withoutPlugins();

  // Without statistics SQLite would walk the tenant's whole stock for each parent.
  const byParentIndex =
    dialect === 'sqlite' ? 'indexed by stock_by_parent' : '';

  const matching =
    (column, index = '') =>
    async keys => {
      const { rows } = await sql`
      select s.key, ${SELECTED}
      from ${texts(JSON.stringify(keys))} as wanted
      cross join stock s ${sql.raw(index)}
      where s.tenant_id = ${tenantId} and ${sql.ref(`s.${column}`)} = wanted.value
    `.execute(plain);
      return rows;
    };

  return {
    byKeys: matching('key'),
    byParents: matching('parent_key', byParentIndex),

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
      `.execute(plain),
  };
}
