import fc from 'fast-check';
import { compareInventory } from '../index.js';
import { HERE, item, sscc, stocked, viewOf } from '../testing/goods.js';
import { shifts } from '../testing/shifts.js';

const [A, B, C] = ['A', 'B', 'C'].map(serial => item(serial));
const CASE = sscc(1);

function compare(scannedKeys, expected, view) {
  const unscannedKeys = expected.filter(key => !scannedKeys.includes(key));
  return compareInventory({ scannedKeys, unscannedKeys, siteGln: HERE }, view);
}

test('a container is counted with its contents, but not by them', () => {
  const view = viewOf(stocked([CASE, A, B]));
  const count = (...keys) => compare(keys, [CASE, A, B], view);
  expect(count(A, CASE)).toMatchObject({ missing: [], extra: [] });
  expect(count(A, B, C)).toEqual({
    expected: 3,
    missing: [CASE],
    missingCount: 1,
    extra: [C],
    extraCount: 1,
  });
});

test('missing is what was expected and not seen, and extra the reverse', () => {
  fc.assert(
    fc.property(shifts, ({ stock, labels }) => {
      const parentOf = key => stock.find(entry => entry.key === key)?.parentKey;
      const isSeen = key =>
        Boolean(key) && (labels.includes(key) || isSeen(parentOf(key)));
      const keysOf = entries => entries.map(entry => entry.key);
      const expected = keysOf(stock.filter(entry => entry.siteGln === HERE));
      const others = [...new Set([...keysOf(stock), ...labels])].filter(
        key => !expected.includes(key),
      );

      const report = compare([...new Set(labels)], expected, viewOf(stock));
      expect(report.missing).toEqual(expected.filter(key => !isSeen(key)));
      expect(report.extra.sort()).toEqual(others.filter(isSeen).sort());
    }),
    { seed: 23 },
  );
});
