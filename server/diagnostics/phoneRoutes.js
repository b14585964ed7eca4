import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { MAX_DIAGNOSTICS_BYTES } from '../../core/limits.js';
import { objectOf, TEXT } from '../http/schemas.js';
import { MAX_BODY_BYTES, readZip } from './readZip.js';

export const KEPT_PER_DEVICE = 5;

async function keep(trx, upload) {
  const { tenantId, deviceId } = upload;
  const isFromDevice = eb => eb.and({ tenantId, deviceId });
  const newest = trx
    .selectFrom('diagnostics')
    .select('id')
    .where(isFromDevice)
    .orderBy('createdAt', 'desc')
    .limit(KEPT_PER_DEVICE - 1);
  await trx
    .deleteFrom('diagnostics')
    .where(isFromDevice)
    .where('id', 'not in', newest)
    .execute();
  await trx.insertInto('diagnostics').values(upload).execute();
}

export default async function diagnosticsRoutes(app) {
  await app.register(multipart, {
    limits: { fileSize: MAX_DIAGNOSTICS_BYTES, files: 1, fields: 0 },
  });

  app.post(
    '/diagnostics',
    {
      onRequest: app.requireOperator,
      bodyLimit: MAX_BODY_BYTES,
      // The body is a stream, so its schema describes it and readZip checks it.
      validatorCompiler: () => () => true,
      schema: {
        summary: "Upload a zip of the device's database and log",
        consumes: ['multipart/form-data'],
        body: objectOf({ file: { type: 'string', format: 'binary' } }),
        response: { 200: objectOf({ id: TEXT }) },
      },
    },
    async request => {
      const { tenantId, deviceId, userId } = request.auth;
      const zip = await readZip(request);
      await app.waitForEarlierUploads(request);
      const id = randomUUID();
      const upload = { id, tenantId, deviceId, userId, zip, size: zip.length };
      await app.db
        .transaction()
        .execute(trx => keep(trx, { ...upload, createdAt: app.now() }));
      return { id };
    },
  );
}
