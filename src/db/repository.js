import { countQueries } from './counts.js';
import { deliveryQueries } from './deliveries.js';
import { eventsTable } from './events.js';
import { openLedger } from './ledger.js';
import { migrate } from './migrations.js';
import { pastEvents } from './pastEvents.js';
import { referenceTable } from './reference.js';
import { stockQueries } from './stockQueries.js';

/**
 * One tenant's data on this phone, over an adapter with `query` and an atomic
 * `batch`. `onStockChange` is given the changed entries after each commit, or
 * null where they are too many to list.
 */
export async function openRepository(db, { siteGln, onStockChange }) {
  await migrate(db);
  const events = eventsTable(db);
  const stock = stockQueries(db, siteGln);
  const counts = countQueries({ db, events, stock, siteGln });
  return {
    events,
    stock,
    counts,
    deliveries: deliveryQueries(db),
    pastEvents: pastEvents(db),
    reference: referenceTable(db),
    ledger: await openLedger({
      db,
      events,
      counts,
      siteGln,
      onChange: onStockChange,
    }),
    // Hermes has no secure random numbers of its own.
    randomHex: async () =>
      (await db.query('SELECT hex(randomblob(16)) AS value', []))[0].value,
    snapshot: () => db.snapshot(),
    close: () => db.close(),
  };
}
