import { Count } from '../index.js';
import {
  ELSEWHERE,
  HERE,
  item,
  SOAP,
  sscc,
  stocked,
  TEA,
  TEA_PROMOTION,
  viewOf,
} from '../testing/goods.js';

const [A, B, C, AWAY, NEW] = ['A', 'B', 'C', 'D', 'E'].map(serial =>
  item(serial),
);
const [BAR, GIFT] = [item('S', SOAP), item('G', TEA_PROMOTION)];
const [PALLET, CASE, TOTE] = [1, 2, 3].map(sscc);
const here = [[PALLET, [CASE, A, B], C], BAR, GIFT].flatMap(tree =>
  stocked(tree),
);
const view = viewOf(here, stocked([TOTE, AWAY], ELSEWHERE));

function reportOf(scanned, gtins) {
  const count = new Count(HERE, gtins);
  scanned.forEach(key => count.add(key, view));
  const { expected, missing, extra } = count.report(here);
  return [expected, missing.sort(), extra.sort()];
}

test.each([
  ['a container counts with its contents', [PALLET], [], []],
  ['a code counts once', [A, CASE, PALLET, A], [], []],
  ['a container whose contents were all counted is present', [A, B, C], [], []],
  ['one that lacks any is missing with it', [A, C], [PALLET, CASE, B], []],
  [
    'goods from elsewhere are extra',
    [PALLET, TOTE, NEW],
    [],
    [TOTE, AWAY, NEW],
  ],
])('%s', (_, scanned, missing, extra) => {
  expect(reportOf([...scanned, BAR, GIFT])).toEqual([7, missing, extra]);
});

test('a count of one product takes its alternates, and nothing else', () => {
  expect(reportOf([CASE, TOTE, BAR], [TEA, TEA_PROMOTION])).toEqual([
    4,
    [C, GIFT],
    [AWAY],
  ]);
});
