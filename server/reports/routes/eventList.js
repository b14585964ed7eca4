import { OPERATIONS } from '../../../core/operations.js';
import { shownEvent } from '../../events/shownEvent.js';
import { PAGE_SIZE, pageOf } from '../../http/paging.js';
import { BOOLEAN, objectOf, TEXT, TIME, TYPED } from '../../http/schemas.js';
import { listEvents } from '../listEvents.js';

export default function eventList(app, route) {
  route(
    'GET',
    '/events',
    {
      summary: 'List events, newest first',
      querystring: objectOf(
        {},
        {
          op: { ...TEXT, enum: Object.keys(OPERATIONS) },
          siteGln: TYPED,
          counterpartGln: TYPED,
          userId: TYPED,
          document: {
            ...TYPED,
            description: 'Part of a document or order number',
          },
          from: TIME,
          before: TIME,
          flagged: BOOLEAN,
          open: {
            ...BOOLEAN,
            description: 'With a flag that nobody has dealt with',
          },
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
      return { events: events.map(shownEvent), cursor };
    },
  );
}
