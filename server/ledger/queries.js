import { sql } from 'kysely';
import { byStepOrder, chunksOf } from '../../core/index.js';
import { ApiError } from '../errors.js';
import { summaryOf } from './eventTable.js';
import { History, PRESENT, samePlace } from './history.js';
import { withCodesInside } from './historyTable.js';
import { jsonRows } from './json.js';
import { ENTRY_FIELDS, readStock } from './stockTable.js';

// Sorts after every character that a key may hold.
const END = '~';

function placeOf(cursor) {
  if (!/^\d{1,15}\.\d{1,15}$/.test(cursor)) {
    throw new ApiError(400, 'bad_request', 'The cursor is not valid.');
  }
  return cursor.split('.').map(Number);
}

/** Newest first. */
export async function listEvents(app, tenantId, filter) {
  const { op, siteGln, flagged, open, cursor, limit } = filter;
  const rows = await app.db
    .selectFrom('events')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .$if(Boolean(op), query => query.where('op', '=', op))
    .$if(Boolean(siteGln), query => query.where('siteGln', '=', siteGln))
    .$if(Boolean(flagged), query => query.where('flags', '<>', '[]'))
    .$if(Boolean(open), query => query.where(sql`has_open_flags = 1`))
    .$if(Boolean(cursor), query =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('eventTime', 'version'), '<', tuple(...placeOf(cursor))),
      ),
    )
    .orderBy('eventTime', 'desc')
    .orderBy('version', 'desc')
    .limit(limit + 1)
    .execute();
  const last = rows.length > limit && rows[limit - 1];
  return {
    events: rows.slice(0, limit).map(summaryOf),
    cursor: last ? `${last.eventTime}.${last.version}` : undefined,
  };
}

const entriesOf = ({ db }, tenantId) =>
  db.selectFrom('stock').select(ENTRY_FIELDS).where('tenantId', '=', tenantId);

/** What is in stock at a site, by key. `prefix` is the start of a key. */
export async function listStock(app, tenantId, filter) {
  const { siteGln, prefix = '', cursor = '', limit } = filter;
  const rows = await entriesOf(app, tenantId)
    .where('siteGln', '=', siteGln)
    .where('state', '=', 'inStock')
    .where('key', ...(cursor < prefix ? ['>=', prefix] : ['>', cursor]))
    .where('key', '<', prefix + END)
    .orderBy('key')
    .limit(limit + 1)
    .execute();
  return {
    entries: rows.slice(0, limit),
    cursor: rows.length > limit ? rows[limit - 1].key : undefined,
  };
}

/** How many codes are now inside some containers, apart from those in `exceptIds`. */
export async function countContents(scope, ids, exceptIds = ids) {
  const roots = ids.map(id => [id, PRESENT.time - 1]);
  const { rows } = await sql`
    ${withCodesInside(scope, roots)}
    select count(*) as count from inside
    where not (id ${jsonRows(scope.dialect).amongIds(exceptIds)})
  `.execute(scope.db);
  return rows[0].count;
}

/** Notes when each event moved a code between two moments, by itself or in a container. */
async function addMoves(history, key, from, to, times) {
  await history.readUntilFound(
    missing => history.codes.has(key) || missing.add(key),
  );
  const { rows } = history.codes.get(key);
  for (const [at, row] of rows.entries()) {
    const { entry } = row;
    const start = from && byStepOrder(row, from) <= 0 ? from : row;
    const end = byStepOrder(rows[at + 1] ?? to, to) < 0 ? rows[at + 1] : to;
    if (byStepOrder(start, end) < 0) {
      if (
        start === row &&
        !samePlace(entry, rows[at - 1]?.entry) &&
        entry.updatedAt === row.time
      ) {
        times.set(row.eventId, row.time);
      }
      if (entry.parentKey) {
        await addMoves(history, entry.parentKey, start, end, times);
      }
    }
  }
}

/** A code's entry, and the events that scanned or moved it, oldest first. */
export async function codeHistory(scope, key) {
  const { db, tenantId } = scope;
  const [row] = await readStock(scope, [key], ['id', ...ENTRY_FIELDS]);
  if (!row) {
    return { events: [] };
  }
  const { id, ...entry } = row;
  const scans = await db
    .selectFrom('steps')
    .select(['eventId', 'lastTime'])
    .where('codeId', '=', id)
    .where('role', 'in', ['scanned', 'counted'])
    .execute();
  const times = new Map(scans.map(scan => [scan.eventId, scan.lastTime]));
  await addMoves(new History(scope, 0), key, undefined, PRESENT, times);

  const events = [];
  for (const ids of chunksOf(Array.from(times.keys()), 1000)) {
    const rows = await db
      .selectFrom('events')
      .selectAll()
      .where('tenantId', '=', tenantId)
      .where('id', 'in', ids)
      .execute();
    events.push(...rows.map(summaryOf));
  }
  const momentOf = event => ({
    time: event.stepTime,
    eventId: event.id,
    position: 0,
  });
  return {
    entry: entry.state ? entry : undefined,
    events: events
      .map(event => ({ ...event, stepTime: times.get(event.id) }))
      .sort((a, b) => byStepOrder(momentOf(a), momentOf(b))),
  };
}
