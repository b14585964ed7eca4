import { notFound } from '../errors.js';
import { withIsoTimes } from '../http/isoTimes.js';
import { BY_ID, objectOf, RECORD, TEXT, TYPED } from '../http/schemas.js';
import { readRemark } from '../input/values.js';
import { getEvent } from '../ledger/eventTable.js';
import { noteFlag } from '../ledger/flags.js';
import { voidEvent } from '../ledger/voidEvent.js';
import { shownEvent } from './shownEvent.js';
import { previewWholeVoid } from './voidPreview.js';

async function userName({ db }, tenantId, id) {
  const user = await db
    .selectFrom('users')
    .select('name')
    .where(eb => eb.and({ tenantId, id }))
    .executeTakeFirst();
  return user?.name;
}

/** What an administrator wrote in a field of the body, with who and when. */
async function remarkWithAuthor(app, { auth, body }, field) {
  return {
    [field]: readRemark(field, body[field]),
    by: await userName(app, auth.tenantId, auth.userId),
    at: new Date(app.now()).toISOString(),
  };
}

const idIn = ({ params }) => params.id.toLowerCase();

export default function events(app, route) {
  route(
    'GET',
    '/events/:id',
    { summary: 'One event with its codes', params: BY_ID, reply: RECORD },
    async (tenantId, request) => {
      const event = await getEvent({ db: app.db, tenantId }, idIn(request), [
        'report',
      ]);
      if (!event) {
        throw notFound('event');
      }
      return shownEvent({
        ...event,
        userName: await userName(app, tenantId, event.userId),
        parent: event.parent && withIsoTimes(event.parent),
        codes: event.codes.map(withIsoTimes),
      });
    },
  );

  route(
    'GET',
    '/events/:id/void',
    {
      summary: 'What voiding an event would change',
      params: BY_ID,
      reply: RECORD,
    },
    (tenantId, request) => previewWholeVoid(app, tenantId, idIn(request)),
  );

  route(
    'POST',
    '/events/:id/void',
    {
      summary: 'Void a mistaken event. It stays on record, with no effect',
      params: BY_ID,
      body: objectOf({ reason: TYPED }),
    },
    async (tenantId, request) => {
      const voided = await remarkWithAuthor(app, request, 'reason');
      await app.ledger.write(tenantId, scope =>
        voidEvent(scope, idIn(request), voided),
      );
      await app.deliveries.applyVoids(tenantId);
    },
  );

  route(
    'POST',
    '/events/:id/flags',
    {
      summary: "Mark one of an event's flags as dealt with",
      params: BY_ID,
      body: objectOf({ flag: TEXT, note: TYPED }),
    },
    async (tenantId, request) => {
      const note = await remarkWithAuthor(app, request, 'note');
      await app.ledger.write(tenantId, scope =>
        noteFlag(scope, idIn(request), request.body.flag, note),
      );
    },
  );
}
