import { sql } from 'kysely';
import { asLink } from './links.js';

// `epcis_records` holds one sequence of records for the company, and one for
// each partner. A `reader` names one: `{ db, dialect, tenantId, partnerGln }`.

/** The kinds of document that records name. Each has a column. */
export const DOCUMENT_TYPES = ['desadv', 'recadv', 'po'];

const ownerOf = ({ tenantId, partnerGln }) => ({
  tenantId,
  partnerGln: partnerGln ?? '',
});

/** A query of a reader's records. */
export const recordsFor = reader =>
  reader.db.selectFrom('epcisRecords').where(eb => eb.and(ownerOf(reader)));

/**
 * Tests that a record is a reader's, in a lookup by id or by event. The empty text
 * keeps PostgreSQL, while it lacks statistics, from walking all of that reader's.
 */
export function isOwnRecord(reader, table = 'epcis_records') {
  const { tenantId, partnerGln } = ownerOf(reader);
  const record = sql.ref(table);
  return sql`${record}.tenant_id || '' = ${tenantId} and ${record}.partner_gln = ${partnerGln}`;
}

/** A query of a reader's records whose `id` or `eventId` is one of some values. */
export const recordsBy = (reader, column, values) =>
  reader.db
    .selectFrom('epcisRecords')
    .where(isOwnRecord(reader))
    .where(column, 'in', values);

/** The sequence and time of the last record. Record times never go back. */
export async function lastRecord(reader) {
  const last = await recordsFor(reader)
    .select(['sequence', 'recordTime'])
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ?? { sequence: 0, recordTime: 0 };
}

/** The JSON texts of some records, in the order of `rows`. */
export async function readBodies(reader, rows) {
  const sequences = rows.map(row => row.sequence);
  const found = await recordsFor(reader)
    .select(['sequence', 'body'])
    .where('sequence', 'in', sequences)
    .execute();
  const bodies = new Map(found.map(row => [row.sequence, row.body]));
  return sequences.map(sequence => bodies.get(sequence));
}

/** What filters ask of an EPCIS event, so that they need not read its body. */
const columnsOf = body => ({
  isDeclaration: Number('errorDeclaration' in body),
  eventTime: Date.parse(body.eventTime),
  recordTime: Date.parse(body.recordTime),
  type: body.type,
  action: body.action,
  bizStep: body.bizStep,
  disposition: body.disposition,
  readPoint: body.readPoint && asLink(body.readPoint.id),
  bizLocation: body.bizLocation && asLink(body.bizLocation.id),
  ...Object.fromEntries(
    body.bizTransactionList?.map(each => [each.type, each.bizTransaction]) ??
      [],
  ),
  codeCount: Math.max(
    (body.epcList ?? body.childEPCs).length,
    body['sct:scans']?.length ?? 0,
  ),
  body: JSON.stringify(body),
});

/** Each row is `{ sequence, id, eventId, digest, body }`, the last an EPCIS event. */
export const appendRecords = (reader, rows) =>
  reader.db
    .insertInto('epcisRecords')
    .values(
      rows.map(row => ({ ...row, ...ownerOf(reader), ...columnsOf(row.body) })),
    )
    .execute();

/**
 * What has been published of an event: the `usedIds`, and the rows of the
 * `standing` records, which nothing has declared in error, by digest.
 */
export async function publishedOf(reader, eventId) {
  const rows = await recordsBy(reader, 'eventId', [eventId])
    .select([
      'sequence',
      'id',
      'digest',
      'isDeclaration',
      'recordTime',
      'codeCount',
    ])
    .execute();
  const declared = new Set(rows.map(row => row.isDeclaration && row.id));
  return {
    usedIds: new Set(rows.map(row => row.id)),
    standing: new Map(
      rows
        .filter(row => !declared.has(row.id))
        .sort((a, b) => a.sequence - b.sequence)
        .map(row => [row.digest, row]),
    ),
  };
}
