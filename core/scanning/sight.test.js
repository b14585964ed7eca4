import fc from 'fast-check';
import { createSight } from '../index.js';

function presented(...sightings) {
  const isPresented = createSight();
  return sightings.map(([label, time]) => isPresented(label, time));
}

test('a label held in view for a minute is one scan', () => {
  const frames = Array.from({ length: 600 }, (_, n) => ['A', n * 100]);
  expect(presented(...frames).filter(Boolean)).toHaveLength(1);
});

test('two labels that take turns in view are one scan each', () => {
  const frames = Array.from({ length: 60 }, (_, n) => ['AB'[n % 2], n * 100]);
  expect(presented(...frames).filter(Boolean)).toHaveLength(2);
});

test('a clock that is set back does not hide a label until it catches up', () => {
  expect(presented(['A', 60000], ['A', 0])).toEqual([true, true]);
});

test('a label is presented when it has been out of view for 1.5 s, and only then', () => {
  const step = fc.tuple(
    fc.constantFrom('A', 'B', 'C'),
    fc.constantFrom(0, 1, 100, 750, 1499, 1500),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), steps => {
      const isPresented = createSight();
      const lastSeen = { A: -Infinity, B: -Infinity, C: -Infinity };
      let time = 0;
      for (const [label, wait] of steps) {
        time += wait;
        expect(isPresented(label, time)).toBe(time - lastSeen[label] >= 1500);
        lastSeen[label] = time;
      }
    }),
    { seed: 8 },
  );
});
