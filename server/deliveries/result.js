import { levelFrom, partsOf } from '../../core/index.js';

const MAX_LOTS = 1000;
const MAX_NAMED = 50;

/** How many codes a shipment has at each level, and of each product and lot. */
export function contentsOf({ keys, labels }, levels) {
  const counts = { pallet: 0, case: 0, item: 0 };
  const lots = new Map();
  keys.forEach((key, at) => {
    counts[levelFrom({ key, declared: levels.get(key) })] += 1;
    const { lot, expiry } = labels[at];
    if (lot || expiry) {
      const { gtin } = partsOf(key);
      const name = `${gtin} ${expiry} ${lot}`;
      if (lots.has(name)) {
        lots.get(name).count += 1;
      } else if (lots.size < MAX_LOTS) {
        lots.set(name, { gtin, lot, expiry, count: 1 });
      }
    }
  });
  return {
    codeCount: keys.length,
    pallets: counts.pallet,
    cases: counts.case,
    items: counts.item,
    lots: Array.from(lots.values()),
  };
}

const summed = groups => ({
  count: groups.reduce((sum, { count }) => sum + count, 0),
  keys: groups.flatMap(group => group.keys).slice(0, MAX_NAMED),
});

/**
 * `{ count, keys }` of a delivery's codes that were `skipped`, and of those that
 * were `alreadyReceived` when its file came.
 */
export async function exceptionsOf({ db, tenantId }, deliveryId) {
  const parts = await db
    .selectFrom('deliveryParts as part')
    .innerJoin('events', 'events.id', 'part.id')
    .select(['flags', 'alreadyReceived'])
    .where('events.tenantId', '=', tenantId)
    .where('part.deliveryId', '=', deliveryId)
    .orderBy('number')
    .execute();
  return {
    skipped: summed(
      parts
        .flatMap(part => JSON.parse(part.flags))
        .filter(({ flag }) => flag === 'already_held'),
    ),
    alreadyReceived: summed(
      parts.flatMap(part => JSON.parse(part.alreadyReceived) ?? []),
    ),
  };
}

/** What importing a row of `deliveryFiles` gave. */
export async function resultOf({ db }, file) {
  const { tenantId, result, ...fields } = file;
  const { deliveries, ...rest } = JSON.parse(result);
  for (const delivery of deliveries) {
    Object.assign(delivery, await exceptionsOf({ db, tenantId }, delivery.id));
  }
  return { ...fields, ...rest, deliveries };
}
