import { OPERATIONS, partsOf } from '../../core/index.js';
import { commissioningOf } from '../deliveries/commissioning.js';
import { inSlices } from '../work/slices.js';

// Customers' systems want a unit to exist before it is packed.
const COMMISSIONING_LEAD_MS = 1;

/** Puts each event in the place of its id in `packedBy` and `firstSeenBy`. */
async function linkEvents({ db, tenantId, sites }, codes, events) {
  const missing = new Set(
    codes
      .flatMap(code => [code.packedBy, code.firstSeenBy])
      .filter(id => id && !events.has(id)),
  );
  if (missing.size > 0) {
    const rows = await db
      .selectFrom('events')
      .select(['id', 'op', 'siteGln', 'tzOffset'])
      .where('tenantId', '=', tenantId)
      .where('id', 'in', [...missing])
      .execute();
    for (const row of rows) {
      const makesUnits =
        OPERATIONS[row.op].packs && sites.get(row.siteGln) === 'factory';
      events.set(row.id, { ...row, makesUnits });
    }
  }
  for (const code of codes) {
    code.packedBy = events.get(code.packedBy);
    code.firstSeenBy = events.get(code.firstSeenBy);
  }
}

/**
 * Gives shipped codes their `commissioning`: the first packing of a unit that
 * was new at our factory, or else its supplier's own. Others have none.
 */
export async function addOrigins(scope, codes) {
  const events = new Map();
  const commissionings = new Map();
  function shared(facts, ...more) {
    const name = JSON.stringify([facts, more]);
    if (!commissionings.has(name)) {
      commissionings.set(name, facts);
    }
    return commissionings.get(name);
  }

  function commissionHere(code) {
    const { key, lot, expiry, firstSeenAt, firstSeenBy } = code;
    const { id, siteGln, tzOffset } = firstSeenBy;
    const ours = shared(
      { siteGln, tzOffset, lot, expiry },
      id,
      partsOf(key).gtin,
    );
    const time = firstSeenAt - COMMISSIONING_LEAD_MS;
    ours.time = Math.min(ours.time ?? time, time);
    code.commissioning = ours;
  }

  async function addTo(some) {
    await linkEvents(scope, some, events);
    const others = new Map();
    for (const code of some) {
      if (code.firstSeenBy.makesUnits) {
        commissionHere(code);
      } else {
        others.set(code.key, code);
      }
    }
    for (const found of await commissioningOf(scope, [...others.keys()])) {
      const { keys, eventTime, tzOffset, readPoint, bizLocation } = found;
      const theirs = shared({
        time: eventTime,
        tzOffset,
        readPoint,
        bizLocation,
        lot: found.lot ?? undefined,
        expiry: found.expiry ?? undefined,
      });
      keys.forEach(key => (others.get(key).commissioning = theirs));
    }
  }

  await inSlices(codes, addTo);
}
