import { randomUUID } from 'node:crypto';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import { chunksOf } from '../../core/index.js';
import { ApiError } from '../errors.js';
import { addOfficeEvent } from './officeEvents.js';
import { PART_SIZE } from './parts.js';
import { outstandingOf } from './queries.js';

/** Closes a delivery by events of its own, which can be voided like any other. */
export async function writeOff(app, tenantId, delivery, { reason, userId }) {
  const outermost = await outstandingOf(app, tenantId, delivery)
    .select(['key', 'updatedAt'])
    .where('parentKey', 'is', null)
    .execute();
  if (outermost.length === 0) {
    throw new ApiError(
      409,
      'delivery_closed',
      'Nothing of this delivery is outstanding.',
    );
  }
  for (const rows of chunksOf(outermost, PART_SIZE)) {
    // A phone's shipment can be dated a little ahead of the server's clock.
    const time = Math.max(app.now(), ...rows.map(row => row.updatedAt + 1));
    await app.ledger.write(tenantId, scope =>
      addOfficeEvent(scope, {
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
      }),
    );
    await nextLoopTurn();
  }
}
