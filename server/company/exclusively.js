import { inTransaction } from '../db/transaction.js';

/**
 * Runs `work(trx)` in a transaction that holds the tenant's row, so that a check
 * and the write that depends on it cannot interleave with another request's.
 */
export const exclusively = (db, tenantId, work) =>
  inTransaction(db, async trx => {
    await trx
      .updateTable('tenants')
      .set(eb => ({ version: eb.ref('version') }))
      .where('id', '=', tenantId)
      .execute();
    return work(trx);
  });
