import { withIsoTimes } from '../http/isoTimes.js';
import { pageOf, readPage } from '../http/paging.js';
import {
  BY_ID,
  INTEGER,
  listOf,
  objectOf,
  TEXT,
  TIME,
  TYPED,
} from '../http/schemas.js';
import { batchesOf, drawBatch, readBatch } from './batches.js';
import { DOTS_PER_MM, zplOf } from './zpl.js';

const MAX_LABELS = 1000;
const MAX_NOTE_LENGTH = 60;

const BATCH = {
  id: TEXT,
  number: INTEGER,
  createdAt: TIME,
  userName: TEXT,
  companyName: TEXT,
  note: TEXT,
  count: INTEGER,
  firstSscc: TEXT,
  lastSscc: TEXT,
};
const WHOLE_BATCH = objectOf({ ...BATCH, ssccs: listOf(TEXT) });

const between = (minimum, maximum) => ({ ...INTEGER, minimum, maximum });

export default function labels(app, route) {
  const whole = async (tenantId, id) =>
    withIsoTimes(await readBatch(app, tenantId, id));

  route(
    'GET',
    '/labels',
    {
      summary: 'List batches of SSCC labels, newest first',
      querystring: objectOf({}, { cursor: between(1, 2 ** 31 - 1) }),
      reply: pageOf('batches', objectOf(BATCH)),
    },
    async (tenantId, { query }) => {
      const batches = batchesOf(app, tenantId).$if(Boolean(query.cursor), all =>
        all.where('number', '<', query.cursor),
      );
      const { rows, cursor } = await readPage(
        limit => batches.limit(limit).execute(),
        last => last.number,
      );
      return { batches: rows.map(withIsoTimes), cursor };
    },
  );

  route(
    'POST',
    '/labels',
    {
      summary: 'Draw a batch of new SSCCs',
      body: objectOf(
        { prefix: TYPED, count: between(1, MAX_LABELS) },
        {
          extension: { ...between(0, 9), default: 0 },
          note: { ...TEXT, maxLength: MAX_NOTE_LENGTH, default: '' },
        },
      ),
      reply: WHOLE_BATCH,
    },
    async (tenantId, { auth: { userId }, body }) =>
      whole(tenantId, await drawBatch(app, tenantId, { ...body, userId })),
  );

  route(
    'GET',
    '/labels/:id',
    { summary: 'One batch, with its SSCCs', params: BY_ID, reply: WHOLE_BATCH },
    (tenantId, { params }) => whole(tenantId, params.id),
  );

  route(
    'GET',
    '/labels/:id/zpl',
    {
      summary: "A batch's labels as ZPL",
      params: BY_ID,
      querystring: objectOf(
        {},
        { dpi: { ...TEXT, enum: Object.keys(DOTS_PER_MM), default: '203' } },
      ),
      reply: TEXT,
    },
    async (tenantId, { params, query }, reply) => {
      const batch = await readBatch(app, tenantId, params.id);
      reply.type('text/plain');
      return zplOf(batch, query.dpi);
    },
  );
}
