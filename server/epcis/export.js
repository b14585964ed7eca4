import { epcisDocument } from '../../core/epcis/index.js';
import { STREAMED } from '../admin/route.js';
import { badRequest } from '../errors.js';
import { setDownload } from '../http/download.js';
import { TIME } from '../http/schemas.js';
import { JSON_FORMAT } from './documentStream.js';
import { instant } from './filters.js';
import { allPages } from './page.js';
import { documentOf, queryOf, readerOf, recordStream } from './replies.js';

export default function epcisExport(app, route) {
  route(
    'GET',
    '/epcis/export',
    {
      summary: 'Download the events at or after "from" and before "to"',
      querystring: queryOf({ from: TIME, to: TIME }),
      reply: documentOf('EPCISDocument'),
      options: STREAMED,
    },
    (tenantId, request, reply) => {
      const from = instant(request.query.from, 'from');
      const before = instant(request.query.to, 'to');
      if (from > before) {
        throw badRequest('"from" is later than "to".');
      }
      const reader = readerOf(request);
      const pages = allPages(reader, { from, before });
      setDownload(reply, JSON_FORMAT.type, 'epcis.jsonld');
      return recordStream(reader, epcisDocument([], app.now()), pages);
    },
  );
}
