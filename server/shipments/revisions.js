import { byStepOrder, OPERATIONS } from '../../core/index.js';

// `shipments` has a row for each shipment from one of our sites. Its version is
// the tenant's when the goods, as they left, may last have changed. Whatever was
// derived at another version is looked at again when somebody asks for it.

/** Whether a code that was known now has another first step. */
const hasNewOrigin = ({ rows, storedRows }) =>
  storedRows.length > 0 &&
  (rows.length === 0 || byStepOrder(rows[0], storedRows[0]) !== 0);

/** Notes the shipments that a replay has added or may have changed. */
export async function noteShipments(scope, { events, history, subject }) {
  const { db, tenantId, version, sites } = scope;
  // A replay reads every shipment of a container that holds a changed code.
  for (const { event } of events.values()) {
    if (OPERATIONS[event.op].ships && sites.has(event.siteGln)) {
      const { id, counterpartGln: destGln, eventTime } = event;
      await db
        .insertInto('shipments')
        .values({ tenantId, id, destGln, eventTime, version })
        .onConflict(conflict =>
          conflict.columns(['tenantId', 'id']).doUpdateSet({ version }),
        )
        .execute();
    }
  }
  // Who commissioned a unit is not part of its later history, so the replay
  // can end before it reaches the unit's shipment.
  if (Array.from(history.codes.values()).some(hasNewOrigin)) {
    await db
      .updateTable('shipments')
      .set({ version })
      .where('tenantId', '=', tenantId)
      .where('eventTime', '>=', subject.firstTime)
      .execute();
  }
}

/** Sets columns of a shipment, unless it has changed since `version`. True if it did. */
export async function updateShipment(
  { db, tenantId },
  { id, version },
  values,
) {
  const { numUpdatedRows } = await db
    .updateTable('shipments')
    .set(values)
    .where(eb => eb.and({ tenantId, id, version }))
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
