import { MAX_NESTING } from '../limits.js';
import { OPERATIONS } from '../operations.js';

// The verdict on a scan and the step functions ask the same questions of a
// code, so that what the operator was told is what the record says. `event` is
// `{ op, siteGln, siteType, counterpartGln, parentKey }`.

/** From the child down to the parent, if packing the child would close a loop. */
export function cyclePath(key, parentKey, view) {
  const chain = [parentKey, ...view.ancestorsOf(parentKey)];
  const at = chain.indexOf(key);
  return at < 0 ? undefined : chain.slice(0, at + 1).reverse();
}

/** 'cycle' or 'too_deep', if a child cannot go into the event's parent. */
export function nestingObstacle(key, event, view) {
  const { op, parentKey, siteGln } = event;
  if (!OPERATIONS[op].packs || !parentKey) {
    return undefined;
  }
  const above = view.ancestorsOf(parentKey);
  if (key === parentKey || above.includes(key)) {
    return 'cycle';
  }
  // A parent that was elsewhere leaves its own containers behind.
  const depth = 1 + (view.isInStock(parentKey, siteGln) ? above.length : 0);
  return view.isTallerThan(key, MAX_NESTING - depth) ? 'too_deep' : undefined;
}

export const isDestroyed = (key, view) => view.get(key)?.state === 'destroyed';

/** The goods of a shipment have arrived before it was confirmed. */
export const isAtDestination = (key, { siteGln, counterpartGln }, view) =>
  Boolean(counterpartGln) &&
  counterpartGln !== siteGln &&
  view.isInStock(key, counterpartGln);

const absence = (key, event, view) =>
  !view.isInStock(key, event.siteGln) && 'not_in_stock';

/** For each effect, what is amiss with where stock has a scanned code. */
const PLACE_WARNINGS = {
  receive(key, { op, siteGln, counterpartGln }, view) {
    const entry = view.get(key);
    if (entry?.state !== 'inStock') {
      const isUnheardOf = !entry && view.isWholeCompany;
      return isUnheardOf && OPERATIONS[op].wereShipped && 'never_shipped';
    }
    return entry.siteGln === siteGln
      ? 'already_in_stock'
      : entry.siteGln !== counterpartGln && 'other_source';
  },

  pack(key, event, view) {
    const mayBeNew = key === event.parentKey || event.siteType === 'factory';
    return !(mayBeNew && !view.get(key)) && absence(key, event, view);
  },

  unpack(key, event, view) {
    const { parentKey } = event;
    if (key === parentKey) {
      // What did not come is taken off a pallet just before it is received.
      return !view.isInbound(key, event.siteGln) && absence(key, event, view);
    }
    const above = view.ancestorsOf(key);
    // Nothing can be said against a pallet whose contents are unknown.
    const isElsewhere =
      above.length > 0
        ? !above.includes(parentKey)
        : view.knowsContentsOf(parentKey);
    return isElsewhere && 'not_in_parent';
  },

  ship: (key, event, view) =>
    isAtDestination(key, event, view)
      ? 'at_destination'
      : absence(key, event, view),
  destroy: absence,
  count: absence,
};

/** A container answers for the goods that go with it. An event's parent goes nowhere. */
export const expiredInside = (key, event, view, day) =>
  key === event.parentKey ? undefined : view.expiredInside(key, day);

const isPast = (expiry, day) => Boolean(expiry) && expiry < day;

const disagree = (scanned, recorded) =>
  Boolean(scanned && recorded) && scanned !== recorded;

/**
 * What is worth a warning about a scanned code, the parent included. `day` is
 * the scan's, as YYYY-MM-DD. With `anywhere`, its place is not questioned.
 */
export function warningsFor(code, event, view, { day, anywhere }) {
  const { key, lot, expiry } = code;
  const entry = view.get(key);
  const warnings = [];
  const misplaced =
    !anywhere && PLACE_WARNINGS[OPERATIONS[event.op].effect](key, event, view);
  if (misplaced) {
    warnings.push(misplaced);
  }
  if (
    isPast(expiry, day) ||
    isPast(entry?.expiry, day) ||
    expiredInside(key, event, view, day)
  ) {
    warnings.push('expired');
  }
  if (disagree(lot, entry?.lot) || disagree(expiry, entry?.expiry)) {
    warnings.push('label_differs');
  }
  return warnings;
}
