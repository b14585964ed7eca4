import { findOwned } from '../../company/rows.js';
import { listOf, objectOf, TEXT, TIME } from '../../http/schemas.js';
import { BY_ID, INTEGER, withIsoTimes } from '../schemas.js';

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
