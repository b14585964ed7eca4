import { inside } from './entry.js';
import { flagsOf, skippedKeysOf } from './flags.js';
import { byStepOrder, decideStep, stepsOf } from './steps.js';

/** Stores an entry, and gives its contents the same place. */
function write(view, entry, time, before) {
  const { key, parentKey } = entry;
  const current = view.get(key);
  // Only on a phone, where the server's entry can be newer than a local step.
  if (current && current.updatedAt > time) {
    return;
  }
  if (!before.has(key)) {
    before.set(key, current);
  }
  const container = parentKey && view.get(parentKey);
  const placed = container ? inside(container, entry) : entry;
  view.set(key, placed);
  const hasMoved =
    placed.updatedAt !== current?.updatedAt ||
    placed.placedBy !== (current.placedBy ?? null);
  if (hasMoved) {
    for (const child of view.childrenOf(key)) {
      write(view, view.get(child), time, before);
    }
  }
}

/**
 * Takes a view that holds the events' whole trees forward by their steps.
 * `before` maps each changed key to the entry that it had. `results` has each
 * event's `{ flags, skipped, outcomes }`.
 */
export function applyEvents(events, view) {
  const before = new Map();
  const steps = events.map(stepsOf);
  const outcomes = new Map(events.map(event => [event, []]));
  for (const step of [].concat(...steps).sort(byStepOrder)) {
    const { changes, outcome } = decideStep(step, view);
    changes.forEach(entry => write(view, entry, step.time, before));
    outcomes.get(step.event)[step.position] = outcome;
  }
  const results = events.map((event, at) => ({
    flags: flagsOf(steps[at], outcomes.get(event)),
    skipped: skippedKeysOf(steps[at], outcomes.get(event)),
    outcomes: outcomes.get(event),
  }));
  return { before, results };
}

/** The same for one event: `{ before, flags, skipped, outcomes }`. */
export function applyEvent(event, view) {
  const { before, results } = applyEvents([event], view);
  return { before, ...results[0] };
}
