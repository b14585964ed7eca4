import { stageFile } from './keptFiles.js';

// Bounds what one partner can store without announcing anything.
const MAX_WAITING = 20;

/**
 * Keeps a partner's file that lacks only a destination, for the administrator to
 * choose one. Resolves to its id, or throws the `refusal` if too many are waiting.
 */
export async function keepWaiting(
  app,
  { tenantId, partnerGln },
  upload,
  refusal,
) {
  const others = await app.db
    .selectFrom('deliveryFiles')
    .select('id')
    .where(eb => eb.and({ tenantId, partnerGln, state: 'waiting' }))
    .execute();
  if (others.length >= MAX_WAITING) {
    throw refusal;
  }
  const { format } = refusal.extra;
  const id = await stageFile(app, tenantId, upload, { format, partnerGln });
  const result = {
    deliveries: [],
    inError: [],
    ignored: [],
    problem: refusal.message,
  };
  await app.db
    .updateTable('deliveryFiles')
    .set({
      state: 'waiting',
      finishedAt: app.now(),
      result: JSON.stringify(result),
    })
    .where('id', '=', id)
    .execute();
  return id;
}
