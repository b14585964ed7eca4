import { sql } from 'kysely';
import { heldGoods, holdIndex } from '../../core/holds.js';
import { addFlag, StockView } from '../../core/index.js';
import { findOwners } from '../company/products.js';
import { withCodesInside } from '../ledger/historyTable.js';
import { jsonRows } from '../ledger/json.js';
import { readStock } from '../ledger/stockTable.js';
import { holdsAt } from './holds.js';

// A parent's step may empty it, so it is looked into just before.
const timeOf = ({ kind, time }) => (kind === 'parent' ? time - 1 : time);

/** The codes of these lots that some steps took, by themselves or in a container. */
async function entriesOfLots(scope, lastSteps, lots) {
  const scanned = await readStock(scope, [...lastSteps.keys()], ['key', 'id']);
  const roots = scanned.map(({ key, id }) => [id, timeOf(lastSteps.get(key))]);
  const { rows } = await sql`
    ${withCodesInside(scope, roots)}
    select s.key, s.lot, s.content_gtin, s.contents_known from inside
    cross join ${jsonRows(scope.dialect).lookUp('stock', 's', sql`s.id = inside.id`)}
    where s.lot in (${sql.join(lots)}) order by s.key
  `.execute(scope.db);
  return rows;
}

/** Flags each unit of an event that was on hold when the event was confirmed. */
export async function flagHeld(scope, { event, steps }, { flags }) {
  const holds = event.voided ? [] : await holdsAt(scope, event.eventTime);
  if (holds.length === 0) {
    return;
  }
  const owners = await findOwners(
    scope,
    scope.tenantId,
    holds.map(hold => hold.gtin),
  );
  const index = holdIndex(holds, [...owners.values()]);
  const lastSteps = new Map(steps.map(step => [step.key, step]));
  const entries = await entriesOfLots(
    scope,
    lastSteps,
    holds.map(hold => hold.lot),
  );
  // The view has no links, so that each code answers for itself alone.
  const view = new StockView(entries);
  for (const key of new Set([
    ...lastSteps.keys(),
    ...entries.map(entry => entry.key),
  ])) {
    if (heldGoods(lastSteps.get(key)?.code ?? { key }, view, index)) {
      addFlag(flags, 'on_hold', key);
    }
  }
}
