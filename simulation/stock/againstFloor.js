import assert from 'node:assert/strict';
import { assertAlike } from '../support/compare.js';
import { replay } from '../support/epcisReader.js';
import { AS_SEEN, WHERE } from './checks.js';

/** How a thing should look from a site. */
function seenFrom(gln, { place, parent, lot, expiry }) {
  const isOurs = place.gln === gln;
  return {
    state: place.state === 'inStock' && !isOurs ? 'shipped' : place.state,
    inbound: place.state === 'shipped' && isOurs,
    parentKey: parent?.key,
    lot,
    expiry,
  };
}

const byKey = (things, describe) =>
  new Map(Array.from(things, thing => [thing.key, describe(thing)]));

/** Stock and the EPCIS records say where the goods are, and plain work has no flag. */
export function judgeAgainstFloor({ floor, operators }, answers) {
  for (const [gln, entries] of answers.stock) {
    const visible = floor.where(
      ({ key, place, sitesVisited }) =>
        place.gln === gln || sitesVisited.has(gln) || entries.has(key),
    );
    assertAlike(
      `the server's stock at ${gln} is the floor's`,
      entries,
      byKey(visible, thing => seenFrom(gln, thing)),
      AS_SEEN,
    );
  }
  assertAlike(
    'the EPCIS records lead to the floor',
    replay(answers.records),
    byKey(floor.things, ({ place, parent }) => ({
      ...place,
      parentKey: parent?.key,
    })),
    WHERE,
  );
  for (const [id, job] of operators.flatMap(({ done }) => [...done])) {
    // A count is judged once, against what the server knew when it arrived.
    if (!job.isIrregular && job.op !== 'inventory') {
      const { flags } = answers.events.get(id);
      assert.deepEqual({ id, flags }, { id, flags: [] });
    }
  }
}
