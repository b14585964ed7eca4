import { DAY_MS } from '../../core/index.js';
import { withIsoTimes } from '../http/isoTimes.js';
import { PAGE_SIZE } from '../http/paging.js';
import { offerToPhones } from '../http/phoneRoute.js';
import {
  INTEGER,
  listOf,
  objectOf,
  orNull,
  TEXT,
  TIME,
} from '../http/schemas.js';
import { listCounts } from './counts.js';

// A count with no event for this long is no longer offered.
const OPEN_MS = 3 * DAY_MS;

const COUNT = objectOf({
  id: TEXT,
  name: TEXT,
  gtin: orNull(TEXT),
  startedAt: TIME,
  codeCount: INTEGER,
});

export default async function countRoutes(app) {
  offerToPhones(
    app,
    '/counts',
    {
      summary: "The recent counts at the device's location, which it can join",
      reply: listOf(COUNT),
    },
    async ({ tenantId, siteGln }) => {
      const counts = await listCounts(
        { db: app.db, tenantId },
        { siteGln, since: app.now() - OPEN_MS, limit: PAGE_SIZE },
      );
      return counts.map(withIsoTimes);
    },
  );
}
