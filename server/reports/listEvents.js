import { sql } from 'kysely';
import { ApiError } from '../errors.js';
import { summaryOf } from '../ledger/eventTable.js';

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
