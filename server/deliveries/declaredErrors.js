import { selectAmong } from '../db/batches.js';
import { checkEventsAgain } from '../ledger/eventChecks.js';
import { getSummary } from '../ledger/eventTable.js';
import { markVoided } from './checkDelivery.js';
import { exceptionsOf } from './result.js';

// A supplier takes a shipping event back by repeating it, with an error
// declaration, in a later file.

/** The earlier deliveries that have an event in a file's `inError`. A partner finds only its own. */
export async function deliveriesInError({ db, tenantId }, inError, partnerGln) {
  const rows = await selectAmong(
    db
      .selectFrom('supplierDeliveries')
      .selectAll()
      .where('tenantId', '=', tenantId)
      .orderBy('id'),
    'identity',
    inError.keys(),
  );
  return rows
    .map(row => ({
      ...row,
      heading: JSON.parse(row.heading),
      eventDigests: JSON.parse(row.eventDigests),
    }))
    .filter(
      ({ identity, heading, eventDigests }) =>
        (!partnerGln || heading.sourceGlns.includes(partnerGln)) &&
        eventDigests.some(digest => inError.get(identity).has(digest)),
    );
}

async function isAllOnItsWay(scope, { id, heading }) {
  const { db, tenantId } = scope;
  const counts = await db
    .selectFrom('deliveryCounts')
    .select('outstanding')
    .where(eb => eb.and({ tenantId, id, siteGln: heading.destGln }))
    .executeTakeFirst();
  const { skipped } = await exceptionsOf(scope, id);
  return counts?.outstanding === heading.codeCount - skipped.count;
}

async function flagError(scope, id) {
  await scope.db
    .updateTable('supplierDeliveries')
    .set({ hasError: 1 })
    .where('id', '=', id)
    .execute();
  // Otherwise it gets its flag as it enters the ledger.
  if (await getSummary(scope, id)) {
    await checkEventsAgain(scope, [id]);
  }
}

/**
 * Voids one of `deliveriesInError` if all its shipping is in error and none of
 * it has arrived. Any other is flagged for the administrator, since a file never
 * changes what is in our stock. Resolves to `{ id, docNumber, isVoided }`.
 */
export async function actOnError(scope, delivery, inError) {
  const { id, identity, heading, eventDigests, voided } = delivery;
  const outcome = isVoided => ({ id, docNumber: heading.docNumber, isVoided });
  if (voided) {
    return outcome(true);
  }
  const isAllInError = eventDigests.every(digest =>
    inError.get(identity).has(digest),
  );
  if (!isAllInError || !(await isAllOnItsWay(scope, delivery))) {
    await flagError(scope, id);
    return outcome(false);
  }
  await markVoided(scope, id, {
    by: 'The supplier',
    reason: 'A later file declared this shipment to be in error.',
    at: new Date(scope.now).toISOString(),
  });
  return outcome(true);
}
