import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { sql } from 'kysely';
import { NOWHERE } from '../../core/deliveries/stepFunctions.js';
import { getEvent } from '../ledger/eventTable.js';
import { jsonRows } from '../ledger/json.js';
import { readStock } from '../ledger/stockTable.js';
import { DEPARTURE_DETAILS, departuresOf } from '../shipments/departures.js';
import { eventIdsWith } from './parts.js';

// A query takes about this many codes, reckoning so many children to a container.
const CODES_AT_ONCE = 5000;
const CHILDREN = 50;
const NEVER = String(Number.MAX_SAFE_INTEGER);

/** `[id, time]` of the outermost codes that an event sent, in batches. */
async function batchesOf(scope, eventId) {
  const times = new Map(
    departuresOf(await getEvent(scope, eventId, DEPARTURE_DETAILS)),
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

/**
 * Starts a query with `goods (id, here_at, elsewhere_at)`: the `roots` and all that
 * they held. The times are the first at which the destination, and anyone else,
 * then handled the code or a container that it left in.
 */
function withGoods({ dialect }, roots, destGln) {
  const { elements, lookUp } = jsonRows(dialect);
  const firstHandled = (operator, codeId, since, atLatest) => sql`coalesce(
    (select min(later.time) from history later
      where later.code_id = ${sql.raw(codeId)} and later.handled_by ${sql.raw(operator)} ${destGln}
        and later.time > ${sql.raw(since)} and later.handled_at > ${sql.raw(since)}
        and later.time < ${sql.raw(atLatest)}), ${sql.raw(atLatest)})`;
  const isHeld = sql`h.parent_id = goods.id and h.until > goods.time and h.time <= goods.time`;
  return sql`with recursive goods (id, time, here_at, elsewhere_at) as (
    select root.id, root.time,
      ${firstHandled('=', 'root.id', 'root.time', NEVER)},
      ${firstHandled('<>', 'root.id', 'root.time', NEVER)}
    from (select cast(value ->> 0 as bigint) as id, cast(value ->> 1 as bigint) as time
      from ${elements(JSON.stringify(roots))}) as root
    union
    select h.code_id, goods.time,
      ${firstHandled('=', 'h.code_id', 'goods.time', 'goods.here_at')},
      ${firstHandled('<>', 'h.code_id', 'goods.time', 'goods.elsewhere_at')}
    from goods cross join ${lookUp('history', 'h', isHeld)}
  )`;
}

async function countByStatus(scope, { id, destGln }, roots) {
  const { lookUp } = jsonRows(scope.dialect);
  const { rows } = await sql`
    ${withGoods(scope, roots, destGln)}
    select s.gtin, s.lot, s.expiry,
      case when s.shipment_id = ${id} and s.site_gln = ${NOWHERE} then 'writtenOff'
        when s.shipment_id = ${id} then 'outstanding'
        when s.state = 'shipped' and s.site_gln = ${destGln}
          and goods.elsewhere_at <= goods.here_at then 'replaced'
        when s.site_gln <> ${destGln} and goods.elsewhere_at < goods.here_at then 'elsewhere'
        else 'received' end as status,
      count(*) as count
    from goods cross join ${lookUp('stock', 's', sql`s.id = goods.id`)}
    group by 1, 2, 3, 4
  `.execute(scope.db);
  return rows;
}

/**
 * What a delivery announced and what has become of it: a line for each product,
 * lot and expiry, and one with no GTIN for SSCCs. `replaced` codes are on their
 * way under a later delivery, and those `elsewhere` turned up at another place first.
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
          elsewhere: 0,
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
