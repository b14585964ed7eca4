import { pickedByGtin, remainderOf } from '../../core/pickLists.js';
import { findOwned } from '../company/rows.js';
import { notFound } from '../errors.js';

const CLOSED_LISTS_SHOWN = 200;

const listsOf = (db, tenantId) =>
  db
    .selectFrom('pickLists')
    .innerJoin('locations', 'locations.id', 'pickLists.locationId')
    .where('pickLists.tenantId', '=', tenantId);

/** The lists that a query finds, each with its `picks`: `{ eventId, lines }`. */
async function withPicks(db, query) {
  const rows = await query
    .selectAll('pickLists')
    .select('locations.gln as locationGln')
    .execute();
  const picks = await db
    .selectFrom('picks')
    .select(['listId', 'eventId', 'lines'])
    .where('listId', 'in', query.select('pickLists.id'))
    .orderBy('eventId')
    .execute();
  const lists = new Map(
    rows.map(row => [
      row.id,
      { ...row, lines: JSON.parse(row.lines), picks: [] },
    ]),
  );
  for (const { listId, eventId, lines } of picks) {
    lists.get(listId)?.picks.push({ eventId, lines: JSON.parse(lines) });
  }
  return [...lists.values()];
}

/** A site's open lists as its phones get them: with what is left to pick. */
export async function listRemainders({ db }, tenantId, locationId) {
  const lists = await withPicks(
    db,
    listsOf(db, tenantId)
      .where('locationId', '=', locationId)
      .where('closedAt', 'is', null)
      .orderBy('pickLists.createdAt')
      .orderBy('pickLists.name')
      .orderBy('op'),
  );
  return lists.map(({ picks, ...list }) => ({
    ...list,
    counterpartGln: list.counterpartGln ?? undefined,
    orderNumber: list.orderNumber ?? undefined,
    lines: remainderOf(list.lines, picks),
    ...(picks.length > 0 && {
      eventIds: picks.map(pick => pick.eventId),
      started: [...pickedByGtin(picks).values()].some(Boolean),
    }),
  }));
}

function withProgress({ picks, ...list }) {
  const picked = pickedByGtin(picks);
  const ending =
    remainderOf(list.lines, picks).length > 0 ? 'closed' : 'picked';
  return {
    ...list,
    status: list.closedAt === null ? 'open' : ending,
    lines: list.lines.map(line => ({
      ...line,
      scannedQty: picked.get(line.gtin) ?? 0,
    })),
  };
}

/** The open lists and then the latest closed ones, with picked against ordered. */
export async function listProgress({ db }, tenantId) {
  const owned = listsOf(db, tenantId);
  const open = owned
    .where('closedAt', 'is', null)
    .orderBy('pickLists.createdAt', 'desc')
    .orderBy('pickLists.name');
  const closed = owned
    .where('closedAt', 'is not', null)
    .orderBy('closedAt', 'desc')
    .orderBy('pickLists.id')
    .limit(CLOSED_LISTS_SHOWN);
  return [...(await withPicks(db, open)), ...(await withPicks(db, closed))].map(
    withProgress,
  );
}

/** The open lists that have an event. */
export async function startedListIds({ db }, tenantId) {
  const rows = await listsOf(db, tenantId)
    .innerJoin('picks', 'picks.listId', 'pickLists.id')
    .select('listId')
    .where('closedAt', 'is', null)
    .execute();
  return new Set(rows.map(row => row.listId));
}

export async function findList({ db }, tenantId, id) {
  const query = listsOf(db, tenantId).where('pickLists.id', '=', id);
  return (await withPicks(db, query))[0];
}

/** A list's events with what each picked, in the order in which they were confirmed. */
export async function picksOf({ db }, listId) {
  const rows = await db
    .selectFrom('picks')
    .innerJoin('events', join =>
      join
        .onRef('events.tenantId', '=', 'picks.tenantId')
        .onRef('events.id', '=', 'picks.eventId'),
    )
    .select(['id', 'docNumber', 'eventTime', 'closesList', 'voided'])
    .select(['lines', 'unlisted'])
    .where('listId', '=', listId)
    .orderBy('eventTime')
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    ...row,
    lines: JSON.parse(row.lines),
    voided: row.voided !== null,
    closesList: row.closesList === 1 && row.voided === null,
  }));
}

export async function findProgress(app, tenantId, id) {
  const list = await findList(app, tenantId, id);
  if (!list) {
    throw notFound('picking list');
  }
  return { ...withProgress(list), events: await picksOf(app, id) };
}

/** An event's PickLines and their `list`, which an event without one lacks. */
export async function findPickLines({ db }, tenantId, eventId) {
  await findOwned(db, 'events', { tenantId, id: eventId, thing: 'event' });
  const list = await db
    .selectFrom('picks')
    .innerJoin('pickLists', 'pickLists.id', 'picks.listId')
    .select(['id', 'name', 'picks.lines'])
    .where('picks.tenantId', '=', tenantId)
    .where('eventId', '=', eventId)
    .executeTakeFirst();
  return { list, lines: list ? JSON.parse(list.lines) : [] };
}
