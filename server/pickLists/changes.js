import { updateOwned } from '../company/rows.js';
import { checkEventsAgain } from '../ledger/eventChecks.js';
import { picksOf } from './queries.js';

/** Counts the events of lists that have just been edited, in the same transaction. */
export async function countAgain(scope, listIds) {
  for (const id of listIds) {
    const picks = await picksOf(scope, id);
    await checkEventsAgain(
      scope,
      picks.map(pick => pick.id),
    );
  }
}

/** No void opens such a list again. Closing twice keeps the first time. */
export const closeShort = ({ db, tenantId, now }, id) =>
  updateOwned(db, 'pickLists', { tenantId, id, thing: 'picking list' }, eb => ({
    closedAt: eb.fn.coalesce('closedAt', eb.val(now)),
    withdrawnAt: eb.fn.coalesce('withdrawnAt', eb.val(now)),
  }));
