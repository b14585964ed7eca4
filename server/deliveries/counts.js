import { sql } from 'kysely';
import { addFlag, OPERATIONS } from '../../core/index.js';
import { STOCK_CHANGED } from '../company/context.js';
import { upsertRows } from '../db/batches.js';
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

export const setAnnounced = (
  { db, tenantId, version },
  { id, destGln },
  announced,
) =>
  upsertRows(
    db,
    'deliveryCounts',
    [{ tenantId, id, siteGln: destGln, announced, changedVersion: version }],
    {
      key: ['tenantId', 'id', 'siteGln'],
      updated: ['announced', 'changedVersion'],
    },
  );

/** Settling then takes its parts out of the ledger. It can be sent again. */
export const markVoided = ({ db }, id, voided) =>
  db
    .updateTable('supplierDeliveries')
    .set({ voided: JSON.stringify(voided), fingerprint: null, isSettled: 0 })
    .where('id', '=', id)
    .execute();

/** Voiding any part of a supplier's delivery voids it all. */
async function noteVoid(scope, { id, deliveryId, voided, counterpartGln }) {
  const { numDeletedRows } = await scope.db
    .deleteFrom('deliveryParts')
    .where('id', '=', id)
    .executeTakeFirst();
  if (numDeletedRows) {
    await markVoided(scope, deliveryId, voided);
    announce(scope, STOCK_CHANGED, counterpartGln);
  }
}

const hasError = ({ db }, id) =>
  db
    .selectFrom('supplierDeliveries')
    .select('id')
    .where(eb => eb.and({ id, hasError: 1 }))
    .executeTakeFirst();

/** An event check. A delivery that is decided again may have taken other goods. */
export async function checkDelivery(scope, { event }, { flags }) {
  const { op, counterpartGln: destGln, voided } = event;
  const { ships, announces } = OPERATIONS[op];
  if (ships && scope.sites.has(destGln)) {
    await setAnnounced(scope, { id: event.id, destGln }, null);
  } else if (announces) {
    await setAnnounced(scope, { id: event.deliveryId, destGln }, null);
    if (voided && !voided.isBeingMoved) {
      await noteVoid(scope, event);
    } else if (await hasError(scope, event.id)) {
      addFlag(flags, 'declared_in_error');
    }
  }
}
