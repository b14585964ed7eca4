import { isSscc } from '../gs1/index.js';
import { MAX_NESTING } from '../limits.js';
import { OPERATIONS } from '../operations.js';
import { cyclePath, nestingObstacle } from '../stock/checks.js';
import { keptFacts } from './labelFacts.js';
import { holdAgainst, isRefusedAsDestroyed, movedSince, rowOf } from './row.js';

/**
 * A verdict's outcomes, from the least serious to the most.
 *
 * ignore   the camera saw a code beside the scanned container that holds it
 * lapse    a barcode with no key waited in vain for the rest of its label
 * hint     such a barcode has begun to wait
 * accept   a row is added or completed
 * warn     the same, with a warning
 * skip     a barcode was passed over, since it may be another label's
 * confirm  it needs the operator's answer to a question
 * refuse   nothing is added
 */
const OUTCOMES = [
  'ignore',
  'lapse',
  'hint',
  'accept',
  'warn',
  'skip',
  'confirm',
  'refuse',
];

/** The last of the most serious. */
export const mostSerious = verdicts =>
  verdicts.reduce((worst, verdict) =>
    OUTCOMES.indexOf(verdict.outcome) >= OUTCOMES.indexOf(worst.outcome)
      ? verdict
      : worst,
  );

export const isSignalled = ({ outcome }) =>
  outcome !== 'ignore' && outcome !== 'lapse';

export const isAccepted = ({ outcome }) =>
  outcome === 'accept' || outcome === 'warn';

export const refuse = (reason, facts) => ({
  outcome: 'refuse',
  reason,
  ...facts,
});

const ask = (reason, facts) => ({ outcome: 'confirm', reason, ...facts });

/** Refuses text that is no GS1 code, or that may not be typed. */
export function textRefusal({ reading, source }, { config }) {
  if (source === 'typed' && !config.manualEntryAllowed) {
    return refuse('manual_off');
  }
  return reading.ok
    ? undefined
    : refuse(reading.reason, { ai: reading.ai, hint: reading.hint });
}

function nestingRefusal(key, event, view) {
  const reason = nestingObstacle(key, event, view);
  return (
    reason &&
    refuse(reason, {
      path: cyclePath(key, event.parentKey, view),
      limit: MAX_NESTING,
    })
  );
}

function cycle({ key }, draft) {
  const { event, view } = draft;
  if (key === event.parentKey) {
    return refuse('is_parent');
  }
  if (!draft.needsParent) {
    return nestingRefusal(key, event, view);
  }
  // A parent that replaces another must suit the children already scanned.
  const withParent = { ...event, parentKey: key };
  for (const child of draft.codes.keys()) {
    const refusal = nestingRefusal(child, withParent, view);
    if (refusal) {
      return refusal;
    }
  }
  return undefined;
}

/** No answer would make a cycle possible, so that is said at once. */
export const refusalWhileAsking = ({ key }, draft) => ({
  ...((key && cycle({ key }, draft)) ?? refuse('answer_first')),
  key,
});

function duplicate({ key }, draft, { keysInView }) {
  const { event, view } = draft;
  if (draft.codes.has(key)) {
    return refuse('duplicate');
  }
  if (draft.needsParent) {
    return undefined;
  }
  if (event.allChildren) {
    return refuse('all_selected');
  }
  const alreadyPacked =
    view.get(key)?.parentKey === event.parentKey && draft.comesWithParent(key);
  const insideKey = alreadyPacked ? event.parentKey : draft.containerOf(key);
  if (keysInView?.has(insideKey)) {
    return { outcome: 'ignore' };
  }
  return insideKey && refuse('already_inside', { insideKey });
}

const destroyed = (code, draft) =>
  isRefusedAsDestroyed(code, draft) && refuse('destroyed');

/** An edit keeps the event's time, so it cannot add a code that has moved since. */
const moved = (code, draft) =>
  Boolean(draft.event.eventTime) &&
  movedSince(code, draft) &&
  !draft.ownKeys.has(code.key) &&
  refuse('moved_since');

function held(code, draft) {
  const hold = holdAgainst(code, draft);
  return hold && refuse('on_hold', { hold });
}

function picking(code, draft) {
  const { pickLines, event } = draft;
  if (!event.config.strictPicking || !pickLines.length || draft.needsParent) {
    return undefined;
  }
  const added = draft.measure(code);
  if (added.unknown > 0) {
    return refuse('pick_unknown');
  }
  if (added.unlisted > 0) {
    return refuse('pick_unlisted');
  }
  const line = pickLines.find(({ gtin, expectedQty }) => {
    const more = added.picked.get(gtin) ?? 0;
    return more > 0 && more + (draft.tally.picked.get(gtin) ?? 0) > expectedQty;
  });
  return line && refuse('pick_over', { line });
}

const limit = (code, draft) =>
  draft.count >= draft.limit && refuse('limit', { limit: draft.limit });

/** In order: the first to fail names the refusal. */
const TESTS = [cycle, duplicate, destroyed, moved, held, picking, limit];

/** Cases often carry a serial, but so does an item that was scanned too soon. */
function parentQuestion(key, { event, view }) {
  if (isSscc(key)) {
    return undefined;
  }
  if (OPERATIONS[event.op].packs) {
    return ask('parent');
  }
  if (view.hasChildren(key)) {
    return undefined;
  }
  const containerKey = view.get(key)?.parentKey;
  return containerKey ? ask('container', { containerKey }) : ask('no_contents');
}

function objectionTo(code, scan, draft) {
  for (const test of TESTS) {
    const refusal = test(code, draft, scan);
    if (refusal) {
      return refusal;
    }
  }
  return (
    draft.needsParent && !scan.confirmed && parentQuestion(code.key, draft)
  );
}

/**
 * The verdict on a scan that has a key. It changes nothing. The scan is
 * `confirmed` once the operator has said that it is the parent.
 */
export function verdictOn(scan, time, draft) {
  const { reading, completes } = scan;
  const { key } = reading;
  const code = { key, scannedAt: time, ...keptFacts(reading) };
  const hasRow = completes && draft.codeOf(key);
  const objection = !hasRow && objectionTo(code, scan, draft);
  if (objection) {
    return { ...objection, key };
  }
  const asParent = hasRow ? key === draft.event.parentKey : draft.needsParent;
  const row = rowOf(code, draft, asParent);
  const outcome = row.warnings.length > 0 || row.problem ? 'warn' : 'accept';
  return Object.assign(row, { outcome, asParent });
}
