import { MAX_SCAN_LENGTH, readScan } from '../../../core/gs1/index.js';
import { OPERATION_NAMES } from '../../../core/operations.js';
import { invalid, notFound } from '../../errors.js';
import { listOf, objectOf, TEXT, textUpTo } from '../../http/schemas.js';
import { getEvent } from '../../ledger/eventTable.js';
import { codeHistory, listEvents, listStock } from '../../ledger/queries.js';
import { BOOLEAN, BY_ID, TYPED, withIsoTimes } from '../schemas.js';

const PAGE_SIZE = 100;

const RECORD = { type: 'object', additionalProperties: true };
const CODE = {
  ...textUpTo(MAX_SCAN_LENGTH),
  description: 'A label as scanned or typed, or its URI',
};

const pageOf = field => objectOf({ [field]: listOf(RECORD) }, { cursor: TEXT });

const CAUSES = {
  check_digit: 'its check digit is wrong',
  bad_date: 'it holds an impossible date',
  bad_length: 'a part of it is too long or too short',
  bad_character: 'it holds a character that GS1 does not allow',
  bad_pair: 'it has parts that cannot go together',
  unknown_ai: 'it has an unknown application identifier',
  keyboard_layout: "the scanner's keyboard layout is not this computer's",
  not_gs1: 'it is not a GS1 code',
};

function readCode(app, field, text) {
  const reading = readScan(text, {
    source: 'typed',
    today: new Date(app.now()),
  });
  if (!reading.ok) {
    throw invalid(
      `This code cannot be read: ${CAUSES[reading.reason]}.`,
      field,
    );
  }
  if (reading.kind === 'details') {
    throw invalid('This code has neither a GTIN nor an SSCC.', field);
  }
  return reading;
}

export default function records(app, route) {
  route(
    'GET',
    '/events',
    {
      summary: 'List events, newest first',
      querystring: objectOf(
        {},
        {
          op: { ...TEXT, enum: OPERATION_NAMES },
          siteGln: TYPED,
          flagged: BOOLEAN,
          cursor: TYPED,
        },
      ),
      reply: pageOf('events'),
    },
    async (tenantId, { query }) => {
      const { events, cursor } = await listEvents(app, tenantId, {
        ...query,
        limit: PAGE_SIZE,
      });
      return { events: events.map(withIsoTimes), cursor: cursor ?? undefined };
    },
  );

  route(
    'GET',
    '/events/:id',
    { summary: 'One event with its codes', params: BY_ID, reply: RECORD },
    async (tenantId, { params }) => {
      const event = await getEvent({ db: app.db, tenantId }, params.id, [
        'report',
      ]);
      if (!event) {
        throw notFound('event');
      }
      const user = await app.db
        .selectFrom('users')
        .select('name')
        .where('tenantId', '=', tenantId)
        .where('id', '=', event.userId)
        .executeTakeFirst();
      return withIsoTimes({
        ...event,
        userName: user?.name,
        codes: event.codes.map(withIsoTimes),
      });
    },
  );

  route(
    'GET',
    '/stock',
    {
      summary: 'What is in stock at a location',
      querystring: objectOf(
        { siteGln: TYPED },
        { search: CODE, cursor: TYPED },
      ),
      reply: pageOf('entries'),
    },
    async (tenantId, { query: { search, ...query } }) => {
      const reading = search && readCode(app, 'search', search);
      const prefix = reading && (reading.key ?? `01${reading.gtin}`);
      const { entries, cursor } = await listStock(app, tenantId, {
        ...query,
        prefix,
        limit: PAGE_SIZE,
      });
      return {
        entries: entries.map(withIsoTimes),
        cursor: cursor ?? undefined,
      };
    },
  );

  route(
    'GET',
    '/history',
    {
      summary: "One code's state and events, across locations",
      querystring: objectOf({ code: CODE }),
      reply: objectOf({ key: TEXT, events: listOf(RECORD) }, { entry: RECORD }),
    },
    async (tenantId, { query }) => {
      const { key } = readCode(app, 'code', query.code);
      if (!key) {
        throw invalid(
          'This is a product with no serial number. Search for it under Stock.',
          'code',
        );
      }
      const { entry, events } = await app.ledger.read(tenantId, scope =>
        codeHistory(scope, key),
      );
      return {
        key,
        entry: entry ? withIsoTimes(entry) : undefined,
        events: events.map(withIsoTimes),
      };
    },
  );
}
