import { shownEvent } from '../../events/shownEvent.js';
import { withIsoTimes } from '../../http/isoTimes.js';
import { listOf, objectOf, RECORD, TEXT } from '../../http/schemas.js';
import { CODE, readKey } from '../../input/readCode.js';
import { historyOfCode } from '../../ledger/codeHistory.js';
import { totalsInside } from '../stockTotals.js';

export default function codeHistory(app, route) {
  route(
    'GET',
    '/history',
    {
      summary: "One code's state and events, across locations",
      querystring: objectOf({ code: CODE }),
      reply: objectOf(
        { key: TEXT, events: listOf(RECORD) },
        { entry: RECORD, contents: listOf(RECORD) },
      ),
    },
    async (tenantId, { query }) => {
      const key = readKey(app, 'code', query.code);
      const { entry, events } = await app.ledger.read(tenantId, scope =>
        historyOfCode(scope, key),
      );
      return {
        key,
        entry: entry ? withIsoTimes(entry) : undefined,
        contents: entry?.contentsKnown
          ? await app.ledger.read(tenantId, scope => totalsInside(scope, key))
          : undefined,
        events: events.map(shownEvent),
      };
    },
  );
}
