import { addFlag, OPERATIONS } from '../../core/index.js';
import { STOCK_CHANGED } from '../company/context.js';
import { announce } from '../ledger/scope.js';
import { setAnnounced } from './counts.js';

/** `applyOnePart` then takes its parts out of the ledger. Its file can be sent again. */
export const markVoided = ({ db }, id, voided) =>
  db
    .updateTable('supplierDeliveries')
    .set({ voided: JSON.stringify(voided), fingerprint: null, isApplied: 0 })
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
