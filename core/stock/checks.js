import { MAX_NESTING } from '../limits.js';
import { OPERATIONS } from '../operations.js';

// The verdict on a scan and the stock function ask the same questions of a
// code, so that what the operator was told is what the record says. `event` is
// `{ op, siteGln, siteType, counterpartGln, parentKey }`.

const effectOf = event => OPERATIONS[event.op].effect;

/** From the child down to the parent, if packing the child would close a loop. */
export function cyclePath(key, parentKey, view) {
  const chain = [parentKey, ...view.ancestorsOf(parentKey)];
  const at = chain.indexOf(key);
  return at < 0 ? undefined : chain.slice(0, at + 1).reverse();
}

/** 'cycle' or 'too_deep', if a child cannot go into the event's parent. */
export function nestingObstacle(key, event, view) {
  const { parentKey, siteGln } = event;
  if (effectOf(event) !== 'pack' || !parentKey) {
    return undefined;
  }
  const above = view.ancestorsOf(parentKey);
  if (key === parentKey || above.includes(key)) {
    return 'cycle';
  }
  // A parent that was elsewhere leaves its own containers behind.
  const depth = 1 + (view.isInStock(parentKey, siteGln) ? above.length : 0);
  return depth + view.heightOf(key) > MAX_NESTING ? 'too_deep' : undefined;
}

/** Destroyed is final: such a code is never brought back into stock. */
export function revivesDestroyed(key, event, view) {
  const effect = effectOf(event);
  return (
    (effect === 'receive' || effect === 'pack') &&
    view.get(key)?.state === 'destroyed'
  );
}

/** The shipment was confirmed after its goods had arrived. */
const isAtDestination = (key, event, view) =>
  effectOf(event) === 'ship' &&
  event.counterpartGln !== event.siteGln &&
  view.isInStock(key, event.counterpartGln);

export function isMoved(key, event, view) {
  const effect = effectOf(event);
  return (
    effect !== 'count' &&
    effect !== 'unpack' &&
    view.get(key)?.state !== 'destroyed' &&
    !isAtDestination(key, event, view)
  );
}

function presenceWarning(key, event, view) {
  const effect = effectOf(event);
  const entry = view.get(key);
  const here = view.isInStock(key, event.siteGln);
  const isParent = key === event.parentKey;
  if (effect === 'receive') {
    return here ? 'already_in_stock' : undefined;
  }
  if (effect === 'unpack' && !isParent) {
    // Nothing can be said against a pallet whose contents are unknown.
    const elsewhere = entry?.parentKey
      ? entry.parentKey !== event.parentKey
      : view.hasChildren(event.parentKey);
    return elsewhere ? 'not_in_parent' : undefined;
  }
  if (here) {
    return undefined;
  }
  if (
    effect === 'pack' &&
    !entry &&
    (isParent || event.siteType === 'factory')
  ) {
    return undefined;
  }
  return isAtDestination(key, event, view) ? 'at_destination' : 'not_in_stock';
}

function leavesParent(key, event, view) {
  const parentKey = view.get(key)?.parentKey;
  if (!parentKey || !isMoved(key, event, view)) {
    return false;
  }
  return key === event.parentKey
    ? !view.isInStock(key, event.siteGln)
    : parentKey !== event.parentKey;
}

const isPast = (expiry, day) => Boolean(expiry) && expiry < day;

/** A container answers for the goods that go with it. An event's parent goes nowhere. */
export const expiredInside = (key, event, view, day) =>
  view.hasChildren(key) && key !== event.parentKey
    ? view.descendantsOf(key).find(inner => isPast(view.get(inner).expiry, day))
    : undefined;

/**
 * What is worth a warning about a scanned code, the parent included. `nested`
 * says that a container above it was scanned too; `day` is YYYY-MM-DD.
 */
export function warningsFor({ key, expiry }, event, view, { nested, day }) {
  const warnings = [];
  const presence = presenceWarning(key, event, view);
  if (presence) {
    warnings.push(presence);
  }
  if (
    isPast(expiry ?? view.get(key)?.expiry, day) ||
    expiredInside(key, event, view, day)
  ) {
    warnings.push('expired');
  }
  if (!nested && leavesParent(key, event, view)) {
    warnings.push('left_parent');
  }
  return warnings;
}
