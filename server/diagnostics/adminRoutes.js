import { findOwned } from '../company/rows.js';
import { setDownload } from '../http/download.js';
import { withIsoTimes } from '../http/isoTimes.js';
import {
  BY_ID,
  INTEGER,
  listOf,
  objectOf,
  TEXT,
  TIME,
} from '../http/schemas.js';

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

export default function diagnostics(app, route) {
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
      setDownload(reply, 'application/zip', `diagnostics-${upload.id}.zip`);
      return upload.zip;
    },
  );
}
