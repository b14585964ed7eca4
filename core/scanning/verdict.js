import { sgtinKey } from '../gs1/index.js';
import { MAX_NESTING } from '../limits.js';
import { OPERATIONS } from '../operations.js';
import { cyclePath, nestingObstacle } from '../stock/checks.js';

const JOIN_WINDOW_MS = 10000;

const refuse = (reason, facts) => ({ outcome: 'refuse', reason, ...facts });

const packs = draft => OPERATIONS[draft.event.op].effect === 'pack';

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

function cycle(key, draft) {
  const { event, view } = draft;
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

function duplicate(key, draft) {
  const { event, view } = draft;
  if (draft.codes.has(key) || key === event.parentKey) {
    return refuse('duplicate');
  }
  if (draft.needsParent) {
    return undefined;
  }
  if (event.allChildren) {
    return refuse('all_selected');
  }
  // A parent that was elsewhere loses its contents, so they may be packed anew.
  const alreadyPacked =
    packs(draft) &&
    view.get(key)?.parentKey === event.parentKey &&
    view.isInStock(event.parentKey, event.siteGln);
  const insideKey = alreadyPacked ? event.parentKey : draft.containerOf(key);
  return insideKey && refuse('already_inside', { insideKey });
}

const destroyed = (key, draft) => draft.isDestroyed(key) && refuse('destroyed');

const movedSince = (key, draft) =>
  draft.movedSince(key) && !draft.ownKeys.has(key) && refuse('moved_since');

function picking(key, draft) {
  const { pickLines, event, tally } = draft;
  if (!event.config.strictPicking || !pickLines.length || draft.needsParent) {
    return undefined;
  }
  const added = draft.measure(key);
  if (added.unknown > 0) {
    return refuse('pick_unknown');
  }
  if (added.unlisted > 0) {
    return refuse('pick_unlisted');
  }
  const line = pickLines.find(({ gtin, expectedQty }) => {
    const more = added.picked.get(gtin) ?? 0;
    return more > 0 && more + (tally.picked.get(gtin) ?? 0) > expectedQty;
  });
  return line && refuse('pick_over', { line });
}

const limit = (key, draft) =>
  draft.count >= draft.limit && refuse('limit', { limit: draft.limit });

/** In order: the first to fail names the refusal. */
const TESTS = [cycle, duplicate, destroyed, movedSince, picking, limit];

/** A box may carry its GTIN in one barcode and its serial in another. */
function joined(reading, lastProduct, time) {
  const product = lastProduct?.reading;
  if (!reading.serial || !product || time - lastProduct.time > JOIN_WINDOW_MS) {
    return undefined;
  }
  return {
    ok: true,
    kind: 'sgtin',
    key: sgtinKey(product.gtin, reading.serial),
    gtin: product.gtin,
    serial: reading.serial,
    lot: reading.lot ?? product.lot,
    expiry: reading.expiry ?? product.expiry,
  };
}

/**
 * The one verdict on a scan: `accept`, `warn`, `hint`, `confirm` (it needs the
 * operator's word) or `refuse`. It changes nothing.
 *
 * `scan` is `{ reading, source, time, confirmed }`, and `lastProduct` is the
 * scan before it, if that named only a product.
 */
export function verdictOn(scan, draft, lastProduct) {
  const { reading, source, time, confirmed } = scan;
  if (source === 'typed' && !draft.event.config.manualEntryAllowed) {
    return refuse('manual_off');
  }
  if (!reading.ok) {
    return refuse(reading.reason, { ai: reading.ai, hint: reading.hint });
  }
  if (reading.kind === 'product') {
    return { outcome: 'hint', reason: 'product', gtin: reading.gtin };
  }
  if (reading.kind === 'details') {
    const unit = joined(reading, lastProduct, time);
    return unit
      ? { outcome: 'confirm', reason: 'join', key: unit.key, reading: unit }
      : { outcome: 'hint', reason: 'details' };
  }

  const { key } = reading;
  for (const test of TESTS) {
    const refusal = test(key, draft);
    if (refusal) {
      return { ...refusal, key };
    }
  }
  const asParent = draft.needsParent;
  if (
    asParent &&
    packs(draft) &&
    reading.kind === 'sgtin' &&
    confirmed !== 'parent'
  ) {
    return { outcome: 'confirm', reason: 'parent', key, reading };
  }
  const { warnings, nearMatch, parentKey, expiredKey } = draft.row(
    reading,
    asParent,
  );
  const outcome = warnings.length > 0 ? 'warn' : 'accept';
  return { outcome, key, asParent, warnings, nearMatch, parentKey, expiredKey };
}
