import { sql } from 'kysely';
import { OPERATIONS, routeOf } from '../../core/index.js';
import { getSummaries } from '../ledger/eventTable.js';
import { jsonRows } from '../ledger/json.js';
import { readStock } from '../ledger/stockTable.js';
import { PRODUCT_OF_CODE, UNITS_OF_CODE } from '../reports/stockColumns.js';
import { summed } from './summed.js';

const FOREVER = sql.lit(Number.MAX_SAFE_INTEGER);

const codesOfLot = ({ tenantId }, { gtins, lot }) => sql`
  select id, key, parent_key, state, site_gln as gln, shipment_id, expiry,
    ${PRODUCT_OF_CODE} as gtin, ${UNITS_OF_CODE} as count
  from stock where lot = ${lot} and tenant_id = ${tenantId}
    and state is not null and ${PRODUCT_OF_CODE} in (${sql.join(gtins)})`;

/** The keys of the containers around each of some containers, from itself outwards. */
async function nestingOf(scope, keys) {
  const parents = new Map();
  let wanted = keys;
  while (wanted.length > 0) {
    const rows = await readStock(
      scope,
      [...new Set(wanted)],
      ['key', 'parentKey'],
    );
    rows.forEach(({ key, parentKey }) => parents.set(key, parentKey));
    wanted = rows
      .map(row => row.parentKey)
      .filter(key => key && !parents.has(key));
  }
  const chainFrom = key => (key ? [key, ...chainFrom(parents.get(key))] : []);
  return new Map([...parents.keys()].map(key => [key, chainFrom(key)]));
}

/**
 * Each code of `lot`, which is `{ gtins, lot }`: where it is, in which
 * `containers`, by which `shipment`, and the `originGln` of its first event.
 */
export async function unitsOfLot(scope, lot) {
  const { rows } = await sql`
    select unit.*, (select event_id from history where code_id = unit.id
      order by time, event_id, position limit 1) as first_event_id
    from (${codesOfLot(scope, lot)}) as unit order by state, gln, key
  `.execute(scope.db);
  const nesting = await nestingOf(
    scope,
    rows.map(row => row.parentKey).filter(Boolean),
  );
  const events = await getSummaries(
    scope,
    rows.flatMap(row => [row.firstEventId, row.shipmentId]),
  );
  return rows.map(({ firstEventId, ...unit }) => ({
    ...unit,
    containers: nesting.get(unit.parentKey) ?? [],
    shipment: events.get(unit.shipmentId),
    originGln: routeOf(events.get(firstEventId)).sourceGln,
  }));
}

/** Other rows only fill in a label. The office's events place goods in their delivery's name. */
const isMoveBy = (event, { placedBy }) =>
  placedBy === (OPERATIONS[event.op].byOffice ? event.deliveryId : event.id);

/** The events that moved, destroyed or wrote off any of a lot, each with its `count`. */
async function movementsOf(scope, lot) {
  const { lookUp } = jsonRows(scope.dialect);
  // A unit's carriers are itself and, for a span of time, each container around it.
  const { rows } = await sql`
    with recursive carriers (unit_id, count, id, since, until) as (
      select id, count, cast(id as bigint), cast(0 as bigint), cast(${FOREVER} as bigint)
      from (${codesOfLot(scope, lot)}) as unit
      union all
      select c.unit_id, c.count, h.parent_id,
        case when h.time > c.since then h.time else c.since end,
        case when h.until < c.until then h.until else c.until end
      from carriers c cross join ${lookUp('history', 'h', sql`h.code_id = c.id and h.parent_id is not null and h.until > c.since and h.time < c.until`)}
    )
    select event_id, placed_by, cast(sum(count) as bigint) as count from (
      select distinct c.unit_id, c.count, h.event_id, h.placed_by
      from carriers c cross join ${lookUp('history', 'h', sql`h.code_id = c.id and h.placed_by is not null and h.time >= c.since and h.time < c.until`)}
    ) as moves group by event_id, placed_by
  `.execute(scope.db);
  const events = await getSummaries(
    scope,
    rows.map(row => row.eventId),
  );
  return rows
    .filter(row => isMoveBy(events.get(row.eventId), row))
    .map(({ eventId, count }) => ({ ...events.get(eventId), count }))
    .filter(event => !event.parentKey)
    .sort((a, b) => a.eventTime - b.eventTime || a.version - b.version);
}

/** Lots that a keyboard's Caps Lock may have parted from this one. */
async function similarLots({ db, tenantId }, { gtins, lot }) {
  const rows = await db
    .selectFrom('stockTotals')
    .select('lot')
    .distinct()
    .where('tenantId', '=', tenantId)
    .where('gtin', 'in', gtins)
    .where(sql`lot <> ${lot} and lower(lot) = lower(${lot})`)
    .execute();
  return rows.map(row => row.lot);
}

export async function traceLot(scope, lot) {
  const units = await unitsOfLot(scope, lot);
  return {
    expiries: [...new Set(units.map(unit => unit.expiry))]
      .filter(Boolean)
      .sort(),
    origins: summed(units, ({ originGln }) => ({ gln: originGln })),
    places: summed(units, ({ state, gln }) => ({ gln, state })),
    containers: summed(
      units.filter(unit => unit.parentKey),
      ({ gln, state, containers }) => ({ gln, state, keys: containers }),
    ),
    movements: await movementsOf(scope, lot),
    similarLots: await similarLots(scope, lot),
  };
}
