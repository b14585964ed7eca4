import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { MAX_DIAGNOSTICS_BYTES } from '../../core/limits.js';
import { ApiError, badRequest } from '../errors.js';
import { objectOf, TEXT } from '../http/schemas.js';

export const KEPT_PER_DEVICE = 5;

// Room for the boundaries and headers around the file.
const MAX_BODY_BYTES = MAX_DIAGNOSTICS_BYTES + 16 * 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';

const tooLarge = () =>
  new ApiError(
    413,
    'too_large',
    `Diagnostics can be at most ${MAX_DIAGNOSTICS_BYTES / 2 ** 20} MB.`,
  );

const malformed = () =>
  badRequest('Send one zip file as the multipart part named "file".');

async function readZip(request) {
  let part;
  let zip;
  try {
    part = await request.file();
    part.file.on('limit', () => part.file.destroy(tooLarge()));
    zip = await part.toBuffer();
  } catch {
    // The parser's faults all come from the upload, and most carry no status.
    throw part?.file.truncated ? tooLarge() : malformed();
  }
  const signature = zip.toString('latin1', 0, ZIP_SIGNATURE.length);
  if (part.fieldname !== 'file' || signature !== ZIP_SIGNATURE) {
    throw malformed();
  }
  return zip;
}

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
      await app.takeTurn(request);
      const id = randomUUID();
      const upload = { id, tenantId, deviceId, userId, zip, size: zip.length };
      await app.db
        .transaction()
        .execute(trx => keep(trx, { ...upload, createdAt: app.now() }));
      return { id };
    },
  );
}
