import { applyEvents, keysOf, StockView } from '../../core/index.js';
import { IS_CHANGED_HERE, valuesOf } from './stockRows.js';

// The phone shows the server's stock with the steps of its own events on top,
// until a pull includes them. A row that those steps changed keeps the server's
// entry in `pulled`, so that they can be applied again to newer stock.

const encodePulled = entry =>
  entry ? JSON.stringify({ ...entry, pulled: undefined }) : 'null';

/** The changes that store one more event, applied to the stock that is shown. */
export const changesOnTop = (before, view) =>
  Array.from(before, ([key, from]) => ({
    key,
    from,
    to: view.get(key),
    pulled: from?.pulled ?? encodePulled(from),
  }));

function isChange({ from, to, pulled }, siteGln) {
  if (!from || !to) {
    return from !== to;
  }
  const stored = valuesOf(from, siteGln);
  return (
    (from.pulled ?? null) !== pulled ||
    valuesOf(to, siteGln).some((value, at) => value !== stored[at])
  );
}

/** All that a rejection tells of a destroyed code. The next pull has the rest. */
const asDestroyed = (key, entry) => ({
  ...{ key, updatedAt: 0, lot: null, expiry: null, level: null },
  ...entry,
  state: 'destroyed',
  parentKey: null,
});

/**
 * Goes back to the server's entries and applies the steps of `events` to them.
 * Gives the resulting `view`, the `changes` that store it, and each event's
 * `results`. `destroyed` are keys that the server has just said to be so.
 */
export async function applyLocalEvents({
  source,
  siteGln,
  events,
  destroyed = [],
}) {
  const view = new StockView();
  const stored = new Map();
  const remember = (key, entry) => stored.has(key) || stored.set(key, entry);

  for (const entry of await source.where(IS_CHANGED_HERE)) {
    remember(entry.key, entry);
    view.set(entry.key, JSON.parse(entry.pulled) ?? undefined);
  }
  await view.load(destroyed.concat(events.flatMap(keysOf)), source);
  for (const key of destroyed) {
    if (view.get(key)?.state !== 'destroyed') {
      remember(key, view.get(key));
      view.set(key, asDestroyed(key, view.get(key)));
    }
  }

  const { before, results } = applyEvents(events, view);
  before.forEach((entry, key) => remember(key, entry));
  const changes = Array.from(stored, ([key, from]) => ({
    key,
    from,
    to: view.get(key),
    pulled: before.has(key) ? encodePulled(before.get(key)) : null,
  })).filter(change => isChange(change, siteGln));
  return { view, changes, results };
}
