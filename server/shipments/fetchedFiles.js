import { updateOwned } from '../company/rows.js';
import { describeShipment } from './describe.js';

// A shipment's row remembers the digest of the file that was last fetched, and
// whether the shipment differed from it at `comparedVersion`.

const update = ({ db }, tenantId, id, values) =>
  updateOwned(db, 'shipments', { tenantId, id, thing: 'shipment' }, values);

export const noteFetched = (app, tenantId, { id, version, digest }) =>
  update(app, tenantId, id, {
    fetchedAt: app.now(),
    fetchedDigest: digest,
    comparedVersion: version,
    comparedDigest: digest,
    dismissedDigest: null,
  });

/** Takes a shipment off the list below, until it changes again. */
export const dismissChange = (app, tenantId, id) =>
  update(app, tenantId, id, eb => ({
    dismissedDigest: eb.ref('comparedDigest'),
  }));

/** `{ id, docNumber }` of each shipment that has changed since its file was fetched. */
export async function listChanged(app, tenantId) {
  const shipments = app.db
    .selectFrom('shipments')
    .select('shipments.id')
    .where('shipments.tenantId', '=', tenantId);
  const due = shipments.whereRef('comparedVersion', '<', 'version');
  for (const { id } of await due.execute()) {
    const { version, digest } = await describeShipment(app, tenantId, id);
    await update(app, tenantId, id, {
      comparedVersion: version,
      comparedDigest: digest,
    });
  }
  return shipments
    .innerJoin('events', join =>
      join
        .onRef('events.tenantId', '=', 'shipments.tenantId')
        .onRef('events.id', '=', 'shipments.id'),
    )
    .select('docNumber')
    .whereRef('comparedDigest', '!=', 'fetchedDigest')
    .whereRef('comparedDigest', 'is distinct from', 'dismissedDigest')
    .execute();
}
