import { SSCC_REISSUE_MS } from '../limits.js';

// A delivery is a shipment that a supplier made: its `siteGln` is the supplier's,
// and its `counterpartGln` our site's. Each code names its own `parentKey`, and
// comes after that container. `deliveryId` joins the events of a large one.

/** Where written-off goods are bound for. */
export const NOWHERE = '';

/** A file that names a container and no contents says nothing about them. */
const listsContents = code => Boolean(code.level);

/** A file takes nothing out of our stock, our containers or another's delivery. */
function isHeld(entry, { code, event, time }, view) {
  if (entry.state !== 'shipped') {
    return true;
  }
  if (!view.isOutsideCompany(entry.siteGln)) {
    return entry.handledBy !== event.siteGln;
  }
  const isAtCustomer =
    ![event.siteGln, NOWHERE].includes(entry.siteGln) &&
    time - entry.shippedAt <= SSCC_REISSUE_MS;
  return (
    isAtCustomer &&
    Boolean(entry.parentKey || (entry.contentsKnown && listsContents(code)))
  );
}

const isOnItsWay = (entry, { deliveryId }) =>
  entry?.state === 'shipped' && entry.placedBy === deliveryId;

function announce(step, view, decision) {
  const { key, code, event } = step;
  const before = view.get(key);
  // It may have set out a moment ago, inside a container of this delivery.
  if (before && !isOnItsWay(before, event) && isHeld(before, step, view)) {
    decision.skip('already_held');
    return;
  }
  if (before && listsContents(code)) {
    decision.takeOut(key, view.childrenOf(key));
  }
  // The contents of a container that was skipped come by themselves.
  const isPacked =
    code.parentKey &&
    isOnItsWay(view.get(code.parentKey), event) &&
    !(before && view.ancestorsOf(code.parentKey).includes(key));
  const parentKey = isPacked ? code.parentKey : null;
  const entry = decision.place(key, 'shipped', event.counterpartGln, parentKey);
  entry.placedBy = event.deliveryId;
  if (listsContents(code)) {
    entry.level = code.level;
    entry.contentsKnown = true;
  }
  // A supplier can correct its own word, but not what we have read on a label.
  const [first, second] = entry.elsewhereAt > 0 ? [entry, code] : [code, entry];
  entry.lot = first.lot ?? second.lot ?? null;
  entry.expiry = first.expiry ?? second.expiry ?? null;
  if (!parentKey) {
    decision.outcome.listed = key;
  }
}

/** The goods are no longer expected. If they do turn up, they can still be received. */
function writeOff({ key, event, time }, view, decision) {
  if (isOnItsWay(view.get(key), event) && !view.get(key).parentKey) {
    Object.assign(decision.change(key), { siteGln: NOWHERE, updatedAt: time });
  }
}

export const DELIVERY_STEP_FUNCTIONS = {
  announce: { scan: announce },
  writeOff: { scan: writeOff },
};
