import { isDeepStrictEqual } from 'node:util';
import TinyQueue from 'tinyqueue';
import { byStepOrder, decideStep, OPERATIONS } from '../../core/index.js';
import { ChangedCodes } from './changedCodes.js';
import { DecidedEvent, readDecided } from './decidedEvent.js';
import { History, justAfter, sameRow } from './history.js';
import { HistoryView } from './historyView.js';

const parentOf = ({ code, event }) => code.parentKey ?? event.parentKey;

/** The codes to which a step with this outcome may have given a row. */
function keysWrittenBy(step, { listed, left } = {}) {
  const { key } = step;
  const keys = [key];
  for (const other of [parentOf(step), listed]) {
    if (other && other !== key) {
      keys.push(other);
    }
  }
  return left ? keys.concat(...left.map(link => link.keys)) : keys;
}

/**
 * Puts one event's steps into history, or a voided event's out of it, and then
 * goes forward in time deciding again only the steps that this can change. It
 * works in memory and writes nothing.
 *
 * events     by id, each DecidedEvent that had to be read
 * arrivals   `{ key, time, siteGln }`: a code came to a site, or set out for it
 */
export class Replay {
  static async of(scope, event) {
    const replay = new Replay(scope, new DecidedEvent(scope, event));
    await replay.run();
    return replay;
  }

  constructor(scope, subject) {
    this.scope = scope;
    this.subject = subject;
    this.events = new Map([[subject.event.id, subject]]);
    this.arrivals = [];
    this.history = new History(scope, subject.firstTime);
    this.view = new HistoryView(this.history);
    this.changed = new ChangedCodes(this.history);
    this.queue = new TinyQueue([], byStepOrder);
  }

  async run() {
    const { changed, queue, subject } = this;
    await this.enqueue(subject, subject.steps);
    for (;;) {
      const due = changed.nextEventUpTo(queue.peek()?.time ?? Infinity);
      if (due) {
        const decided = await this.eventById(due.id);
        const steps =
          due.role === 'scanned' ? decided.stepsOn(due.key) : decided.steps;
        await this.enqueue(
          decided,
          steps.filter(step => byStepOrder(step, changed.moment) > 0),
        );
      } else if (queue.length > 0) {
        // Most steps need nothing read, and awaiting each would slow a large event.
        const reading = this.tryToDecide(queue.peek());
        if (reading) {
          await reading;
        } else {
          queue.pop();
        }
      } else {
        return;
      }
    }
  }

  /** The subject's id, and those of the events that had a step decided again. */
  decidedIds() {
    return Array.from(this.events.values())
      .filter(decided => decided === this.subject || decided.queued.size > 0)
      .map(decided => decided.event.id);
  }

  async eventById(id) {
    if (!this.events.has(id)) {
      this.events.set(id, await readDecided(this.scope, id));
    }
    return this.events.get(id);
  }

  /** Queues steps once each, and reads their codes together. */
  async enqueue(decided, steps) {
    const fresh = steps.filter(step => !decided.queued.has(step));
    for (const step of fresh) {
      decided.queued.add(step);
      this.queue.push(step);
    }
    await this.history.readUntilFound(missing =>
      fresh.forEach(step => this.findMissing(step, missing)),
    );
  }

  findMissing(step, missing) {
    const earlier = this.events.get(step.eventId).outcomes[step.position];
    for (const key of keysWrittenBy(step, earlier)) {
      this.history.findMissing(key, step, missing);
    }
    return missing;
  }

  /** Decides a step, or else gives the promise of reading what it needs first. */
  tryToDecide(step) {
    const { history, view } = this;
    if (this.findMissing(step, []).length > 0) {
      return history.readUntilFound(missing => this.findMissing(step, missing));
    }
    view.moveTo(step);
    const decision = step.event.voided
      ? { changes: [], outcome: {} }
      : decideStep(step, view);
    return view.unread.length > 0
      ? view.readContents()
      : this.apply(step, decision);
  }

  apply(step, { changes, outcome }) {
    const { history, view } = this;
    const { event, key, position } = step;
    const decided = this.events.get(event.id);
    const earlier = decided.outcomes[position];
    const containers = view
      .ancestorsOf(key)
      .concat(
        event.parentKey ? view.ancestorsOf(event.parentKey) : [],
        step.code.parentKey ?? [],
      );
    if (containers.length > 0 && !event.voided) {
      outcome.containers = containers;
    }
    if (!earlier || !isDeepStrictEqual(earlier, outcome)) {
      decided.revise(step, outcome, history);
    }

    const moves = changes
      .map(entry => ({ entry, from: view.get(entry.key) }))
      .filter(({ entry, from }) => !sameRow(entry, from));
    const unwritten = new Set(keysWrittenBy(step, earlier));
    const touched = Array.from(unwritten);
    for (const { entry, from } of moves) {
      if (!unwritten.delete(entry.key)) {
        touched.push(entry.key);
      }
      this.record(step, entry, from);
    }
    unwritten.forEach(other => history.codes.get(other).record(step));
    this.changed.advance(justAfter(step), touched);
    view.moveTo(this.changed.moment);
  }

  record(step, entry, from) {
    const { event, time } = step;
    const { key, placedBy, siteGln } = entry;
    const isNews = this.history.codes.get(key).record(step, entry);
    this.history.noteParent(entry);
    const { announces } = OPERATIONS[event.op];
    if (placedBy !== (announces ? event.deliveryId : event.id)) {
      return;
    }
    // The rest of a container's contents arrived when this step was first decided.
    const keys = isNews ? [key] : this.changed.inside(key);
    for (const gln of new Set([event.siteGln, siteGln])) {
      if (gln !== from?.siteGln && this.scope.sites.has(gln)) {
        for (const arrived of keys) {
          this.arrivals.push({ key: arrived, time, siteGln: gln });
        }
      }
    }
  }
}
