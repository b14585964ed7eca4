import { applyEvent, keysOf, sameEntry, StockView } from '../../core/index.js';

// The phone shows the server's stock with its own, not yet included, events on
// top. Each row that they changed remembers the server's entry, so the events
// can be lifted off and laid on again over newer stock.

const encodePulled = entry =>
  entry ? JSON.stringify({ ...entry, pulled: undefined }) : '';

/** The changes that lay one more event over what is shown. */
export const changesOnTop = (before, view) =>
  Array.from(before, ([key, from]) => ({
    key,
    from,
    to: view.get(key),
    pulled: from?.pulled ?? encodePulled(from),
  }));

/**
 * Lifts all local events off, takes in the server's `entries`, and lays
 * `events` on again. Gives the resulting view and the changes that store it.
 */
export async function relay({ source, entries, events }) {
  const view = new StockView();
  const shown = new Map();
  for (const row of await source.changedHere()) {
    shown.set(row.key, row);
    view.set(row.key, row.pulled ? JSON.parse(row.pulled) : undefined);
  }
  const fresh = entries.map(({ key }) => key).filter(key => !shown.has(key));
  fresh.forEach(key => shown.set(key, undefined));
  (await source.byKeys(fresh)).forEach(row => shown.set(row.key, row));
  entries.forEach(entry => view.set(entry.key, entry));

  const pulled = new Map();
  for (const event of events) {
    await view.load(keysOf(event), source);
    applyEvent(event, view).before.forEach((entry, key) => {
      if (!pulled.has(key)) {
        pulled.set(key, encodePulled(entry));
      }
      if (!shown.has(key)) {
        shown.set(key, entry);
      }
    });
  }

  const changes = Array.from(shown, ([key, from]) => ({
    key,
    from,
    to: view.get(key),
    pulled: pulled.get(key) ?? null,
  })).filter(
    change =>
      !sameEntry(change.from, change.to) ||
      (change.from?.pulled ?? null) !== change.pulled,
  );
  return { view, changes };
}
