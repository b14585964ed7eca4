import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { sql } from 'kysely';

const ROWS_AT_ONCE = 100;

/**
 * Each stored `{ sequence, codeCount, body }` from sequence `start` on that
 * passes `filter`: any of `from`, `before` and `recordedFrom`, in milliseconds.
 */
export async function* walkRecords({ db }, tenantId, filter, start = 0) {
  const bounds = [
    ['eventTime', '>=', filter.from],
    ['eventTime', '<', filter.before],
    ['recordTime', '>=', filter.recordedFrom],
  ].filter(([, , time]) => time !== undefined);
  const records = db
    .selectFrom('epcisRecords')
    .where('tenantId', '=', tenantId);
  const matching = bounds.reduce(
    (query, [column, operator, time]) =>
      query.where(sql`${sql.ref(column)} + 0`, operator, time),
    records,
  );
  for (let next = start; next !== undefined;) {
    // SQLite answers without waiting, so other requests need a turn.
    await nextLoopTurn();
    const rows = await matching
      .select('sequence')
      .where('sequence', '>=', next)
      .orderBy('sequence')
      .limit(ROWS_AT_ONCE + 1)
      .execute();
    next = rows[ROWS_AT_ONCE]?.sequence;
    for (const { sequence } of rows.slice(0, ROWS_AT_ONCE)) {
      yield records
        .select(['sequence', 'codeCount', 'body'])
        .where('sequence', '=', sequence)
        .executeTakeFirstOrThrow();
    }
  }
}
