import { sql } from 'kysely';

// A backup knows nothing of later revocations, sign-outs and password resets, so
// no session may outlive a restore. `sct backup` leaves them out of its copy.
// PostgreSQL's tools do not, so there the server has to notice the restore.

const MARK = 'row_identity';

export const endAllSessions = db =>
  db.deleteFrom('sessions').executeTakeFirst();

/**
 * One row holds the ids of its own table and of the transaction that wrote it.
 * A row that was loaded from a dump has other ones.
 */
export const endSessionsOfDump = db =>
  db.transaction().execute(async trx => {
    const copied = await trx
      .deleteFrom('installation')
      .where('name', '=', MARK)
      .where('value', '<>', sql`concat(tableoid, '.', xmin)`)
      .returning('name')
      .executeTakeFirst();
    if (copied) {
      await endAllSessions(trx);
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
