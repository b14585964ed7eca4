import { epcisQueryDocument } from '../../core/epcis/index.js';
import { badRequest } from '../errors.js';
import { objectOf, TEXT, TIME } from '../http/schemas.js';
import { documentStream } from './export.js';
import { MAX_PER_PAGE, PAGE_TOKEN, readPage } from './page.js';

const queryOf = parameters => ({
  ...objectOf({}, parameters),
  additionalProperties: false,
});

const documentOf = type => ({
  200: {
    type: 'object',
    additionalProperties: true,
    description: `An ${type}`,
  },
});

/** A bound in milliseconds, rounded up, since no event lies between two. */
function instant(query, name) {
  const text = query[name];
  if (text === undefined) {
    return undefined;
  }
  const time = Date.parse(text);
  if (Number.isNaN(time)) {
    throw badRequest(`"${name}" must be a time such as 2027-01-31T08:00:00Z.`);
  }
  return /\.\d{3}0*[1-9]/.test(text) ? time + 1 : time;
}

function linkTo(request, nextPageToken) {
  const { server, protocol, host, query } = request;
  const base = server.publicUrl?.replace(/\/$/, '') ?? `${protocol}://${host}`;
  if (!URL.canParse(base)) {
    throw badRequest('The Host header is not valid.');
  }
  const url = new URL(`${base}/epcis/events`);
  url.search = new URLSearchParams({ ...query, nextPageToken });
  return `<${url}>; rel="next"`;
}

export default async function epcisRoutes(app) {
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.get(
    '/epcis/events',
    {
      onRequest: app.requireEpcisToken,
      schema: {
        summary: 'EPCIS 2.0 events, paged by the Link header',
        querystring: queryOf({
          GE_eventTime: TIME,
          LT_eventTime: TIME,
          GE_recordTime: TIME,
          perPage: {
            type: 'integer',
            minimum: 1,
            default: 30,
            description: `A page holds at most ${MAX_PER_PAGE} events`,
          },
          nextPageToken: { ...TEXT, pattern: PAGE_TOKEN },
        }),
        response: documentOf('EPCISQueryDocument'),
      },
    },
    async (request, reply) => {
      const { auth, query } = request;
      const { events, nextPageToken } = await readPage(
        app,
        auth.tenantId,
        {
          from: instant(query, 'GE_eventTime'),
          before: instant(query, 'LT_eventTime'),
          recordedFrom: instant(query, 'GE_recordTime'),
        },
        { perPage: query.perPage, token: query.nextPageToken },
      );
      if (nextPageToken) {
        reply.header('link', linkTo(request, nextPageToken));
      }
      reply.header('gs1-epcis-version', '2.0.0');
      return epcisQueryDocument(events, app.now());
    },
  );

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
    async ({ auth, query }, reply) => {
      const from = instant(query, 'from');
      const before = instant(query, 'to');
      if (from > before) {
        throw badRequest('"from" is later than "to".');
      }
      return reply
        .type('application/ld+json')
        .header('content-disposition', 'attachment; filename="epcis.jsonld"')
        .send(documentStream(app, auth.tenantId, { from, before }));
    },
  );
}
