import { epcisDocument } from '../../core/epcis/index.js';
import { badRequest } from '../errors.js';
import { TIME } from '../http/schemas.js';
import { JSON_FORMAT } from './documentStream.js';
import { instant } from './filters.js';
import { allPages } from './page.js';
import { documentOf, queryOf, readerOf, recordStream } from './replies.js';

export default async function exportRoute(app) {
  app.get(
    '/admin/api/epcis/export',
    {
      onRequest: app.requireAdmin,
      // Fastify would answer HEAD by reading the whole stream.
      exposeHeadRoute: false,
      schema: {
        summary: 'Download the events at or after "from" and before "to"',
        querystring: queryOf({ from: TIME, to: TIME }),
        response: documentOf('EPCISDocument'),
      },
    },
    async (request, reply) => {
      const from = instant(request.query.from, 'from');
      const before = instant(request.query.to, 'to');
      if (from > before) {
        throw badRequest('"from" is later than "to".');
      }
      const reader = readerOf(request);
      const pages = allPages(reader, { from, before });
      return reply
        .type(JSON_FORMAT.type)
        .header('content-disposition', 'attachment; filename="epcis.jsonld"')
        .send(recordStream(reader, epcisDocument([], app.now()), pages));
    },
  );
}
