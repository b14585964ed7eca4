import { sql } from 'kysely';
import { badRequest } from '../errors.js';
import { readPage } from '../http/paging.js';
import { summaryOf } from '../ledger/eventTable.js';

function placeOf(cursor) {
  if (!/^\d{1,15}\.\d{1,15}$/.test(cursor)) {
    throw badRequest('The cursor is not valid.');
  }
  return cursor.split('.').map(Number);
}

function hasNumber(text) {
  const pattern = `%${text.trim().replace(/[!%_]/g, '!$&')}%`;
  const holdsIt = column =>
    sql`lower(${sql.ref(column)}) like lower(${pattern}) escape '!'`;
  return sql`(${holdsIt('docNumber')} or ${holdsIt('orderNumber')})`;
}

function timeOf(text, field) {
  const time = Date.parse(text);
  if (Number.isNaN(time)) {
    throw badRequest(`"${field}" is not a time that can be read.`, field);
  }
  return time;
}

/** Newest first. */
export async function listEvents(app, tenantId, filter) {
  const { document, from, before, flagged, open, cursor, limit } = filter;
  const exact = ['op', 'siteGln', 'counterpartGln', 'userId'].filter(
    column => filter[column],
  );
  const events = app.db
    .selectFrom('events')
    .selectAll()
    .where('tenantId', '=', tenantId)
    .where(eb => eb.and(exact.map(column => eb(column, '=', filter[column]))))
    .$if(Boolean(document), query => query.where(hasNumber(document)))
    .$if(Boolean(from), query =>
      query.where('eventTime', '>=', timeOf(from, 'from')),
    )
    .$if(Boolean(before), query =>
      query.where('eventTime', '<', timeOf(before, 'before')),
    )
    .$if(Boolean(flagged), query => query.where('flags', '<>', '[]'))
    .$if(Boolean(open), query => query.where(sql`has_open_flags = 1`))
    .$if(Boolean(cursor), query =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('eventTime', 'version'), '<', tuple(...placeOf(cursor))),
      ),
    )
    .orderBy('eventTime', 'desc')
    .orderBy('version', 'desc');
  const page = await readPage(
    most => events.limit(most).execute(),
    last => `${last.eventTime}.${last.version}`,
    limit,
  );
  return { events: page.rows.map(summaryOf), cursor: page.cursor };
}
