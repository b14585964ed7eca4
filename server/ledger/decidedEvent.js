import { OPERATIONS, stepsOf } from '../../core/index.js';
import { getEvent } from './eventTable.js';

/** The codes that an outcome names besides the one that was scanned. */
const affectedBy = ({ left = [], contents = [] }) =>
  contents.concat(...left.map(link => link.keys));

function keysMovedBy({ key, event }, { listed, broughtParent } = {}) {
  const other = broughtParent ? event.parentKey : listed;
  return other && other !== key ? [key, other] : [key];
}

/** An event with its steps, the outcome of each, and what a replay has done to them. */
export class DecidedEvent {
  constructor({ sites }, { outcomes = [], interruptions = {}, ...event }) {
    this.event = { ...event, siteType: sites.get(event.siteGln) };
    this.steps = stepsOf(this.event);
    this.outcomes = outcomes;
    this.interruptions = interruptions;
    this.firstTime = this.steps.reduce(
      (first, step) => Math.min(first, step.time),
      event.eventTime,
    );
    this.lastTime = this.steps.reduce(
      (last, step) => Math.max(last, step.time),
      0,
    );
    this.queued = new Set();
    this.isRevised = false;
    // The codes that its revised steps concern, or did before.
    this.moved = [];
    this.containers = new Set();
    this.affected = [];
  }

  /** The steps that scan a code, or that move it for the sake of another. */
  stepsOn(key) {
    if (!this.stepsByKey) {
      this.stepsByKey = new Map();
      for (const step of this.steps) {
        for (const moved of keysMovedBy(step, this.outcomes[step.position])) {
          const others = this.stepsByKey.get(moved) ?? [];
          this.stepsByKey.set(moved, [...others, step]);
        }
      }
    }
    return this.stepsByKey.get(key) ?? [];
  }

  /** Takes a step's first outcome, or one that differs from the stored one. */
  revise(step, outcome, { codes }) {
    const { key, position } = step;
    const { op, parentKey } = this.event;
    const earlier = this.outcomes[position];
    this.outcomes[position] = outcome;
    this.isRevised = true;
    if (OPERATIONS[op].onlyCounts) {
      return;
    }
    const { moved, containers, affected } = this;
    if (parentKey) {
      containers.add(codes.get(parentKey));
    }
    for (const one of earlier ? [earlier, outcome] : [outcome]) {
      one.containers?.forEach(above => containers.add(codes.get(above)));
      for (const code of keysMovedBy(step, one).map(other =>
        codes.get(other),
      )) {
        // No other event can have met a code that is new.
        if (code.id) {
          moved.push(code);
        }
      }
      for (const code of affectedBy(one).map(other => codes.get(other))) {
        // Of a stored code only the id is kept, so that its history can be freed.
        if (code && code.key !== key) {
          affected.push(code.id ? { id: code.id } : code);
        }
      }
    }
  }
}

/** Undefined if the tenant has no such event. */
export async function readDecided(scope, id) {
  const event = await getEvent(scope, id, ['outcomes', 'interruptions']);
  return event && new DecidedEvent(scope, event);
}
