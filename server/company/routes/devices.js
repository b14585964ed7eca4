import { withIsoTimes } from '../../http/isoTimes.js';
import {
  BY_ID,
  listOf,
  objectOf,
  orNull,
  TEXT,
  TIME,
  TIME_OR_NULL,
} from '../../http/schemas.js';
import { revokeDevice } from '../devices.js';

const DEVICE = objectOf({
  id: TEXT,
  userNames: {
    ...listOf(TEXT),
    description: 'Who has signed in, latest first',
  },
  locationName: TEXT,
  appVersion: orNull(TEXT),
  enrolledAt: TIME,
  lastSeenAt: TIME_OR_NULL,
  revokedAt: TIME_OR_NULL,
});

async function userNamesByDevice(db, tenantId) {
  const rows = await db
    .selectFrom('deviceUsers')
    .innerJoin('users', 'users.id', 'deviceUsers.userId')
    .select(['deviceId', 'name'])
    .where('deviceUsers.tenantId', '=', tenantId)
    .orderBy('signedInAt', 'desc')
    .execute();
  const names = new Map();
  for (const { deviceId, name } of rows) {
    names.set(deviceId, [...(names.get(deviceId) ?? []), name]);
  }
  return names;
}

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
      const names = await userNamesByDevice(app.db, tenantId);
      return rows.map(row =>
        withIsoTimes({ ...row, userNames: names.get(row.id) ?? [] }),
      );
    },
  );

  route(
    'DELETE',
    '/devices/:id',
    { summary: 'Revoke a device', params: BY_ID },
    (tenantId, { params }) => revokeDevice(app, tenantId, params.id),
  );
}
