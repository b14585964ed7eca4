import { sql } from 'kysely';
import { STOCK_CHANGED } from '../company/context.js';
import { jsonRows } from '../ledger/json.js';
import { announce } from '../ledger/scope.js';

// The ledger calls these as it writes, so that listing deliveries counts nothing.

/** Adds rows of stock to their shipments' counts, or with a `sign` of -1 takes them out. */
export const countOnTheirWay = ({ db, dialect, tenantId }, ids, sign) =>
  sql`
    insert into delivery_counts (tenant_id, site_gln, id, outstanding)
    select ${tenantId}, site_gln, shipment_id, ${sql.lit(sign)} * count(*)
    from stock where id ${jsonRows(dialect).amongIds(ids)} and shipment_id is not null
    group by 2, 3
    on conflict (tenant_id, id, site_gln)
    do update set outstanding = delivery_counts.outstanding + excluded.outstanding
  `.execute(db);

export const setAnnounced = ({ db, tenantId }, { id, destGln }, announced) =>
  db
    .insertInto('deliveryCounts')
    .values({ tenantId, id, siteGln: destGln, announced })
    .onConflict(conflict =>
      conflict
        .columns(['tenantId', 'id', 'siteGln'])
        .doUpdateSet({ announced }),
    )
    .execute();

/** Voiding any part of a supplier's delivery voids it all, and lets it be sent again. */
async function noteVoid(scope, { id, deliveryId, voided, counterpartGln }) {
  const { db } = scope;
  const { numDeletedRows } = await db
    .deleteFrom('deliveryParts')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!numDeletedRows) {
    return;
  }
  await db
    .updateTable('supplierDeliveries')
    .set({ voided: JSON.stringify(voided), fingerprint: null, isSettled: 0 })
    .where('id', '=', deliveryId)
    .execute();
  announce(scope, STOCK_CHANGED, counterpartGln);
}

/** An event check. A delivery that is decided again may have taken other goods. */
export async function checkDelivery(scope, { event }) {
  const { op, counterpartGln: destGln, voided } = event;
  if (op === 'shipment' && scope.sites.has(destGln)) {
    await setAnnounced(scope, { id: event.id, destGln }, null);
  } else if (op === 'delivery') {
    await setAnnounced(scope, { id: event.deliveryId, destGln }, null);
    if (voided && !voided.isBeingMoved) {
      await noteVoid(scope, event);
    }
  }
}
