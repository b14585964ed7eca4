/**
 * Compares a count with a site's stock. `unscannedKeys` are those in stock there
 * that were not scanned themselves; a container counts with its contents.
 */
export function compareInventory(
  { scannedKeys, unscannedKeys, siteGln },
  view,
) {
  const isExtra = key => !view.isInStock(key, siteGln);
  const contents = new Set();
  for (const key of scannedKeys) {
    view.descendantsOf(key).forEach(inner => contents.add(inner));
  }
  const scannedExtra = scannedKeys.filter(isExtra);
  const extra = new Set(
    scannedExtra.concat(Array.from(contents).filter(isExtra)),
  );
  const missing = unscannedKeys.filter(key => !contents.has(key));
  return {
    expected: unscannedKeys.length + scannedKeys.length - scannedExtra.length,
    missingCount: missing.length,
    extraCount: extra.size,
    missing,
    extra: Array.from(extra),
  };
}
