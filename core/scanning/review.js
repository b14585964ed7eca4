import { OPERATIONS } from '../operations.js';

/** The server may know contents that this phone does not, so a bare SSCC is asked about too. */
function mayBeEmpty(row, { event, view, notes }) {
  const { offersEmpty } = OPERATIONS[event.op];
  const { key, sscc, contents, contentsKnown, contentCount } = row;
  if (!offersEmpty || event.eventTime || notes.emptied?.includes(key)) {
    return false;
  }
  const isExpected =
    offersEmpty === 'unlessInbound' &&
    (view.isInbound(key, event.siteGln) || contentCount > 0);
  return !isExpected && Boolean(contents || (sscc && !contentsKnown));
}

/**
 * What Review shows of a draft. `problems` are rows that block Confirm, and
 * `products` are `{ gtin, count }`. Of `containers`, some `mayBeEmpty`.
 */
export function reviewOf(draft) {
  const { event, parentRow, tally } = draft;
  const { packs, onlyCounts } = OPERATIONS[event.op];
  const rows = parentRow ? [parentRow, ...draft.rows] : draft.rows;
  return {
    problems: rows.filter(row => row.problem),
    warnings: rows.filter(row => row.warnings.length > 0),
    containers: draft.rows
      .filter(row => !row.insideKey && (row.sscc || row.contents))
      .map(row => ({ ...row, mayBeEmpty: mayBeEmpty(row, draft) }))
      // One with a warning is listed there, and would seem to be counted twice.
      .filter(
        row =>
          row.mayBeEmpty ||
          ((row.contents || row.contentCount) && row.warnings.length === 0),
      ),
    offersNext: !event.eventTime && Boolean(packs || onlyCounts),
    products: Array.from(tally.products, ([gtin, count]) => ({
      gtin,
      count,
    })).filter(({ count }) => count > 0),
  };
}

/** When a container, or anything recorded inside it, was first scanned in a draft. */
export const firstScanOf = (key, { codes, view }) =>
  view
    .descendantsOf(key)
    .reduce(
      (first, inner) => Math.min(first, codes.get(inner)?.scannedAt ?? first),
      codes.get(key).scannedAt,
    );

/** The fields that Confirm saves beside those already stored. */
export function confirmedFields(draft) {
  const { event } = draft;
  const picking = draft.picking();
  return {
    docNumber: event.docNumber.trim(),
    orderNumber: event.orderNumber?.trim() || null,
    reason: event.reason?.trim() || null,
    draftState: null,
    totals: { ...draft.tally.levels },
    ...(picking && { pickLines: picking.lines }),
  };
}

/** What the event that follows a saved one starts with: after an inventory, the same count. */
export const continuedFields = ({ op, id, docNumber, ...saved }) =>
  OPERATIONS[op].onlyCounts && {
    countId: saved.countId ?? id,
    countName: saved.countId ? saved.countName : docNumber,
    countGtin: saved.countGtin ?? null,
  };
