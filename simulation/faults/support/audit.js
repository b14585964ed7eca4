import assert from 'node:assert/strict';
import { OPERATION_NAMES } from '../../../core/index.js';
import { LOCATIONS } from '../../../server/demo/sample.js';
import { decodeCodes } from '../../../server/ledger/eventTable.js';

/** `[id, keys]` for every phone's event that the server holds. */
export async function storedEvents({ db }) {
  const rows = await db
    .selectFrom('events')
    .innerJoin('eventDetails', 'eventDetails.version', 'events.version')
    .select(['id', 'codes'])
    .where('op', 'in', OPERATION_NAMES)
    .execute();
  return rows.map(({ id, codes }) => [
    id,
    decodeCodes(codes).codes.map(c => c.key),
  ]);
}

export async function voidedEvents({ db }) {
  const rows = await db
    .selectFrom('events')
    .select('id')
    .where('voided', 'is not', null)
    .execute();
  return rows.map(row => row.id);
}

/** So many suppliers' deliveries are stored, each with one event. */
export async function assertImportedOnce({ db }, count) {
  for (const query of [
    db.selectFrom('supplierDeliveries'),
    db.selectFrom('events').where('op', 'not in', OPERATION_NAMES),
  ]) {
    assert.equal((await query.select('id').execute()).length, count);
  }
}

export async function keysInStock({ db }, siteGln = LOCATIONS.warehouse.gln) {
  const rows = await db
    .selectFrom('stock')
    .select('key')
    .where('state', '=', 'inStock')
    .where('siteGln', '=', siteGln)
    .execute();
  return rows.map(row => row.key).sort();
}

/** Shows the first difference alone, since these lists can be very long. */
export function assertSameItems(actual, expected) {
  const wanted = expected.toSorted();
  actual.toSorted().forEach((one, at) => assert.deepEqual(one, wanted[at]));
  assert.equal(actual.length, wanted.length);
}

/** The server holds each of `events`, id to keys, exactly once, and no other. */
export async function assertStoredOnce(app, events) {
  assertSameItems(await storedEvents(app), Array.from(events));
}
