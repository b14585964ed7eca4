import { contentsOf, levelOf } from '../index.js';
import { item, sscc, stocked, viewOf } from '../testing/goods.js';

const [A, B, C] = ['A', 'B', 'C'].map(serial => item(serial));
const [OUTER, INNER] = [1, 2].map(sscc);

test.each([
  ['a bare SGTIN', [A], undefined, 'item'],
  ['a bare SGTIN called a case', [A], 'case', 'item'],
  ['a bare SSCC', [OUTER], undefined, 'pallet'],
  ['a bare SSCC called a case', [OUTER], 'case', 'case'],
  ['an SSCC of items called a pallet', [OUTER, A, B], 'pallet', 'case'],
  ['an SGTIN of items', [A, B, C], undefined, 'case'],
  ['an SSCC of a case and an item', [OUTER, [A, B], C], 'case', 'pallet'],
  ['an SSCC of a bare SSCC', [OUTER, INNER], undefined, 'pallet'],
])('the level of %s', (_, tree, declared, level) => {
  expect(levelOf(tree[0], viewOf(stocked(tree)), declared)).toBe(level);
});

test('an SSCC that was recorded as a case stays one', () => {
  expect(levelOf(OUTER, viewOf(stocked(OUTER, { level: 'case' })))).toBe(
    'case',
  );
});

test('contents are counted at every depth, and are null when none is known', () => {
  const view = viewOf(stocked([OUTER, [INNER, [A, B]], C]));
  expect(contentsOf(OUTER, view)).toEqual({ pallet: 1, case: 1, item: 2 });
  expect(contentsOf(sscc(3), view)).toBeNull();
});
