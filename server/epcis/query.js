import accepts from '@fastify/accepts';
import { epcisQueryDocument } from '../../core/epcis/index.js';
import { badRequest, notFound } from '../errors.js';
import { objectOf, TEXT } from '../http/schemas.js';
import { VERSION } from '../version.js';
import { FILTER_SCHEMA, filterOf } from './filters.js';
import { withLinks } from './links.js';
import { MAX_PER_PAGE, PAGE_TOKEN, readRecordPage } from './page.js';
import { documentOf, queryOf, readerOf, recordStream } from './replies.js';
import { addGs1Conventions, notAcceptable } from './rest.js';
import { walkRecords } from './walk.js';

const AS_STORED = 'Never_Translates';

// No barcode tells the length of its company prefix, so URNs cannot be promised.
const EPC_FORMATS = new Map([
  [AS_STORED, String],
  ['No_Preference', String],
  ['Always_GS1_Digital_Link', withLinks],
]);

const JSON_TYPES = ['application/json', 'application/ld+json'].map(
  type => `${type}; charset=utf-8`,
);

const epcFormatOf = ({ headers }) => headers['gs1-epc-format'] ?? AS_STORED;

async function agreeFormat(request, reply) {
  if (!request.types(JSON_TYPES)) {
    throw notAcceptable('The query answers in JSON, which Accept rules out.');
  }
  if (!EPC_FORMATS.has(epcFormatOf(request))) {
    throw notAcceptable(
      `GS1-EPC-Format must be one of: ${[...EPC_FORMATS.keys()].join(', ')}.`,
    );
  }
  reply.header('GS1-EPC-Format', epcFormatOf(request));
}

function linkTo(request, nextPageToken) {
  const { server, protocol, host } = request;
  const base = server.publicUrl?.replace(/\/$/, '') ?? `${protocol}://${host}`;
  if (!URL.canParse(base)) {
    throw badRequest('The Host header is not valid.');
  }
  const url = new URL(`${base}/epcis/events`);
  for (const [name, value] of Object.entries({
    ...request.query,
    nextPageToken,
  })) {
    url.searchParams.set(name, [value].flat().join('|'));
  }
  return `<${url}>; rel="next"`;
}

const sendRows = (request, reply, rows) =>
  reply
    .type(JSON_TYPES[0])
    .send(
      recordStream(
        readerOf(request),
        epcisQueryDocument([], request.server.now()),
        [rows],
        EPC_FORMATS.get(epcFormatOf(request)),
      ),
    );

export default async function queryRoutes(app) {
  await app.register(accepts);
  addGs1Conventions(app, { 400: 'QueryParameterException' });

  function resource(url, schema, handler) {
    const hooks = { onRequest: app.requireEpcisToken, preParsing: agreeFormat };
    const response = { 200: documentOf('EPCISQueryDocument') };
    app.get(url, { ...hooks, schema: { ...schema, response } }, handler);
    app.options(
      url,
      { ...hooks, schema: { summary: 'The versions and formats on offer' } },
      async (request, reply) =>
        reply
          .code(204)
          .header('Allow', 'OPTIONS, GET, HEAD')
          .header('GS1-Vendor-Version', `sct-${VERSION}`)
          .send(),
    );
  }

  resource(
    '/epcis/events',
    {
      summary: 'EPCIS 2.0 events, paged by the Link header',
      querystring: {
        ...FILTER_SCHEMA,
        ...queryOf({
          ...FILTER_SCHEMA.properties,
          perPage: {
            type: 'integer',
            minimum: 1,
            default: 30,
            description: `A page holds at most ${MAX_PER_PAGE} events`,
          },
          nextPageToken: { ...TEXT, pattern: PAGE_TOKEN },
        }),
      },
    },
    async (request, reply) => {
      const { query } = request;
      const { rows, nextPageToken } = await readRecordPage(
        readerOf(request),
        filterOf(query),
        { perPage: query.perPage, token: query.nextPageToken },
      );
      if (nextPageToken) {
        reply.header('link', linkTo(request, nextPageToken));
      }
      return sendRows(request, reply, rows);
    },
  );

  resource(
    '/epcis/events/:eventID',
    {
      summary: 'One EPCIS event, with its error declaration if it has one',
      params: objectOf({ eventID: TEXT }),
    },
    async (request, reply) => {
      const filter = filterOf({ EQ_eventID: [request.params.eventID] });
      const rows = [];
      for await (const row of walkRecords(readerOf(request), filter)) {
        rows.push(row);
      }
      if (rows.length === 0) {
        throw notFound('event');
      }
      return sendRows(request, reply, rows);
    },
  );
}
