import { sql } from 'kysely';
import { inTransaction } from './transaction.js';

// A backup knows nothing of later revocations, sign-outs and labels. `sct backup`
// allows for that in its copy. PostgreSQL's tools do not, so there the server has
// to notice the restore.

const MARK = 'row_identity';

/** Shuts out every session, EPCIS token and unused invitation, and notes the time. */
export const restoreStatements = now => [
  'delete from sessions',
  `update epcis_tokens set revoked_at = ${now} where revoked_at is null`,
  `update invitations set revoked_at = ${now} where revoked_at is null and used_at is null`,
  `insert into installation (name, value) values ('restored_at', '${now}')
    on conflict (name) do update set value = excluded.value`,
];

export const noteRestore = (db, now) =>
  inTransaction(db, async trx => {
    for (const statement of restoreStatements(now)) {
      await sql.raw(statement).execute(trx);
    }
  });

/** A time after all that the last restore brought back, if there has been one. */
export async function lastRestore(db) {
  const row = await db
    .selectFrom('installation')
    .select('value')
    .where('name', '=', 'restored_at')
    .executeTakeFirst();
  return row && Number(row.value);
}

/**
 * One row holds the ids of its own table and of the transaction that wrote it.
 * A row that was loaded from a dump has other ones.
 */
export const noticeLoadedDump = (db, now) =>
  db.transaction().execute(async trx => {
    const copied = await trx
      .deleteFrom('installation')
      .where('name', '=', MARK)
      .where('value', '<>', sql`concat(tableoid, '.', xmin)`)
      .returning('name')
      .executeTakeFirst();
    if (copied) {
      await noteRestore(trx, now);
    }
    await trx
      .insertInto('installation')
      .values({
        name: MARK,
        value: sql`concat('installation'::regclass::oid, '.', txid_current() % 4294967296)`,
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
