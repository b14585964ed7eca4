import { objectOf } from '../../http/schemas.js';
import { listStock } from '../../reports/listStock.js';
import { PAGE_SIZE, pageOf } from '../pages.js';
import { CODE, readCode } from '../readCode.js';
import { TYPED, withIsoTimes } from '../schemas.js';

export default function stock(app, route) {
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
}
