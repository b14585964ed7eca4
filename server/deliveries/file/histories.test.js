import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SUPPLIER_PREFIX } from '../../demo/sample.js';
import {
  commissioning,
  container,
  fileOf,
  FORMATS,
  packing,
  shipping,
  unit,
  unpacking,
} from '../testing/files.js';
import { read, treeOf } from '../testing/reading.js';

const START = Date.UTC(2030, 0, 1);
const SERIALS = [
  '1',
  '001',
  'a',
  'A',
  'x.y',
  'a/b',
  '5%',
  '<&>',
  '"q"',
  "it's",
  '(21)',
  'a?b=c',
];
const CODES = [
  ...SERIALS.map(serial => unit(serial)),
  ...[1, 2, 3, 4].map(container),
];

const someCodes = fc.uniqueArray(fc.constantFrom(...CODES), {
  minLength: 1,
  maxLength: 5,
});

const move = fc.record({
  kind: fc.constantFrom(
    'label',
    'pack',
    'pack',
    'pack',
    'unpack',
    'empty',
    'ship',
    'mistake',
  ),
  parent: fc.constantFrom(...CODES),
  keys: someCodes,
  lot: fc.constantFrom('L1', '007', 'A&B<1>'),
  expiry: fc.constantFrom('2031-01-31', '2032-02-29'),
  // 0 leaves it at the time of the move before.
  later: fc.nat(2),
  place: fc.nat(),
  hasId: fc.boolean(),
});

/** Plays moves on real goods: the events to write, and the tree of each shipment. */
function play(moves) {
  const parents = new Map();
  const labels = new Map();
  const above = key =>
    parents.has(key) ? [parents.get(key), ...above(parents.get(key))] : [];
  const childrenOf = parent => CODES.filter(key => parents.get(key) === parent);
  const moments = new Map();
  const trees = {};
  let time = START;
  moves.forEach(
    ({ kind, parent, keys, lot, expiry, later, place, hasId }, at) => {
      time += later;
      const moment = moments.get(time) ?? { place, events: [] };
      const { events } = moments.set(time, moment).get(time);
      if (kind === 'label') {
        keys.forEach(key => labels.set(key, [lot, expiry]));
        events.push(commissioning(time, keys, { lot, expiry }));
      } else if (kind === 'pack') {
        const fitting = keys.filter(
          key => key !== parent && !above(parent).includes(key),
        );
        fitting.forEach(key => parents.set(key, parent));
        events.push(packing(time, parent, fitting));
      } else if (kind === 'unpack' || kind === 'empty') {
        const listed = kind === 'unpack' ? childrenOf(parent).slice(0, 1) : [];
        (kind === 'unpack' ? listed : childrenOf(parent)).forEach(key =>
          parents.delete(key),
        );
        events.push(unpacking(time, parent, listed));
      } else if (kind === 'mistake') {
        const id = hasId ? `urn:example:${at}` : undefined;
        const wrong = shipping(time, keys, { despatch: `WRONG${at}`, id });
        events.push(wrong, { ...wrong, inError: true });
      } else {
        const isListed = key => keys.includes(key);
        const gone = CODES.filter(key => [key, ...above(key)].some(isListed));
        keys
          .filter(key => !above(key).some(isListed))
          .forEach(key => parents.delete(key));
        trees[`D ${at}`] = Object.fromEntries(
          gone.map(key => [
            key,
            [parents.get(key) ?? null, ...(labels.get(key) ?? [null, null])],
          ]),
        );
        events.push(shipping(time, keys, { despatch: `D ${at}` }));
      }
    },
  );
  // Moments are written in any order. Within one, the file's order is all there is.
  const shuffled = Array.from(moments.values()).sort(
    (a, b) => a.place - b.place,
  );
  return { events: shuffled.flatMap(moment => moment.events), trees };
}

test('random packing histories read back as the same trees, in all three formats', async () => {
  let nested = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(move, { minLength: 5, maxLength: 30, size: 'max' }),
      fc.constantFrom([SUPPLIER_PREFIX], []),
      fc.integer({ min: 50, max: 5000 }),
      async (moves, prefixes, chunkSize) => {
        const { events, trees } = play(moves);
        for (const format of FORMATS) {
          const { shipments } = await read(
            fileOf(events, { format, prefixes }),
            chunkSize,
          );
          assert.deepEqual(
            Object.fromEntries(
              shipments.map(each => [each.docNumber, treeOf(each)]),
            ),
            trees,
          );
        }
        nested += Object.values(trees).filter(tree =>
          Object.values(tree).some(([parent]) => tree[parent]?.[0]),
        ).length;
      },
    ),
    { seed: 13, numRuns: 200 },
  );
  assert.ok(nested > 50, `only ${nested} shipments had three levels`);
});
