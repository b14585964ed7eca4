// All the steps of a delivery are at one time. Its records are a millisecond
// apart, so that they also replay in the right order by eventTime alone.
const LEADS_MS = { emptying: 2, packing: 1, own: 0 };

/** What a supplier's delivery publishes: its packing as it left, and its shipping. */
export function deliveryRecordsOf({ event, steps, outcomes }) {
  const records = new Map();
  function keysOf(kind, parentKey) {
    const name = `${kind} ${parentKey}`;
    if (!records.has(name)) {
      const time = event.eventTime - LEADS_MS[kind];
      records.set(name, { kind, time, parentKey, keys: [], scans: [] });
    }
    return records.get(name).keys;
  }

  for (const { key, code, position } of steps) {
    const { skipped, listed, left = [] } = outcomes[position];
    for (const link of left) {
      const keys = keysOf('emptying', link.parentKey);
      link.keys.forEach(each => keys.push(each));
    }
    if (listed) {
      keysOf('own', null).push(key);
    } else if (!skipped && !event.voided) {
      keysOf('packing', code.parentKey).push(key);
    }
  }
  return Array.from(records.values()).sort((a, b) => a.time - b.time);
}
