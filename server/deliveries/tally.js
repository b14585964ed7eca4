import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sql } from 'kysely';
import { NOWHERE } from '../../core/deliveries/stepFunctions.js';
import { getEvent } from '../ledger/eventTable.js';
import { withCodesInside } from '../ledger/historyTable.js';
import { jsonRows } from '../ledger/json.js';
import { readStock } from '../ledger/stockTable.js';
import { eventIdsWith } from './parts.js';

// A query takes about this many codes, reckoning so many children to a container.
const CODES_AT_ONCE = 5000;
const CHILDREN = 50;

/** `[id, time]` of the outermost codes that an event sent, in batches. */
async function batchesOf(scope, eventId) {
  const { eventTime, outcomes } = await getEvent(scope, eventId, ['outcomes']);
  const times = new Map(
    outcomes
      .filter(({ listed }) => listed)
      .map(({ listed, leftAt }) => [listed, leftAt ?? eventTime]),
  );
  const keys = Array.from(times.keys());
  const batches = [];
  let size = Infinity;
  for (const row of await readStock(scope, keys, [
    'key',
    'id',
    'levelsInside',
  ])) {
    if (size >= CODES_AT_ONCE) {
      batches.push([]);
      size = 0;
    }
    batches.at(-1).push([row.id, times.get(row.key)]);
    size += CHILDREN ** row.levelsInside;
  }
  return batches;
}

async function countByStatus(scope, { id, destGln, fileId }, roots) {
  const { lookUp } = jsonRows(scope.dialect);
  const { rows } = await sql`
    ${withCodesInside(scope, roots)}
    select s.gtin, s.lot, s.expiry,
      case when s.shipment_id = ${id} and s.site_gln = ${NOWHERE} then 'writtenOff'
        when s.shipment_id = ${id} then 'outstanding'
        when s.state = 'shipped' and s.site_gln = ${fileId ? destGln : null} then 'replaced'
        else 'received' end as status,
      count(*) as count
    from inside cross join ${lookUp('stock', 's', sql`s.id = inside.id`)}
    group by 1, 2, 3, 4
  `.execute(scope.db);
  return rows;
}

/**
 * What a delivery announced and what has become of it: a line for each product,
 * lot and expiry, and one with no GTIN for SSCCs. `replaced` codes are on their
 * way under a later file.
 */
export async function tallyDelivery(app, tenantId, delivery) {
  const read = work => app.ledger.read(tenantId, work);
  const lines = new Map();
  for (const eventId of await eventIdsWith(app, tenantId, delivery.id)) {
    for (const roots of await read(scope => batchesOf(scope, eventId))) {
      await yieldToEventLoop();
      const rows = await read(scope => countByStatus(scope, delivery, roots));
      for (const { status, count, ...goods } of rows) {
        const name = Object.values(goods).join(' ');
        const line = lines.get(name) ?? {
          ...goods,
          announced: 0,
          received: 0,
          outstanding: 0,
          writtenOff: 0,
          replaced: 0,
        };
        line.announced += count;
        line[status] += count;
        lines.set(name, line);
      }
    }
  }
  return Array.from(lines.keys())
    .sort()
    .map(name => lines.get(name));
}

/** Counts what a delivery announced, and keeps the number unless it changed meanwhile. */
export async function countAnnounced(app, tenantId, delivery) {
  const { id, destGln: siteGln, changedVersion } = delivery;
  const lines = await tallyDelivery(app, tenantId, delivery);
  const announced = lines.reduce((sum, line) => sum + line.announced, 0);
  await app.db
    .updateTable('deliveryCounts')
    .set({ announced })
    .where(eb => eb.and({ tenantId, id, siteGln, changedVersion }))
    .execute();
  return announced;
}
