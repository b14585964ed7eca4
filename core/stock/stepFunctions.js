import { DELIVERY_STEP_FUNCTIONS } from '../deliveries/stepFunctions.js';
import { isSscc } from '../gs1/index.js';
import { SSCC_REISSUE_MS } from '../limits.js';
import { OPERATIONS } from '../operations.js';
import { isAtDestination, isDestroyed, nestingObstacle } from './checks.js';
import { isContainer, levelOf } from './contents.js';
import { handledElsewhereAt } from './entry.js';

// Each takes a step, stock as it stood before it, and the Decision to fill in.

/**
 * The outermost container of a code that the same event scanned too. The code
 * stays inside it. The event's parent, and whatever holds that, are not such.
 */
function scannedContainer({ key, event, scannedKeys }, view) {
  const { parentKey } = event;
  return view
    .ancestorsOf(key)
    .filter(
      above =>
        scannedKeys.has(above) &&
        above !== parentKey &&
        !(parentKey && view.ancestorsOf(parentKey).includes(above)),
    )
    .pop();
}

/** An SSCC that left the company over a year ago now names another pallet. */
function isReissued(key, { event, time }, view) {
  const entry = view.get(key);
  return (
    entry?.state === 'shipped' &&
    time - (entry.shippedAt ?? time) > SSCC_REISSUE_MS &&
    isSscc(key) &&
    !OPERATIONS[event.op].wereShipped &&
    view.isOutsideCompany(entry.siteGln)
  );
}

const NO_LABEL = {
  level: null,
  contentsKnown: false,
  lot: null,
  expiry: null,
  contentGtin: null,
  contentCount: null,
};

function receive(step, view, decision) {
  const { key, event } = step;
  if (isDestroyed(key, view)) {
    decision.skip('destroyed');
    return;
  }
  if (isReissued(key, step, view)) {
    decision.takeOut(key, view.childrenOf(key));
    decision.readLabel(Object.assign(decision.placeHere(key), NO_LABEL));
    decision.outcome.listed = key;
    return;
  }
  decision.warn();
  const container = scannedContainer(step, view);
  if (!container || isReissued(container, step, view)) {
    decision.readLabel(decision.placeHere(key));
    decision.outcome.listed = key;
    return;
  }
  // The code is here from its own scan on, and so its container must be.
  if (!view.isInStock(container, event.siteGln)) {
    decision.placeHere(container);
    decision.outcome.listed = container;
  }
  decision.readLabel(decision.change(key));
}

/** Packing proves that the parent is here. */
function bringParent({ key, event }, view, decision) {
  if (isDestroyed(key, view)) {
    decision.skip('destroyed');
    return;
  }
  decision.warn();
  if (view.isInStock(key, event.siteGln)) {
    decision.readLabel(decision.change(key));
    return;
  }
  const wasAsked = typeof event.keepContents === 'boolean';
  const keeps = wasAsked
    ? event.keepContents
    : view.isInbound(key, event.siteGln);
  const staying = keeps ? [] : view.childrenOf(key);
  decision.takeOut(key, staying);
  const { state, siteGln } = view.get(key) ?? {};
  if (staying.length > 0 && state === 'inStock' && !event.movesAtConfirm) {
    decision.outcome.contentsStayAt = siteGln;
  }
  if (staying.length > 0 && !wasAsked) {
    (decision.outcome.flags ??= []).push('contents_left');
  }
  decision.readLabel(decision.placeHere(key));
  decision.outcome.broughtParent = true;
}

function pack(step, view, decision) {
  const { key, event } = step;
  const { parentKey, siteGln } = event;
  const obstacle =
    nestingObstacle(key, event, view) ??
    ((isDestroyed(key, view) || isDestroyed(parentKey, view)) && 'destroyed');
  if (obstacle) {
    decision.skip(obstacle);
    return;
  }
  decision.warn();
  if (scannedContainer(step, view)) {
    decision.readLabel(decision.change(key));
    return;
  }
  // A colleague may have shipped the parent while it was still being packed.
  const isHere = view.isInStock(parentKey, siteGln);
  const parent = isHere
    ? decision.change(parentKey)
    : decision.placeHere(parentKey);
  const isPallet =
    isContainer(key, view) ||
    (parent.contentsKnown && parent.level === 'pallet');
  parent.level = isPallet ? 'pallet' : 'case';
  parent.contentsKnown = true;
  decision.readLabel(decision.placeHere(key, parentKey));
  decision.outcome.listed = key;
  if (!isHere) {
    decision.outcome.broughtParent = true;
  }
}

