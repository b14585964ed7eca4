import { sql } from 'kysely';
import { summaryOf } from '../ledger/eventTable.js';

// A count is the inventory events at one site that share an id and a product.

const inventories = ({ db, tenantId }) =>
  db
    .selectFrom('events')
    .where('tenantId', '=', tenantId)
    .where(sql`count_id is not null and voided is null`);

/** The events of the count that one event belongs to, oldest first. */
export async function eventsOfCount(scope, { siteGln, countId, countGtin }) {
  const rows = await inventories(scope)
    .selectAll()
    .where(eb => eb.and({ siteGln, countId }))
    .where('countGtin', countGtin ? '=' : 'is', countGtin)
    .execute();
  return rows.map(summaryOf).sort((a, b) => a.eventTime - b.eventTime);
}

/** A count that an operator did not name has the id of an event, and goes by its number. */
export const nameOf = (countId, docNumber) =>
  /^[\da-f-]{36}$/.test(countId) ? docNumber : countId;

/** Newest first. `eventId` is one of a count's events. */
export async function listCounts(scope, { siteGln, since, offset = 0, limit }) {
  const rows = await inventories(scope)
    .select(({ fn }) => [
      'countId as id',
      'countGtin as gtin',
      'siteGln',
      fn.min('id').as('eventId'),
      fn.min('docNumber').as('docNumber'),
      fn.min('createdAt').as('startedAt'),
      fn.max('eventTime').as('endedAt'),
      fn.countAll().as('eventCount'),
      fn.sum('codeCount').as('codeCount'),
    ])
    .$if(Boolean(siteGln), query => query.where('siteGln', '=', siteGln))
    .groupBy(['siteGln', 'countId', 'countGtin'])
    .having(({ fn }) => fn.max('eventTime'), '>=', since ?? 0)
    .orderBy('endedAt', 'desc')
    .orderBy('eventId')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(({ docNumber, ...row }) => ({
    ...row,
    codeCount: Number(row.codeCount),
    name: nameOf(row.id, docNumber),
  }));
}
