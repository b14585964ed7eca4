import { lineIndex, Tally } from '../../core/scanning/tally.js';
import { findOwners } from '../company/products.js';
import { endOf, History, justAfter } from '../ledger/history.js';
import { HistoryView } from '../ledger/historyView.js';
import { earlyDepartureOf } from '../shipments/departures.js';

/** Each scanned code with the moment at which it moved, and so had its contents. */
function movesOf(decided) {
  const moves = new Map();
  for (const step of decided.steps.filter(({ kind }) => kind !== 'parent')) {
    const leftAt = earlyDepartureOf(step, decided);
    moves.set(step.key, leftAt ? endOf(leftAt) : justAfter(step));
  }
  return moves;
}

/** Counts an event's goods against each of several sets of lines, with the phone's own Tally. */
export async function tallyEvent(scope, decided, list, lineSets) {
  const owners = await findOwners(
    scope,
    scope.tenantId,
    list.lines.map(line => line.gtin),
  );
  const products = [...new Set(owners.values())];
  const scanned = new Map(decided.event.codes.map(code => [code.key, code]));
  const moves = movesOf(decided);
  const since = [...moves.values()].reduce(
    (first, { time }) => Math.min(first, time),
    decided.firstTime,
  );
  const history = new History(scope, since);
  const view = new HistoryView(history);
  const tallies = lineSets.map(
    lines => new Tally(view, lineIndex(lines, products), scanned),
  );
  await history.read([...moves.keys()], endOf(decided.lastTime));
  // One container at a time, since a truckload does not fit in memory.
  for (const [key, moment] of moves) {
    view.moveTo(moment);
    await history.read([key], moment);
    if (!view.ancestorsOf(key).some(above => scanned.has(above))) {
      await view.answer(() => view.descendantsOf(key));
      tallies.forEach(tally => tally.add(scanned.get(key), 1));
      history.forgetUnchanged(view.readKeys);
    }
  }
  return tallies;
}
