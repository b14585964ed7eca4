import { sql } from 'kysely';
import { DAY_MS, OPERATIONS } from '../../core/index.js';
import { jsonRows } from '../ledger/json.js';
import { stockByKeys } from '../ledger/stockTable.js';
import { moveOfficeEvents } from './officeEvents.js';

// A supplier may book its shipping after the goods have reached us. The delivery
// then counts from just before our receipt, whichever of the two is stored first.

// Leaves room for the unpacking that is dated just before a receipt.
const LEAD_MS = 2;

// An older receipt was of an earlier delivery, in a crate that has come again.
const MAX_EARLY_MS = 30 * DAY_MS;

/**
 * Whether a receipt of the code `s` was a receipt of the delivery's goods: the
 * company had not seen the code before, and did not send it back in between.
 * Operators pick the wrong GLN for a supplier, so an SSCC at the right site will do.
 */
const isReceiptOf = (receipt, { id, sourceGlns, destGln }, time) => sql`
  (${receipt.sourceGln} in (${sql.join(sourceGlns)}) or ${receipt.deliveryId} = ${id}
    or (${receipt.siteGln} = ${destGln} and s.gtin is null))
  and not exists (select 1 from history h where h.code_id = s.id
    and (h.time < ${receipt.time}
      or (h.time < ${time} and h.site_gln in (${sql.join(sourceGlns)}))))`;

const scansOf = ({ dialect }, test) =>
  jsonRows(dialect).lookUp(
    'steps',
    'scan',
    sql`scan.code_id = s.id and scan.role = 'scanned' and ${test}`,
  );

/** The time from which some of a delivery's codes count: `time`, or earlier. */
export async function timeBeforeReceipts(scope, delivery, keys, time) {
  const { lookUp } = jsonRows(scope.dialect);
  const receipt = {
    sourceGln: sql`e.counterpart_gln`,
    siteGln: sql`e.site_gln`,
    deliveryId: sql`e.delivery_id`,
    time: sql`scan.first_time`,
  };
  const isEarly = sql`scan.first_time >= ${time - MAX_EARLY_MS}
    and scan.first_time < ${time + LEAD_MS}`;
  const isItsEvent = sql`e.tenant_id = s.tenant_id and e.id = scan.event_id`;
  const { rows } = await sql`
    select min(scan.first_time) as first ${stockByKeys(scope, keys)}
    cross join ${scansOf(scope, isEarly)}
    cross join ${lookUp('events', 'e', isItsEvent)}
    where e.op = 'receipt' and e.voided is null
      and ${isReceiptOf(receipt, delivery, time)}
  `.execute(scope.db);
  return rows[0].first === null ? time : rows[0].first - LEAD_MS;
}

/** Moves the parts that share a part's trees to a time, unless they are earlier. */
export async function bringForward(scope, { deliveryId, firstOfTree }, time) {
  const parts = await scope.db
    .updateTable('deliveryParts')
    .set({ time })
    .where(eb => eb.and({ deliveryId, firstOfTree }))
    .where('time', '>', time)
    .returning('id')
    .execute();
  await moveOfficeEvents(scope, parts.map(part => part.id).sort(), time);
}

/** Before a phone's event is accepted: brings forward the deliveries that it received early. */
export async function makeWayForReceipt(scope, event) {
  if (!OPERATIONS[event.op].fields.delivery) {
    return;
  }
  const time = event.codes.reduce(
    (first, code) =>
      event.movesAtConfirm ? first : Math.min(first, code.scannedAt ?? first),
    event.eventTime,
  );
  const later = await scope.db
    .selectFrom('deliveryParts as part')
    .innerJoin('supplierDeliveries as whole', 'whole.id', 'part.deliveryId')
    .select(['part.id', 'deliveryId', 'firstOfTree', 'time', 'heading'])
    .where('part.tenantId', '=', scope.tenantId)
    .where('time', '>', time - LEAD_MS)
    .where('time', '<=', time + MAX_EARLY_MS)
    .execute();
  if (later.length === 0) {
    return;
  }

  const received = stockByKeys(
    scope,
    event.codes.map(code => code.key),
  );
  const { rows } = await sql`select distinct scan.event_id ${received}
    cross join ${scansOf(scope, sql`scan.last_time > ${time - LEAD_MS}`)}
  `.execute(scope.db);
  const sharing = new Set(rows.map(row => row.eventId));
  const receipt = {
    sourceGln: sql`cast(${event.counterpartGln} as text)`,
    siteGln: sql`cast(${event.siteGln} as text)`,
    deliveryId: sql`cast(${event.deliveryId ?? ''} as text)`,
    time,
  };
  for (const part of later.filter(({ id }) => sharing.has(id))) {
    const found = await sql`select 1 as found ${received}
      cross join ${scansOf(scope, sql`scan.event_id = ${part.id}`)}
      where ${isReceiptOf(receipt, JSON.parse(part.heading), part.time)} limit 1
    `.execute(scope.db);
    if (found.rows.length > 0) {
      await bringForward(scope, part, time - LEAD_MS);
    }
  }
}
