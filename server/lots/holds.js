import { randomUUID } from 'node:crypto';
import { gtinsOf, productOf } from '../company/products.js';
import { findOwned } from '../company/rows.js';
import { ApiError } from '../errors.js';
import { listOf, TEXT } from '../http/schemas.js';

/** What a phone is told of a hold. */
export const HOLD_FIELDS = {
  id: TEXT,
  gtin: TEXT,
  lot: TEXT,
  reason: TEXT,
  allowedGlns: listOf(TEXT),
};

const owned = (db, tenantId) =>
  db
    .selectFrom('holds')
    .selectAll('holds')
    .where('holds.tenantId', '=', tenantId);

async function holdsFrom(query) {
  const rows = await query
    .orderBy('placedAt', 'desc')
    .orderBy('holds.id')
    .execute();
  return rows.map(row => ({
    ...row,
    allowedGlns: JSON.parse(row.allowedGlns),
  }));
}

export const standingHolds = ({ db }, tenantId) =>
  holdsFrom(owned(db, tenantId).where('liftedAt', 'is', null));

export const holdsAt = ({ db, tenantId }, time) =>
  holdsFrom(
    owned(db, tenantId)
      .where('placedAt', '<=', time)
      .where(eb => eb('liftedAt', 'is', null).or('liftedAt', '>', time)),
  );

/** Standing holds and then lifted ones, with the names of who placed and lifted them. */
export const allHolds = ({ db }, tenantId) =>
  holdsFrom(
    owned(db, tenantId)
      .innerJoin('users as placer', 'placer.id', 'holds.placedBy')
      .leftJoin('users as lifter', 'lifter.id', 'holds.liftedBy')
      .select(['placer.name as placedByName', 'lifter.name as liftedByName'])
      .orderBy(eb => eb('liftedAt', 'is not', null)),
  );

const termsOf = ({ reason, allowedGlns }) => ({
  reason,
  allowedGlns: JSON.stringify(allowedGlns),
});

/** `scope` is `{ db, tenantId, now }`. */
export async function placeHold(
  scope,
  userId,
  { gtin, lot, reason, allowedGlns = [] },
) {
  const { db, tenantId, now } = scope;
  const terms = termsOf({ reason, allowedGlns });
  const gtins = gtinsOf(await productOf(scope, tenantId, gtin));
  const standing = await standingHolds(scope, tenantId);
  if (standing.some(hold => hold.lot === lot && gtins.includes(hold.gtin))) {
    throw new ApiError(409, 'already_exists', `Lot ${lot} is already on hold.`);
  }
  const id = randomUUID();
  await db
    .insertInto('holds')
    .values({
      id,
      tenantId,
      gtin,
      lot,
      ...terms,
      placedBy: userId,
      placedAt: now,
    })
    .execute();
  return { id };
}

async function updateStanding({ db, tenantId }, id, changes) {
  const hold = await findOwned(db, 'holds', { tenantId, id, thing: 'hold' });
  if (hold.liftedAt) {
    throw new ApiError(409, 'hold_lifted', 'This hold has been lifted.');
  }
  await db
    .updateTable('holds')
    .set({ id, ...changes })
    .where('id', '=', id)
    .execute();
}

/** Changes the reason, the allowed destinations or both. */
export const changeHold = (scope, id, terms) =>
  updateStanding(scope, id, termsOf(terms));

export const liftHold = (scope, userId, id) =>
  updateStanding(scope, id, { liftedBy: userId, liftedAt: scope.now });
