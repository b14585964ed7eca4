/**
 * A code's entry in stock, or a first one for `{ key }`. Entries are replaced,
 * never changed, so a step changes its copy. Field by field, since spreading is
 * several times slower on Hermes.
 */
export const copyOf = entry => ({
  key: entry.key,
  parentKey: entry.parentKey ?? null,
  // 'inStock', 'shipped' or 'destroyed'.
  state: entry.state ?? null,
  // Where it is in stock, is bound for, or was destroyed.
  siteGln: entry.siteGln ?? null,
  // The id of the event that received, shipped or destroyed it.
  placedBy: entry.placedBy ?? null,
  shippedAt: entry.shippedAt ?? null,
  // When it last moved, by itself or in a container.
  updatedAt: entry.updatedAt ?? 0,
  // The site that scanned it last, when, and when another site last did.
  handledBy: entry.handledBy ?? null,
  handledAt: entry.handledAt ?? 0,
  elsewhereAt: entry.elsewhereAt ?? 0,
  // 'case' or 'pallet', for when it has no contents to go by.
  level: entry.level ?? null,
  // It has been packed or emptied, so having no children means that it is empty.
  contentsKnown: Boolean(entry.contentsKnown),
  lot: entry.lot ?? null,
  expiry: entry.expiry ?? null,
  // What a pallet's label says that it holds: AIs 02 and 37.
  contentGtin: entry.contentGtin ?? null,
  contentCount: entry.contentCount ?? null,
});

/** When a site other than this one last scanned the code or its container. */
export const handledElsewhereAt = (entry, siteGln) =>
  entry.handledBy === siteGln ? entry.elsewhereAt : entry.handledAt;

/** Contents take their container's place. */
export function inside(container, entry) {
  const copy = copyOf(entry);
  copy.state = container.state;
  copy.siteGln = container.siteGln;
  copy.placedBy = container.placedBy ?? null;
  copy.shippedAt = container.shippedAt ?? null;
  copy.updatedAt = Math.max(copy.updatedAt, container.updatedAt);
  // What the container went through before it held this code does not count.
  if (container.handledAt >= copy.handledAt) {
    copy.elsewhereAt =
      container.elsewhereAt >= copy.handledAt
        ? container.elsewhereAt
        : handledElsewhereAt(copy, container.handledBy);
    copy.handledBy = container.handledBy;
    copy.handledAt = container.handledAt;
  }
  return copy;
}
