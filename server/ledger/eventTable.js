import { sql } from 'kysely';
import { jsonRows } from './json.js';

const SWITCHES = [
  'allChildren',
  'keepContents',
  'movesAtConfirm',
  'docNumberDrawn',
  'closesList',
  'hasOpenFlags',
];

/** A row of `events` as the rest of the server takes it. */
export function summaryOf({ tenantId, ...event }) {
  for (const name of SWITCHES) {
    event[name] = event[name] === null ? null : event[name] === 1;
  }
  for (const name of ['flags', 'flagNotes', 'voided']) {
    event[name] = JSON.parse(event[name]);
  }
  return event;
}

function encodeCode(code) {
  const { key, raw, level, scannedAt, manual, lot, expiry } = code;
  const values = [key, raw, level, scannedAt, Number(manual), lot, expiry];
  return code.contentGtin || code.contentCount || code.parentKey
    ? [...values, code.contentGtin, code.contentCount, code.parentKey]
    : values;
}

const decodeCode = values => ({
  key: values[0],
  raw: values[1],
  level: values[2],
  scannedAt: values[3],
  manual: values[4] === 1,
  lot: values[5],
  expiry: values[6],
  contentGtin: values[7] ?? null,
  contentCount: values[8] ?? null,
  parentKey: values[9] ?? undefined,
});

export function decodeCodes(text) {
  const { parent, codes } = JSON.parse(text);
  return { parent, codes: codes.map(decodeCode) };
}

/** Stores an event as it was received, with the outcomes of its steps. */
export async function insertEvent({ db, tenantId }, event, outcomes) {
  const { codes, parent, report, resent, ...row } = event;
  for (const name of SWITCHES) {
    if (typeof row[name] === 'boolean') {
      row[name] = Number(row[name]);
    }
  }
  await db
    .insertInto('events')
    .values({ ...row, tenantId, flags: '[]', codeCount: codes.length })
    .execute();
  await db
    .insertInto('eventDetails')
    .values({
      tenantId,
      version: row.version,
      report: report ? JSON.stringify(report) : null,
      codes: JSON.stringify({ parent, codes: codes.map(encodeCode) }),
      outcomes: JSON.stringify(outcomes),
    })
    .execute();
}

export async function getSummary({ db, tenantId }, id) {
  const row = await db
    .selectFrom('events')
    .selectAll()
    .where(eb => eb.and({ tenantId, id }))
    .executeTakeFirst();
  return row && summaryOf(row);
}

/** Any number of events by id. Each is looked up, so that no plan reads all the tenant's. */
export async function getSummaries({ db, dialect, tenantId }, ids) {
  const { lookUp, texts } = jsonRows(dialect);
  const { rows } = await sql`
    select e.* from ${texts(JSON.stringify([...new Set(ids)]))} as wanted cross join
    ${lookUp('events', 'e', sql`e.tenant_id = ${tenantId} and e.id = wanted.value`)}
  `.execute(db);
  return new Map(rows.map(row => [row.id, summaryOf(row)]));
}

/** An event with its parent and codes, and any `more` of its details. */
export async function getEvent(scope, id, more = []) {
  const { db, tenantId } = scope;
  const event = await getSummary(scope, id);
  if (!event) {
    return undefined;
  }
  const details = await db
    .selectFrom('eventDetails')
    .select(['codes', ...more])
    .where(eb => eb.and({ tenantId, version: event.version }))
    .executeTakeFirstOrThrow();
  more.forEach(name => (event[name] = JSON.parse(details[name]) ?? undefined));
  return { ...event, ...decodeCodes(details.codes) };
}

/** Sets columns of `events` or `eventDetails`. */
export const updateEvent = ({ db, tenantId }, table, { version }, values) =>
  db
    .updateTable(table)
    .set(values)
    .where(eb => eb.and({ tenantId, version }))
    .execute();
