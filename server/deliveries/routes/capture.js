import { setTimeout as sleep } from 'node:timers/promises';
import { addGs1Conventions } from '../../epcis/rest.js';
import { ApiError, notFound } from '../../errors.js';
import { withIsoTimes } from '../../http/isoTimes.js';
import { BY_ID, objectOf, TEXT } from '../../http/schemas.js';
import { NO_DESTINATION } from '../addressing.js';
import { MAX_FILE_BYTES, MAX_FILE_EVENTS } from '../file/limits.js';
import { listFiles, visibleFiles } from '../keptFiles.js';
import { keepWaiting } from '../waitingFiles.js';
import {
  acceptEpcisFiles,
  FILE_OPTIONS,
  FILE_SCHEMA,
  withUpload,
} from './fileBody.js';

const PATH = '/epcis/capture';

// Most jobs are finished by the time of the reply, and a large one goes on after it.
const REPLY_WITHIN_MS = 5000;

const HEADERS = {
  'GS1-EPCIS-Capture-Limit': MAX_FILE_EVENTS,
  'GS1-EPCIS-Capture-File-Size-Limit': MAX_FILE_BYTES,
  'GS1-Capture-Error-Behaviour': 'rollback',
};

async function requirePartner({ auth }) {
  if (!auth.partnerId) {
    throw new ApiError(
      403,
      'read_only',
      "A token for the whole company only reads. Deliveries are announced with a partner's token.",
    );
  }
}

/** GS1 has 400 and 413 where the console's import has 422. */
const inGs1Terms = error =>
  error.status === 422
    ? Object.assign(error, { status: error.code === 'file_limit' ? 413 : 400 })
    : error;

/** It tells what the partner's own file said, and nothing about the company's stock. */
async function jobOf({ db }, { id, createdAt, finishedAt, result }) {
  const { deliveries, ignored, problem } = JSON.parse(result);
  const running = await db
    .selectFrom('supplierDeliveries')
    .select('id')
    .where('fileId', '=', id)
    .where(eb => eb('isApplied', '=', eb.lit(0)))
    .executeTakeFirst();
  const error = {
    type: 'epcisException:ValidationException',
    title: 'No known destination',
    status: 400,
    detail: problem,
  };
  return withIsoTimes({
    captureID: id,
    createdAt,
    finishedAt: running ? undefined : finishedAt,
    running: Boolean(running),
    success: !problem,
    captureErrorBehaviour: 'rollback',
    errors: problem ? [error] : [],
    deliveries,
    ignored,
  });
}

export default async function captureRoutes(app) {
  const address = (app.publicUrl ?? '').replace(/\/$/, '') + PATH;
  addGs1Conventions(app, { 404: 'NoSuchResourceException' });
  acceptEpcisFiles(app);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(HEADERS);
  });
  app.addHook('onRequest', app.requireEpcisToken);
  app.addHook('onRequest', requirePartner);

  async function capture({ auth, query }, upload) {
    const { tenantId, partnerGln } = auth;
    const { accept, applyFile, inBackground } = app.deliveries;
    let file;
    try {
      file = await accept(tenantId, upload, {
        partnerGln,
        destGln: query.destGln,
      });
    } catch (error) {
      if (error.code === NO_DESTINATION) {
        return keepWaiting(app, auth, upload, error);
      }
      throw error;
    }
    await Promise.race([
      inBackground(applyFile(file)),
      sleep(REPLY_WITHIN_MS, undefined, { ref: false }),
    ]);
    return file.id;
  }

  app.options(
    PATH,
    { schema: { summary: 'The limits of a capture, as headers' } },
    (request, reply) =>
      reply.code(204).header('allow', 'GET, POST, OPTIONS').send(),
  );

  app.post(
    PATH,
    {
      ...FILE_OPTIONS,
      schema: {
        ...FILE_SCHEMA,
        summary: "Announce deliveries by a partner's EPCIS file",
        response: {
          202: { type: 'null', description: 'Location names the capture job' },
        },
      },
    },
    async (request, reply) => {
      const id = await withUpload(request, upload =>
        capture(request, upload),
      ).catch(error => {
        throw inGs1Terms(error);
      });
      return reply.code(202).header('location', `${address}/${id}`).send();
    },
  );

  app.get(
    PATH,
    {
      schema: {
        summary:
          "The partner's capture jobs, newest first, paged by the Link header",
        querystring: objectOf(
          {},
          {
            perPage: { type: 'integer', minimum: 1, default: 30 },
            nextPageToken: TEXT,
          },
        ),
      },
    },
    async ({ auth: { tenantId, partnerGln }, query }, reply) => {
      const { perPage, nextPageToken } = query;
      const { rows, cursor } = await listFiles(
        visibleFiles(app, tenantId).where('partnerGln', '=', partnerGln),
        { cursor: nextPageToken, size: perPage },
      );
      if (cursor) {
        reply.header(
          'link',
          `<${address}?perPage=${perPage}&nextPageToken=${cursor}>; rel="next"`,
        );
      }
      return Promise.all(rows.map(file => jobOf(app, file)));
    },
  );

  app.get(
    `${PATH}/:id`,
    { schema: { summary: 'One capture job', params: BY_ID } },
    async ({ auth: { tenantId, partnerGln }, params: { id } }) =>
      jobOf(
        app,
        await visibleFiles(app, tenantId)
          .where(eb => eb.and({ id, partnerGln }))
          .executeTakeFirstOrThrow(() => notFound('capture job')),
      ),
  );
}
