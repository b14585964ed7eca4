import { ApiError, notFound } from '../errors.js';

/** Inserts a row, or refuses with `clash` if one of its unique values is taken. */
export async function insertNew(db, table, row, { clash, field }) {
  const inserted = await db
    .insertInto(table)
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    throw new ApiError(409, 'already_exists', clash, { field });
  }
}

async function oneOwned(query, { tenantId, id, thing }) {
  const row = await query
    .where('tenantId', '=', tenantId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) {
    throw notFound(thing);
  }
  return row;
}

/** `which` is `{ tenantId, id, thing }`; another tenant's row is not found. */
export const findOwned = (db, table, which) =>
  oneOwned(db.selectFrom(table).selectAll(), which);

export const updateOwned = (db, table, which, changes) =>
  oneOwned(db.updateTable(table).set(changes).returning('id'), which);

/** Revoking twice keeps the first time. */
export const revokeOwned = ({ db, now }, table, which) =>
  updateOwned(db, table, which, eb => ({
    revokedAt: eb.fn.coalesce('revokedAt', eb.val(now())),
  }));
