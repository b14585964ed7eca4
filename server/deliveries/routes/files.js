import { BOOLEAN, BY_ID, withIsoTimes } from '../../admin/schemas.js';
import { notFound } from '../../errors.js';
import { listOf, objectOf, TEXT } from '../../http/schemas.js';
import {
  discardFiles,
  keptBytes,
  listFiles,
  requireNotImported,
  visibleFiles,
} from '../keptFiles.js';
import { resultOf } from '../result.js';
import { fileRoute, takeFiles, withUpload } from './fileBody.js';
import { described, FILE } from './schemas.js';

const MEDIA_TYPES = { xml: 'application/xml', json: 'application/ld+json' };

export default async function fileRoutes(app) {
  app.addHook('onRequest', app.requireAdmin);
  const shownFile = async file => withIsoTimes(await resultOf(app, file));
  const fileOf = ({ auth, params }) =>
    visibleFiles(app, auth.tenantId)
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound('file'));

  const waitingFileOf = ({ auth, params }) =>
    requireNotImported(app, auth.tenantId, params.id);

  async function imported({ tenantId, userId }, upload, options) {
    const file = await app.deliveries.accept(tenantId, upload, {
      ...options,
      userId,
    });
    await app.deliveries.settleFile(file);
    return shownFile(file);
  }

  app.register(async uploads => {
    takeFiles(uploads);
    uploads.post(
      '/admin/api/deliveries/import',
      fileRoute({
        summary: "Import a supplier's EPCIS file",
        response: { 200: FILE },
      }),
      request =>
        withUpload(request, upload =>
          imported(request.auth, upload, { destGln: request.query.destGln }),
        ),
    );
  });

  app.get(
    '/admin/api/delivery-files',
    described(
      "A page of suppliers' files, newest first",
      objectOf({ files: listOf(FILE) }, { cursor: TEXT }),
      { querystring: objectOf({}, { waiting: BOOLEAN, cursor: TEXT }) },
    ),
    async ({ auth, query: { waiting, cursor } }) => {
      const page = await listFiles(
        visibleFiles(app, auth.tenantId).$if(Boolean(waiting), query =>
          query.where('state', '=', 'waiting'),
        ),
        { cursor },
      );
      return { ...page, files: await Promise.all(page.files.map(shownFile)) };
    },
  );

  app.get(
    '/admin/api/delivery-files/:id',
    described('What importing a file gave', FILE, { params: BY_ID }),
    async request => shownFile(await fileOf(request)),
  );

  app.get(
    '/admin/api/delivery-files/:id/content',
    {
      // Fastify would answer HEAD by reading the whole stream.
      exposeHeadRoute: false,
      schema: { summary: 'Download a file as it came', params: BY_ID },
    },
    async (request, reply) => {
      const { id, format } = await fileOf(request);
      return reply
        .type(MEDIA_TYPES[format])
        .header('content-disposition', `attachment; filename="${id}.${format}"`)
        .send(keptBytes(app, id));
    },
  );

  app.post(
    '/admin/api/delivery-files/:id/import',
    described(
      'Choose the site for a file that is waiting, and import it',
      FILE,
      {
        params: BY_ID,
        body: objectOf({ destGln: TEXT }),
      },
    ),
    async request => {
      const { id, size, partnerGln } = await waitingFileOf(request);
      const upload = { keptAs: id, size, read: () => keptBytes(app, id) };
      return imported(request.auth, upload, {
        partnerGln,
        destGln: request.body.destGln,
      });
    },
  );

  app.delete(
    '/admin/api/delivery-files/:id',
    described('Discard a file that is waiting', objectOf({}), {
      params: BY_ID,
    }),
    async request => {
      const { tenantId, id } = await waitingFileOf(request);
      await discardFiles(app, tenantId, 'waiting')
        .where('id', '=', id)
        .execute();
      return {};
    },
  );
}
