// Heavy work, as each event's `session` and `body`. Benchmarks time it at full
// size, and tests count its cost at a smaller one.
import { chunksOf } from '../../core/index.js';
import { freshKeys, labelFacts } from '../../bench/support/ledger.js';
import { eventBody, sscc } from '../../server/ledger/testing/events.js';

export const UNITS_PER_TOTE = 50;
const TOTES_PER_LORRY = 20;

/** Makes events that follow each other from `start`, with `scanMs` between scans. */
function oneAfterAnother(start, scanMs) {
  let time = start;
  const nextScan = () => new Date((time += scanMs)).toISOString();
  return (session, op, keys, options = {}) => {
    const parentScannedAt = options.parent && nextScan();
    const scans = keys.map(nextScan);
    const body = eventBody(session, op, keys, {
      at: (time += scanMs),
      parentScannedAt,
      label: (key, index) => ({
        ...(key.startsWith('01') && labelFacts(key, 0)),
        scannedAt: scans[index],
      }),
      ...options,
    });
    return { session, body };
  };
}

/**
 * Yields the events of each round, the last of which ends before now. The
 * warehouse receives units and sends them out in the same totes every time. The
 * shop unpacks them, sells four in five, counts all that it has ever kept, and
 * sends the totes back.
 */
export function* toteRounds({ warehouse, shop, toteCount, rounds, roundMs }) {
  const totes = Array.from({ length: toteCount }, (_, at) => sscc(at + 1));
  const kept = [];
  const start = Date.now() - rounds * roundMs;
  for (let round = 0; round < rounds; round += 1) {
    const event = oneAfterAnother(start + round * roundMs, 700);
    const carry = (from, to) =>
      chunksOf(totes, TOTES_PER_LORRY).flatMap(load => [
        event(from, 'shipment', load, { to: to.location.gln }),
        event(to, 'receipt', load, { to: from.location.gln }),
      ]);
    const units = freshKeys(toteCount * UNITS_PER_TOTE);
    const sold = units.filter((_, at) => at % 5 > 0);
    kept.push(...units.filter((_, at) => at % 5 === 0));
    yield [
      ...chunksOf(units, 1000).map(some => event(warehouse, 'receipt', some)),
      ...chunksOf(units, UNITS_PER_TOTE).map((some, at) =>
        event(warehouse, 'aggregation', some, { parent: totes[at] }),
      ),
      ...carry(warehouse, shop),
      ...totes.map(parent =>
        event(shop, 'disaggregation', [], { parent, allChildren: true }),
      ),
      ...chunksOf(sold, 200).map(some => event(shop, 'shipment', some)),
      event(shop, 'inventory', [...totes, ...kept]),
      ...carry(shop, warehouse),
    ];
  }
}

/**
 * Yields the packings of new units into `pallets`, all within the last hour.
 * Without `unitsPerCase` the units lie directly on their pallet.
 */
export function* palletPackings(session, pallets, { units, unitsPerCase }) {
  const event = oneAfterAnother(Date.now() - 3600000, 1);
  let cases = 0;
  for (const pallet of pallets) {
    let children = freshKeys(units);
    if (unitsPerCase) {
      const loads = chunksOf(children, unitsPerCase);
      children = loads.map(() => sscc(1e6 + cases++));
      for (const [at, parent] of children.entries()) {
        yield event(session, 'aggregation', loads[at], { parent });
      }
    }
    yield event(session, 'aggregation', children, { parent: pallet });
  }
}
