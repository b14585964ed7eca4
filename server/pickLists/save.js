import { randomUUID } from 'node:crypto';
import { listLocations } from '../company/locations.js';
import { listPartners } from '../company/partners.js';
import { listProducts, ownersOf } from '../company/products.js';
import { upsertRows } from '../db/batches.js';
import { invalid, notFound } from '../errors.js';
import { quoted } from '../input/quoted.js';
import { countAgain } from './changes.js';
import { startedListIds } from './queries.js';
import { addLine, placesByName, readHeading, readLine } from './values.js';

const EDITED = [
  'name',
  'op',
  'locationId',
  'counterpartGln',
  'orderNumber',
  'lines',
];

// One order is often packed, shipped and received under the same name.
export const identityOf = ({ locationId, op, name }) =>
  `${locationId} ${op} ${name}`;

/** All that reading a typed or imported list needs to know. */
export async function contextOf(db, tenantId) {
  const lists = await db
    .selectFrom('pickLists')
    .select(['id', 'closedAt', ...EDITED])
    .where('tenantId', '=', tenantId)
    .execute();
  const locations = await listLocations({ db }, tenantId);
  const partners = await listPartners({ db }, tenantId);
  return {
    locations,
    locationsByName: placesByName(locations),
    counterpartsByName: placesByName([...locations, ...partners]),
    lists: new Map(lists.map(list => [identityOf(list), list])),
    started: await startedListIds({ db }, tenantId),
    owners: ownersOf(await listProducts({ db }, tenantId)),
  };
}

export function requireOpen(list) {
  if (list?.closedAt) {
    throw invalid(
      `List ${quoted(list.name)} has been picked or closed: a new list needs a new name.`,
      'name',
    );
  }
}

export async function writeLists(scope, lists, { started }) {
  const { db, tenantId, now } = scope;
  const rows = lists.map(list => ({
    ...list,
    tenantId,
    lines: JSON.stringify(list.lines),
    createdAt: now,
  }));
  await upsertRows(db, 'pickLists', rows, { key: ['id'], updated: EDITED });
  await countAgain(
    scope,
    lists.map(({ id }) => id).filter(id => started.has(id)),
  );
}

/** With an `id`, that list is replaced. */
export async function savePickList(scope, texts, id) {
  const context = await contextOf(scope.db, scope.tenantId);
  const current = [...context.lists.values()].find(l => l.id === id);
  if (id && !current) {
    throw notFound('picking list');
  }
  requireOpen(current);
  const list = {
    id: id ?? randomUUID(),
    ...readHeading(texts, context),
    lines: [],
  };
  if (
    context.started.has(id) &&
    (list.op !== current.op || list.locationId !== current.locationId)
  ) {
    throw invalid(
      'A list that has events keeps its operation and location.',
      list.op === current.op ? 'location' : 'op',
    );
  }
  const namesake = context.lists.get(identityOf(list));
  if (namesake && namesake !== current) {
    throw invalid(
      `A list for this operation and location is already named ${quoted(list.name)}.`,
      'name',
    );
  }
  texts.lines.forEach((line, at) =>
    addLine(`lines.${at}`, list.lines, readLine(`lines.${at}`, line, context)),
  );
  await writeLists(scope, [list], context);
  return list;
}
