/** Compares a count with the keys expected here. A container counts with its contents. */
export function compareInventory(scannedKeys, expectedKeys, view) {
  const counted = new Set(scannedKeys);
  for (const key of scannedKeys) {
    view.descendantsOf(key).forEach(inner => counted.add(inner));
  }
  const missing = expectedKeys.filter(key => !counted.delete(key));
  return {
    expected: expectedKeys.length,
    missingCount: missing.length,
    extraCount: counted.size,
    missing,
    extra: Array.from(counted),
  };
}
