import { revokeDevice } from '../../company/devices.js';
import { findOwned } from '../../company/rows.js';
import { listOf, objectOf, TEXT, TIME } from '../../http/schemas.js';
import {
  BY_ID,
  INTEGER,
  orNull,
  TIME_OR_NULL,
  withIsoTimes,
} from '../schemas.js';

const DEVICE = objectOf({
  id: TEXT,
  locationName: TEXT,
  appVersion: orNull(TEXT),
  enrolledAt: TIME,
  lastSeenAt: TIME_OR_NULL,
  revokedAt: TIME_OR_NULL,
});

const UPLOAD = objectOf({
  id: TEXT,
  deviceId: TEXT,
  userName: TEXT,
  createdAt: TIME,
  size: INTEGER,
});

const ZIP = {
  content: { 'application/zip': { schema: { ...TEXT, format: 'binary' } } },
};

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

  route(
    'GET',
    '/diagnostics',
    { summary: 'List diagnostics, newest first', reply: listOf(UPLOAD) },
    async tenantId => {
      const rows = await app.db
        .selectFrom('diagnostics as d')
        .innerJoin('users', 'users.id', 'd.userId')
        .select([
          'd.id',
          'd.deviceId',
          'd.createdAt',
          'd.size',
          'users.name as userName',
        ])
        .where('d.tenantId', '=', tenantId)
        .orderBy('d.createdAt', 'desc')
        .execute();
      return rows.map(withIsoTimes);
    },
  );

  route(
    'GET',
    '/diagnostics/:id',
    { summary: 'Download diagnostics', params: BY_ID, reply: ZIP },
    async (tenantId, { params: { id } }, reply) => {
      const upload = await findOwned(app.db, 'diagnostics', {
        tenantId,
        id,
        thing: 'upload',
      });
      reply
        .type('application/zip')
        .header(
          'content-disposition',
          `attachment; filename="diagnostics-${upload.id}.zip"`,
        );
      return upload.zip;
    },
  );
}
