import { ApiError } from '../errors.js';
import {
  decodeCodes,
  detailsOf,
  summaryOf,
  withVersions,
} from './eventRecords.js';
import { ENTRY_FIELDS } from './stockTable.js';
import { byOrder, versionsIn } from './timeline.js';

// Sorts after every character that a key may hold.
const END = '~';

const scopeOf = ({ db, dialect }, tenantId) => ({ db, dialect, tenantId });

/** Rows of `events` as records, with their codes and their effect. */
export async function withDetails(app, tenantId, eventRows, more = []) {
  const pairs = await detailsOf(
    scopeOf(app, tenantId),
    eventRows.map(summaryOf),
    ['codes', 'effect', ...more],
  );
  return pairs.map(([event, { codes, effect, report }]) => ({
    ...event,
    ...decodeCodes(codes),
    effect: JSON.parse(effect),
    ...(report && { report: JSON.parse(report) }),
  }));
}

export async function getEvent(app, tenantId, id) {
  const rows = await app.db
    .selectFrom('events')
    .selectAll()
    .where(eb => eb.and({ tenantId, id }))
    .execute();
  return (await withDetails(app, tenantId, rows, ['report']))[0];
}

function placeOf(cursor) {
  if (!/^\d{1,15}\.\d{1,15}$/.test(cursor)) {
    throw new ApiError(400, 'bad_request', 'The cursor is not valid.');
  }
  return cursor.split('.').map(Number);
}

/** Newest first. */
export async function listEvents(app, tenantId, filter) {
  const { op, siteGln, flagged, cursor, limit } = filter;
  const rows = await app.db
    .selectFrom('events')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .$if(Boolean(op), query => query.where('op', '=', op))
    .$if(Boolean(siteGln), query => query.where('siteGln', '=', siteGln))
    .$if(Boolean(flagged), query => query.where('flags', '<>', '[]'))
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
  db
    .selectFrom('stock')
    .select(['key', ...ENTRY_FIELDS])
    .where('tenantId', '=', tenantId);

/** What is in stock at a site, by key. `prefix` is the start of a key. */
export async function listStock(app, tenantId, filter) {
  const { siteGln, prefix = '', cursor = '', limit } = filter;
  const rows = await entriesOf(app, tenantId)
    .where('siteGln', '=', siteGln)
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

/** A code's entry, and the events that named or moved it, oldest first. */
export async function codeHistory(app, tenantId, key) {
  const row = await entriesOf(app, tenantId)
    .select('trail')
    .where('key', '=', key)
    .executeTakeFirst();
  if (!row) {
    return { events: [] };
  }
  const { trail, ...entry } = row;
  const versions = versionsIn(trail).filter(version => version > 0);
  const events = await withVersions(scopeOf(app, tenantId), 'events', versions)
    .selectAll()
    .execute();
  return {
    entry: entry.state ? entry : undefined,
    events: events.map(summaryOf).sort(byOrder),
  };
}
