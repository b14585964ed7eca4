import { invalid } from '../../errors.js';
import { listOf, objectOf, TEXT } from '../../http/schemas.js';
import { historyOfCode } from '../../ledger/codeHistory.js';
import { RECORD, shownEvent } from '../pages.js';
import { CODE, readCode } from '../readCode.js';
import { withIsoTimes } from '../schemas.js';

export default function codeHistory(app, route) {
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
        historyOfCode(scope, key),
      );
      return {
        key,
        entry: entry ? withIsoTimes(entry) : undefined,
        events: events.map(shownEvent),
      };
    },
  );
}
