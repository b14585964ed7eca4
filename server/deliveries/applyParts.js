import { addFlag } from '../../core/index.js';
import { STOCK_CHANGED } from '../company/context.js';
import { announce } from '../ledger/scope.js';
import { readStock } from '../ledger/stockTable.js';
import { voidEvent } from '../ledger/voidEvent.js';
import { setAnnounced } from './counts.js';
import { bringForward, timeBeforeReceipts } from './earlyReceipts.js';
import { addOfficeEvent } from './officeEvents.js';
import { codesOf } from './parts.js';
import { exceptionsOf } from './result.js';

const partsOf = ({ db }, { id }) =>
  db.selectFrom('deliveryParts').where('deliveryId', '=', id);

/** `{ count, keys }` of the codes that had arrived before their file did. */
async function alreadyReceived(scope, { events, subject }) {
  const { event, steps, outcomes } = subject;
  const found = [];
  // Otherwise no other event has touched these goods.
  if (events.size > 1) {
    const keys = steps
      .filter(step => !outcomes[step.position].skipped)
      .map(step => step.key);
    (await readStock(scope, keys, ['key', 'shipmentId']))
      .filter(row => row.shipmentId !== event.deliveryId)
      .forEach(row => addFlag(found, 'received', row.key));
  }
  return found[0];
}

async function addPart(scope, delivery, part) {
  const before = await partsOf(scope, delivery)
    .select('time')
    .where('number', '=', part.firstOfTree)
    .executeTakeFirstOrThrow();
  const codes = codesOf(part, delivery.time);
  const time = await timeBeforeReceipts(
    scope,
    delivery,
    codes.map(code => code.key),
    before.time ?? delivery.time,
  );
  await bringForward(scope, part, time);
  const replay = await addOfficeEvent(scope, {
    id: part.id,
    op: 'delivery',
    deliveryId: delivery.id,
    siteGln: delivery.sourceGln,
    counterpartGln: delivery.destGln,
    docNumber: delivery.docNumber,
    orderNumber: delivery.orderNumbers[0] ?? null,
    userId: delivery.userId,
    eventTime: time,
    tzOffset: delivery.tzOffset,
    codes,
  });
  const received = await alreadyReceived(scope, replay);
  await scope.db
    .updateTable('deliveryParts')
    .set({ time, codes: null, alreadyReceived: JSON.stringify(received) })
    .where('id', '=', part.id)
    .execute();
}

async function markApplied(scope, { id, fileId, voided }, delivery) {
  const { db, now } = scope;
  await db
    .updateTable('supplierDeliveries')
    .set({ isApplied: 1 })
    .where('id', '=', id)
    .execute();
  if (voided) {
    // These never reached the ledger.
    await db.deleteFrom('deliveryParts').where('deliveryId', '=', id).execute();
  } else {
    const { skipped } = await exceptionsOf(scope, id);
    await setAnnounced(scope, delivery, delivery.codeCount - skipped.count);
    await db
      .updateTable('deliveryFiles')
      .set({ finishedAt: now })
      .where('id', '=', fileId)
      .execute();
  }
  announce(scope, STOCK_CHANGED, delivery.destGln);
}

/**
 * Puts the next part of an accepted delivery into the ledger, or takes the last
 * part of a voided one out. True if there is more to do.
 */
export async function applyOnePart(scope, id) {
  const row = await scope.db
    .selectFrom('supplierDeliveries')
    .selectAll()
    .where(eb => eb.and({ id, tenantId: scope.tenantId, isApplied: 0 }))
    .executeTakeFirst();
  if (!row) {
    return false;
  }
  const delivery = JSON.parse(row.heading);
  const [next, following] = await partsOf(scope, row)
    .select('id')
    .where('time', row.voided ? 'is not' : 'is', null)
    .orderBy('number', row.voided ? 'desc' : 'asc')
    .limit(2)
    .execute();
  if (next && row.voided) {
    await voidEvent(scope, next.id, JSON.parse(row.voided));
  } else if (next) {
    const part = await partsOf(scope, row)
      .select(['id', 'deliveryId', 'firstOfTree', 'codes'])
      .where('id', '=', next.id)
      .executeTakeFirstOrThrow();
    await addPart(scope, delivery, part);
  }
  if (!following) {
    await markApplied(scope, row, delivery);
  }
  return Boolean(following);
}
