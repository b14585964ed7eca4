import { sql } from 'kysely';
import { UNPACKING_LEAD_MS } from '../../core/epcis/index.js';

// A walk has two legs. A filtered one first follows the filter's time index
// through the events up to version `upTo`, which were there when it began. Then
// every walk takes the rest by version, the order of commit. So an event that
// arrives on the way is met once, whatever its date.

function indexFor({ from, before, recordedFrom }) {
  if (recordedFrom !== undefined) {
    return { column: 'recordTime', start: recordedFrom };
  }
  if (from === undefined && before === undefined) {
    return undefined;
  }
  return {
    column: 'eventTime',
    start: from ?? Number.MIN_SAFE_INTEGER,
    end: before === undefined ? undefined : before + UNPACKING_LEAD_MS,
  };
}

// Adding 0 keeps the database from choosing another index than the leg's own.
const unindexed = column => sql`${sql.ref(column)} + 0`;

function matching(app, tenantId, { from, before, recordedFrom }) {
  return app.db
    .selectFrom('events')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .$if(from !== undefined, rows =>
      rows.where(unindexed('eventTime'), '>=', from),
    )
    .$if(before !== undefined, rows =>
      rows.where(unindexed('eventTime'), '<', before + UNPACKING_LEAD_MS),
    )
    .$if(recordedFrom !== undefined, rows =>
      rows.where(unindexed('recordTime'), '>=', recordedFrom),
    );
}

/** The place `{ upTo, time, version }` at which a walk begins. */
export async function firstPlace(app, tenantId, filter) {
  const index = indexFor(filter);
  if (!index) {
    return { upTo: 0, time: 0, version: 1 };
  }
  const { version: upTo } = await app.db
    .selectFrom('tenants')
    .select('version')
    .where('id', '=', tenantId)
    .executeTakeFirstOrThrow();
  return { upTo, time: index.start, version: 0 };
}

/** Lists of up to `size` `{ row, place }`, from `start` on. */
export async function* rowsFrom(app, tenantId, filter, start, size) {
  const rows = matching(app, tenantId, filter).limit(size);
  const { column, end } = indexFor(filter) ?? {};
  const { upTo } = start;

  const byTime = ({ time, version }) =>
    rows
      .where(sql`(${sql.ref(column)}, version) >= (${time}, ${version})`)
      .$if(end !== undefined, query => query.where(column, '<', end))
      .where(unindexed('version'), '<=', upTo)
      .orderBy(column)
      .orderBy('version');
  const byVersion = ({ version }) =>
    rows.where('version', '>=', version).orderBy('version');

  async function* leg(queryFrom, first) {
    for (let next = first; next;) {
      const found = (await queryFrom(next).execute()).map(row => ({
        row,
        place: { upTo, time: row[column] ?? 0, version: row.version },
      }));
      yield found;
      const last = found[size - 1]?.place;
      next = last && { time: last.time, version: last.version + 1 };
    }
  }

  if (column && start.version <= upTo) {
    yield* leg(byTime, start);
  }
  yield* leg(byVersion, { version: Math.max(start.version, upTo + 1) });
}
