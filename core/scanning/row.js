import { dayOf } from '../docNumber.js';
import { partsOf } from '../gs1/index.js';
import { heldGoods } from '../holds.js';
import { OPERATIONS } from '../operations.js';
import {
  expiredInside,
  isDestroyed,
  nestingObstacle,
  warningsFor,
} from '../stock/checks.js';
import { contentsOf, levelOf } from '../stock/contents.js';
import { STEP_FUNCTIONS } from '../stock/stepFunctions.js';
import { labelledContents } from './tally.js';

// Midnight falls on a quarter of an hour in every time zone.
const QUARTER_HOUR_MS = 15 * 60 * 1000;

let lastDay = {};

/** Working out each row's day anew would take most of the time of opening a draft. */
function dayOfScan({ scannedAt }) {
  const quarter = Math.floor(scannedAt / QUARTER_HOUR_MS);
  if (quarter !== lastDay.quarter) {
    lastDay = { quarter, day: dayOf(scannedAt) };
  }
  return lastDay.day;
}

/** `{ lot, reason, caseKey }` if a code is on hold or holds goods that are. */
function holdOn(code, { view, holds }, destGln) {
  const { key, hold } = heldGoods(code, view, holds, destGln) ?? {};
  return (
    hold && {
      lot: hold.lot,
      reason: hold.reason,
      caseKey: key === code.key ? undefined : view.get(key).parentKey,
    }
  );
}

/** The hold that forbids this shipment. The goods of an edited event have gone already. */
export function holdAgainst(code, draft) {
  const { op, counterpartGln, eventTime } = draft.event;
  return OPERATIONS[op].ships && !eventTime
    ? holdOn(code, draft, counterpartGln)
    : undefined;
}

/** A scan counts from when it was made, so what a colleague did afterwards is no obstacle to it. */
export function movedSince({ key, scannedAt }, { event, view }) {
  const eventTime = event.eventTime ?? Infinity;
  const time = event.movesAtConfirm
    ? eventTime
    : Math.min(scannedAt, eventTime);
  return view.get(key)?.updatedAt > time;
}

export const isRefusedAsDestroyed = (code, draft) =>
  Boolean(OPERATIONS[draft.event.op].refusesDestroyed) &&
  isDestroyed(code.key, draft.view) &&
  !movedSince(code, draft);

/** Why a row that was accepted can no longer be confirmed. */
function problemWith(code, draft) {
  const { event, view, codes } = draft;
  const { key, scannedAt } = code;
  // An edit that has removed every code does nothing to its parent.
  const doesNothing = Boolean(event.eventTime) && codes.size === 0;
  if (!doesNothing && isRefusedAsDestroyed(code, draft)) {
    return 'destroyed';
  }
  // Only the server knows the links of an earlier time.
  const isPast =
    event.eventTime || movedSince({ key: event.parentKey, scannedAt }, draft);
  return key === event.parentKey || isPast
    ? undefined
    : nestingObstacle(key, event, view);
}

/** What the phone knows of a code that is not in stock here. */
const stateOf = (key, { event, view }) =>
  view.isInbound(key, event.siteGln) ? 'inbound' : view.get(key)?.state;

/**
 * Whether to warn of where stock has a code. Not if its container's row already
 * does, or if it has moved since a step that took effect at its scan.
 */
function isPlaceInQuestion(code, draft) {
  const { op, parentKey } = draft.event;
  const container = draft.containerOf(code.key);
  return !(
    (container && !draft.view.ancestorsOf(parentKey).includes(container)) ||
    draft.comesWithParent(code.key) ||
    (movedSince(code, draft) && !STEP_FUNCTIONS[OPERATIONS[op].effect].confirm)
  );
}

/** A code with all that a screen shows about it. */
export function rowOf(code, draft, asParent = false) {
  const { view } = draft;
  const { key } = code;
  const event = asParent ? { ...draft.event, parentKey: key } : draft.event;
  const { onlyCounts, packs } = OPERATIONS[event.op];
  const isParent = key === event.parentKey;
  const entry = view.get(key);
  const insideKey = draft.containerOf(key);
  const day = dayOfScan(code);
  const warnings = warningsFor(code, event, view, {
    day,
    anywhere: !isPlaceInQuestion(code, draft),
  });
  const forbidding = holdAgainst(code, draft);
  const hold = forbidding ?? holdOn(code, draft);
  if (hold && !forbidding) {
    warnings.push('on_hold');
  }
  const moves = isParent
    ? packs && !view.isInStock(key, event.siteGln)
    : !onlyCounts && !insideKey && entry?.parentKey !== event.parentKey;
  const isEmptied = isParent && event.keepContents === false;
  const labelled = labelledContents(code, view);
  const { gtin, serial, sscc } = partsOf(key);
  const warns = warning => warnings.includes(warning) || undefined;
  // Field by field: spreading would take most of the time of opening a draft.
  return {
    key,
    gtin,
    serial,
    sscc,
    scannedAt: code.scannedAt,
    manual: code.manual,
    ticked: code.ticked,
    level: levelOf(key, view, code.level),
    lot: code.lot ?? entry?.lot ?? null,
    expiry: code.expiry ?? entry?.expiry ?? null,
    contents: isEmptied ? null : contentsOf(key, view),
    contentsKnown: view.knowsContentsOf(key),
    contentGtin: labelled?.contentGtin,
    contentCount: labelled?.contentCount,
    insideKey,
    leavesKey: (moves && !warns('not_in_parent') && entry?.parentKey) || null,
    warnings,
    knownAs: warns('not_in_stock') && stateOf(key, draft),
    nearMatch: warns('not_in_stock') && draft.nearMatches.get(key),
    expiredKey: warns('expired') && expiredInside(key, event, view, day),
    recorded: warns('label_differs') && entry,
    hold,
    problem: forbidding ? 'on_hold' : problemWith(code, draft),
  };
}
