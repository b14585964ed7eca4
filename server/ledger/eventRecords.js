import { sql } from 'kysely';
import { fromRuns, jsonRows, toRuns } from './json.js';
import { ENTRY_FIELDS } from './stockTable.js';

export const summaryOf = ({ tenantId, ...row }) => ({
  ...row,
  allChildren: row.allChildren === 1,
  flags: JSON.parse(row.flags),
});

export const encodeCodes = ({ parent, codes }) =>
  JSON.stringify({
    parent,
    codes: codes.map(code => [
      code.key,
      code.raw,
      code.level,
      code.scannedAt,
      Number(code.manual),
      code.lot,
      code.expiry,
    ]),
  });

export function decodeCodes(text) {
  const { parent, codes } = JSON.parse(text);
  return {
    parent,
    codes: codes.map(([key, raw, level, scannedAt, manual, lot, expiry]) => ({
      key,
      raw,
      level,
      scannedAt,
      manual: manual === 1,
      lot,
      expiry,
    })),
  };
}

/** The entries that an event replaced, which take it back. */
export const encodeUndo = before =>
  JSON.stringify(
    toRuns(
      Array.from(before, ([key, entry]) => entry ?? { key }),
      ENTRY_FIELDS,
    ),
  );

export const decodeUndo = text => fromRuns(JSON.parse(text), ENTRY_FIELDS);

/** A query on `events` or `eventDetails` for any number of versions. */
export const withVersions = ({ db, dialect, tenantId }, table, versions) =>
  db
    .selectFrom(table)
    .where('tenantId', '=', tenantId)
    .where(
      'version',
      'in',
      sql`(select cast(value as bigint)
        from ${jsonRows(dialect).texts(JSON.stringify(versions))})`,
    );

/** Joins `columns` of their details, still as text, to some event summaries. */
export async function detailsOf(scope, events, columns) {
  const rows = await withVersions(
    scope,
    'eventDetails',
    events.map(event => event.version),
  )
    .select(['version', ...columns])
    .execute();
  const byVersion = new Map(rows.map(row => [row.version, row]));
  return events.map(event => [event, byVersion.get(event.version)]);
}
