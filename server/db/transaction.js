/** Runs `work` in a transaction: the caller's, if `db` is one already. */
export const inTransaction = (db, work) =>
  db.isTransaction ? work(db) : db.transaction().execute(work);
