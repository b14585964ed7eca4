import { listOf, objectOf, TEXT } from '../../http/schemas.js';
import { historyOfCode } from '../../ledger/codeHistory.js';
import { totalsInside } from '../../reports/stockTotals.js';
import { RECORD, shownEvent } from '../pages.js';
import { CODE, readKey } from '../readCode.js';
import { withIsoTimes } from '../schemas.js';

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
