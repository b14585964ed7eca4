import moment from 'moment';
import { DAY_MS } from '../limits.js';
import { OPERATIONS } from '../operations.js';
import { Decision } from './decision.js';
import { STEP_FUNCTIONS } from './stepFunctions.js';

/** The keys that an event names, whose ancestors and descendants it needs. */
export function keysOf({ codes, parentKey }) {
  const keys = codes.map(code => code.key);
  return parentKey ? keys.concat(parentKey) : keys;
}

/** Stock is a function of the steps of all accepted events, taken in this order. */
export const byStepOrder = (a, b) =>
  a.time - b.time ||
  (a.eventId < b.eventId ? -1 : Number(a.eventId > b.eventId)) ||
  a.position - b.position;

/** Gives the day of a time in one zone, as YYYY-MM-DD. Most scans share theirs. */
function calendarAt(tzOffset) {
  const offset = moment(0).utcOffset(tzOffset).utcOffset() * 60000;
  const days = new Map();
  return time => {
    const number = Math.floor((time + offset) / DAY_MS);
    if (!days.has(number)) {
      days.set(number, new Date(number * DAY_MS).toISOString().slice(0, 10));
    }
    return days.get(number);
  };
}

/**
 * An event's steps, by `position`. They depend on the event alone. A step's
 * `kind` is 'parent', 'scan' or 'confirm', and it takes effect at its `time`.
 */
export function stepsOf(event) {
  const { id: eventId, eventTime, parentKey, parent, allChildren } = event;
  const functions = STEP_FUNCTIONS[OPERATIONS[event.op].effect];
  const codes = allChildren ? [] : event.codes;
  const scannedKeys = new Set(codes.map(code => code.key));
  const dayOf = calendarAt(event.tzOffset);
  const scanTimeOf = code =>
    event.movesAtConfirm
      ? eventTime
      : Math.min(code?.scannedAt ?? eventTime, eventTime);

  const steps = [];
  const add = (kind, code, scannedAt, time = scannedAt) =>
    steps.push({
      time,
      eventId,
      position: steps.length,
      kind,
      key: code.key,
      code,
      scannedAt,
      day: dayOf(scannedAt),
      event,
      scannedKeys,
    });

  if (functions.parent && (allChildren || codes.length > 0)) {
    // The parent was there for its first child, even if it was scanned later.
    const time = codes.reduce(
      (first, code) => Math.min(first, scanTimeOf(code)),
      scanTimeOf(parent),
    );
    add('parent', { ...parent, key: parentKey }, time);
  }
  codes.forEach(code => add('scan', code, scanTimeOf(code)));
  if (functions.confirm) {
    codes.forEach(code => add('confirm', code, scanTimeOf(code), eventTime));
  }
  return steps;
}

/** What a step does to stock as it stood just before: `{ changes, outcome }`. */
export function decideStep(step, view) {
  const decision = new Decision(step, view);
  const { effect } = OPERATIONS[step.event.op];
  STEP_FUNCTIONS[effect][step.kind](step, view, decision);
  return decision;
}
