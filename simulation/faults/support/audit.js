import assert from 'node:assert/strict';
import { LOCATIONS } from '../../../server/demo/sample.js';
import { decodeCodes } from '../../../server/ledger/eventRecords.js';

/** `[id, keys]` for every event that the server holds, in order of id. */
export async function storedEvents({ db }) {
  const rows = await db
    .selectFrom('events')
    .innerJoin('eventDetails', 'eventDetails.version', 'events.version')
    .select(['id', 'codes'])
    .execute();
  return rows
    .map(({ id, codes }) => [id, decodeCodes(codes).codes.map(c => c.key)])
    .sort();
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

/** The server holds each of `events`, id to keys, exactly once, and no other. */
export async function assertStoredOnce(app, events) {
  assert.deepEqual(await storedEvents(app), Array.from(events).sort());
}
