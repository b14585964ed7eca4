import { adminRouteOf, STREAMED } from '../../admin/route.js';
import { notFound } from '../../errors.js';
import { setDownload } from '../../http/download.js';
import { withIsoTimes } from '../../http/isoTimes.js';
import { pageOf } from '../../http/paging.js';
import { BOOLEAN, BY_ID, objectOf, TEXT } from '../../http/schemas.js';
import {
  discardFiles,
  keptBytes,
  listFiles,
  requireNotImported,
  visibleFiles,
} from '../keptFiles.js';
import { resultOf } from '../result.js';
import {
  acceptEpcisFiles,
  FILE_OPTIONS,
  FILE_SCHEMA,
  withUpload,
} from './fileBody.js';
import { FILE } from './schemas.js';

const MEDIA_TYPES = { xml: 'application/xml', json: 'application/ld+json' };

export default function deliveryFiles(app, route) {
  const shownFile = async file => withIsoTimes(await resultOf(app, file));

  const findFile = (tenantId, id) =>
    visibleFiles(app, tenantId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('file'));

  async function importAndShow({ tenantId, userId }, upload, options) {
    const file = await app.deliveries.accept(tenantId, upload, {
      ...options,
      userId,
    });
    await app.deliveries.applyFile(file);
    return shownFile(file);
  }

  // Only this route takes a body as a stream.
  app.register(async uploads => {
    acceptEpcisFiles(uploads);
    adminRouteOf(uploads)(
      'POST',
      '/deliveries/import',
      {
        summary: "Import a supplier's EPCIS file",
        ...FILE_SCHEMA,
        options: FILE_OPTIONS,
        reply: FILE,
      },
      (tenantId, request) =>
        withUpload(request, upload =>
          importAndShow(request.auth, upload, {
            destGln: request.query.destGln,
          }),
        ),
    );
  });

  route(
    'GET',
    '/delivery-files',
    {
      summary: "A page of suppliers' files, newest first",
      querystring: objectOf({}, { waiting: BOOLEAN, cursor: TEXT }),
      reply: pageOf('files', FILE),
    },
    async (tenantId, { query }) => {
      const files = visibleFiles(app, tenantId).$if(
        Boolean(query.waiting),
        all => all.where('state', '=', 'waiting'),
      );
      const { rows, cursor } = await listFiles(files, { cursor: query.cursor });
      return { files: await Promise.all(rows.map(shownFile)), cursor };
    },
  );

  route(
    'GET',
    '/delivery-files/:id',
    { summary: 'What importing a file gave', params: BY_ID, reply: FILE },
    async (tenantId, { params }) =>
      shownFile(await findFile(tenantId, params.id)),
  );

  route(
    'GET',
    '/delivery-files/:id/content',
    {
      summary: 'Download a file as it came',
      params: BY_ID,
      reply: TEXT,
      options: STREAMED,
    },
    async (tenantId, { params }, reply) => {
      const { id, format } = await findFile(tenantId, params.id);
      setDownload(reply, MEDIA_TYPES[format], `${id}.${format}`);
      return keptBytes(app, id);
    },
  );

  route(
    'POST',
    '/delivery-files/:id/import',
    {
      summary: 'Choose the site for a file that is waiting, and import it',
      params: BY_ID,
      body: objectOf({ destGln: TEXT }),
      reply: FILE,
    },
    async (tenantId, { auth, params: { id }, body: { destGln } }) => {
      const { size, partnerGln } = await requireNotImported(app, tenantId, id);
      const upload = { keptAs: id, size, read: () => keptBytes(app, id) };
      return importAndShow(auth, upload, { partnerGln, destGln });
    },
  );

  route(
    'DELETE',
    '/delivery-files/:id',
    { summary: 'Discard a file that is waiting', params: BY_ID },
    async (tenantId, { params: { id } }) => {
      await requireNotImported(app, tenantId, id);
      await discardFiles(app, tenantId, 'waiting')
        .where('id', '=', id)
        .execute();
    },
  );
}