function openParent({ key, event }, view, decision) {
  decision.warn();
  if (event.allChildren && !isDestroyed(key, view)) {
    decision.takeOut(key, view.childrenOf(key));
    decision.outcome.listed = key;
    if (view.get(key) && isContainer(key, view)) {
      const level = levelOf(key, view);
      Object.assign(decision.change(key), { level, contentsKnown: true });
    }
  }
}

function unpack(step, view, decision) {
  const { key, event } = step;
  const above = view.ancestorsOf(key);
  const container = scannedContainer(step, view);
  // The container's own scan says whether it was in the parent.
  decision.warn({ anywhere: Boolean(container) });
  if (isDestroyed(event.parentKey, view) || container) {
    return;
  }
  if (above.includes(event.parentKey)) {
    decision.takeOut(above[0], [key]);
  }
  // A code that stock has in no container may still have been in this one.
  if (above.length === 0 || above[0] === event.parentKey) {
    decision.outcome.listed = key;
  }
}

/** Goods that are to be shipped or destroyed leave their container when scanned. */
function pick(step, view, decision) {
  const { key, event } = step;
  const parentKey = view.get(key)?.parentKey;
  if (isAtDestination(key, event, view)) {
    decision.outcome.flags = ['at_destination'];
  } else if (
    parentKey &&
    !isDestroyed(key, view) &&
    !scannedContainer(step, view)
  ) {
    decision.takeOut(parentKey, [key]);
  }
}

const wasHandledElsewhere = ({ key, event, scannedAt }, view) =>
  view.get(key) !== undefined &&
  handledElsewhereAt(view.get(key), event.siteGln) > scannedAt;

// Leaves room for the unpacking that is dated just before a receipt.
const BEFORE_ARRIVAL_MS = 2;

function ship(step, view, decision) {
  const { key, event, scannedAt } = step;
  const hadLeft =
    wasHandledElsewhere(step, view) || isAtDestination(key, event, view);
  decision.warn({ anywhere: hadLeft });
  if (scannedContainer(step, view)) {
    decision.readLabel(decision.change(key));
  } else if (hadLeft) {
    const entry = decision.change(key);
    decision.readLabel(entry);
    decision.outcome.listed = key;
    decision.outcome.leftAt =
      entry.handledAt > scannedAt
        ? scannedAt
        : entry.handledAt - BEFORE_ARRIVAL_MS;
  } else if (!isDestroyed(key, view)) {
    decision.readLabel(decision.place(key, 'shipped', event.counterpartGln));
    decision.outcome.listed = key;
  }
}

function destroy(step, view, decision) {
  const { key, event } = step;
  decision.warn();
  if (scannedContainer(step, view)) {
    decision.readLabel(decision.change(key));
  } else if (!wasHandledElsewhere(step, view) && !isDestroyed(key, view)) {
    decision.readLabel(decision.place(key, 'destroyed', event.siteGln));
    decision.outcome.listed = key;
    if (view.hasChildren(key)) {
      decision.outcome.contents = view.descendantsOf(key).sort();
    }
  }
}

function count({ key }, view, decision) {
  decision.warn();
  decision.outcome.listed = key;
}

/** For each effect, what happens at the parent's scan, at a code's, and at Confirm. */
export const STEP_FUNCTIONS = {
  receive: { scan: receive },
  pack: { parent: bringParent, scan: pack },
  unpack: { parent: openParent, scan: unpack },
  ship: { scan: pick, confirm: ship },
  destroy: { scan: pick, confirm: destroy },
  count: { scan: count },
  ...DELIVERY_STEP_FUNCTIONS,
};
