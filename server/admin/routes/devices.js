import { revokeDevice } from '../../company/devices.js';
import { listOf, objectOf, TEXT, TIME } from '../../http/schemas.js';
import { BY_ID, orNull, TIME_OR_NULL, withIsoTimes } from '../schemas.js';

const DEVICE = objectOf({
  id: TEXT,
  locationName: TEXT,
  appVersion: orNull(TEXT),
  enrolledAt: TIME,
  lastSeenAt: TIME_OR_NULL,
  revokedAt: TIME_OR_NULL,
});

export default function devices(app, route) {
  route(
    'GET',
    '/devices',
    { summary: 'List devices', reply: listOf(DEVICE) },
    async tenantId => {
      const rows = await app.db
        .selectFrom('devices')
        .innerJoin('locations', 'locations.id', 'devices.locationId')
        .selectAll('devices')
        .select('locations.name as locationName')
        .where('devices.tenantId', '=', tenantId)
        .orderBy('devices.enrolledAt', 'desc')
        .execute();
      return rows.map(withIsoTimes);
    },
  );

  route(
    'DELETE',
    '/devices/:id',
    { summary: 'Revoke a device', params: BY_ID },
    (tenantId, { params }) => revokeDevice(app, tenantId, params.id),
  );
}
