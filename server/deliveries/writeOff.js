import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ApiError } from '../errors.js';
import { addOfficeEvent } from './officeEvents.js';
import { PART_SIZE } from './parts.js';
import { outstandingOf } from './queries.js';

/** Writes off the next outermost codes past a row of stock. Resolves to the last one's id. */
async function writeOffSome(scope, delivery, afterId, { reason, userId }) {
  const rows = await outstandingOf(scope, scope.tenantId, delivery)
    .select(['id', 'key', 'updatedAt'])
    .where('parentKey', 'is', null)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(PART_SIZE)
    .execute();
  if (rows.length === 0) {
    return undefined;
  }
  // A phone's shipment can be dated a little ahead of the server's clock.
  const time = Math.max(scope.now, ...rows.map(row => row.updatedAt + 1));
  await addOfficeEvent(scope, {
    id: randomUUID(),
    op: 'write_off',
    deliveryId: delivery.id,
    siteGln: delivery.destGln,
    counterpartGln: delivery.sourceGln,
    docNumber: delivery.docNumber,
    reason,
    userId,
    eventTime: time,
    codes: rows.map(({ key }) => ({
      key,
      raw: '',
      scannedAt: time,
      manual: false,
    })),
  });
  return rows.at(-1).id;
}

/** Closes a delivery by events of its own, which can be voided like any other. */
export async function writeOff(app, tenantId, delivery, who) {
  const next = afterId =>
    app.ledger.write(tenantId, scope =>
      writeOffSome(scope, delivery, afterId, who),
    );
  let lastId = await next(0);
  if (!lastId) {
    throw new ApiError(
      409,
      'delivery_closed',
      'Nothing of this delivery is outstanding.',
    );
  }
  while (lastId) {
    await yieldToEventLoop();
    lastId = await next(lastId);
  }
}
