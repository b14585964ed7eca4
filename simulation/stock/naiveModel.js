// The stock rules once more, as plainly as they can be put and sharing no code
// with the product: every event in order, over one list of all codes.

const INBOUND = ['receipt', 'return'];

function applyOne(codes, event, siteType) {
  const { op, siteGln: here, counterpartGln, parentKey, eventTime } = event;
  const flags = new Set();
  const named = event.codes.map(code => code.key);
  if (named.length === 0 && !event.allChildren) {
    return flags;
  }

  const old = structuredClone(codes);
  const above = key =>
    old[key]?.parentKey
      ? [old[key].parentKey, ...above(old[key].parentKey)]
      : [];
  const below = key => Object.keys(old).filter(k => above(k).includes(key));
  const children = key => below(key).filter(k => old[k].parentKey === key);
  const isHere = key => old[key]?.siteGln === here;
  const isDestroyed = key => old[key]?.state === 'destroyed';
  const set = (key, changes) => {
    codes[key] = {
      parentKey: null,
      ...codes[key],
      ...changes,
      updatedAt: eventTime,
    };
  };
  const flagIf = (condition, flag) => condition && flags.add(flag);
  const stocked = { state: 'inStock', siteGln: here };

  if (op === 'inventory') {
    flagIf(!named.every(isHere), 'not_in_stock');
    return flags;
  }

  if (op === 'disaggregation') {
    flagIf(!isHere(parentKey), 'not_in_stock');
    for (const key of named) {
      const recorded = old[key]?.parentKey;
      flagIf(
        recorded !== parentKey && (recorded || children(parentKey).length > 0),
        'not_in_parent',
      );
    }
    children(parentKey)
      .filter(key => event.allChildren || named.includes(key))
      .forEach(key => set(key, { parentKey: null }));
    return flags;
  }

  const packs = op === 'aggregation';
  const brings = packs || INBOUND.includes(op);
  const possible = named.filter(key => {
    if (packs && (key === parentKey || above(parentKey).includes(key))) {
      return !flags.add('cycle');
    }
    return !flagIf(brings && isDestroyed(key), 'destroyed');
  });

  let into = null;
  if (packs && !flagIf(isDestroyed(parentKey), 'destroyed')) {
    into = parentKey;
    if (!isHere(parentKey)) {
      flagIf(old[parentKey], 'not_in_stock');
      flagIf(old[parentKey]?.parentKey, 'left_parent');
      children(parentKey).forEach(key => set(key, { parentKey: null }));
      set(parentKey, { parentKey: null });
    }
    set(parentKey, stocked);
  }

  const after = brings
    ? stocked
    : { state: op === 'shipment' ? 'shipped' : 'destroyed', siteGln: null };
  for (const key of possible) {
    const arrived = op === 'shipment' && old[key]?.siteGln === counterpartGln;
    if (INBOUND.includes(op)) {
      flagIf(isHere(key), 'already_in_stock');
    } else if (!(packs && !old[key] && siteType === 'factory')) {
      flagIf(!isHere(key), arrived ? 'at_destination' : 'not_in_stock');
    }
    const carried = above(key).some(up => possible.includes(up));
    if (!arrived && !isDestroyed(key) && !carried) {
      const from = old[key]?.parentKey;
      flagIf(from && from !== parentKey, 'left_parent');
      set(key, { ...after, parentKey: into });
      below(key).forEach(inner => set(inner, after));
    }
  }
  return flags;
}

/** `codes` by key, and each event's `flags` by id. `siteTypes` is by GLN. */
export function naiveStock(events, siteTypes) {
  const codes = {};
  const flags = {};
  const ordered = events.toSorted(
    (a, b) => a.eventTime - b.eventTime || (a.id < b.id ? -1 : 1),
  );
  for (const event of ordered) {
    flags[event.id] = [
      ...applyOne(codes, event, siteTypes[event.siteGln]),
    ].sort();
  }
  return { codes, flags };
}
