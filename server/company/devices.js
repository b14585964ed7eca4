import { revokeOwned } from './rows.js';

/** Shuts a device out until it is enrolled with a new invitation. */
export async function revokeDevice(app, tenantId, id) {
  await revokeOwned(app, 'devices', { tenantId, id, thing: 'device' });
  await app.recheckSockets(tenantId);
}
