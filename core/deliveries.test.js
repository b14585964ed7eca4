import fc from 'fast-check';
import { DeliveryCheck } from './deliveries.js';
import {
  item,
  SHIPPED,
  SOAP,
  sscc,
  stocked,
  TEA,
  viewOf,
} from './testing/goods.js';

const [FIRST, SECOND, CASE_A, CASE_B, CASE_C, STRAY] = [1, 2, 3, 4, 5, 6].map(
  sscc,
);
const TREES = [
  [FIRST, [CASE_A, item(1), item(2)]],
  [SECOND, [CASE_B, item(3), item(4)], [CASE_C, item(5, SOAP)]],
];
const RECEIVED = item('received');
const view = viewOf(
  ...TREES.map(tree => stocked(tree, { ...SHIPPED, deliveryId: 'one' })),
  stocked([STRAY, item(6)], { ...SHIPPED, deliveryId: 'other' }),
  stocked(RECEIVED),
);

function checkOf(...keys) {
  const products = [
    { gtin: TEA, count: 4 },
    { gtin: SOAP, count: 1 },
  ];
  const check = new DeliveryCheck(
    { id: 'one', outermost: [FIRST, SECOND], products },
    view,
  );
  keys.forEach(key => check.add(key));
  return check;
}

const received = ({ lines }) => lines.map(line => line.scannedQty);

test('a pallet counts with its contents, and the other stands for all that is missing', () => {
  const report = checkOf(FIRST).report();
  expect(received(report)).toEqual([2, 0]);
  expect(report.missing).toEqual([{ key: SECOND, labelOnly: false }]);
});

test('of a pallet that is scanned in part, the rest and its own label are missing', () => {
  expect(checkOf(FIRST, CASE_B).report().missing).toEqual([
    { key: CASE_C, labelOnly: false },
    { key: SECOND, labelOnly: true },
  ]);
});

test('a pallet scanned after some of its cases names those that were passed over', () => {
  const check = checkOf(FIRST, CASE_B, SECOND);
  expect(check.report()).toMatchObject({ missing: [], passedOver: [CASE_C] });
  expect([FIRST, SECOND].map(key => check.passedOver(key))).toEqual([
    [],
    [CASE_C],
  ]);
});

test('unknown goods and those of another delivery were not announced', () => {
  const report = checkOf(item('new'), STRAY, RECEIVED).report();
  expect(report.unannounced).toEqual([{ key: item('new') }, { key: STRAY }]);
  expect(received(report)).toEqual([0, 0]);
});

test('whatever is scanned, each announced code is received or missing, once', () => {
  const all = TREES.flat(2);
  const withContents = key => [key, ...view.descendantsOf(key)];
  fc.assert(
    fc.property(fc.shuffledSubarray(all), keys => {
      const report = checkOf(...keys).report();
      const arrived = [...new Set(keys.flatMap(withContents))];
      const missing = report.missing.flatMap(({ key, labelOnly }) =>
        labelOnly ? key : withContents(key),
      );
      expect([...arrived, ...missing].sort()).toEqual([...all].sort());
      expect(received(report)).toEqual(
        [TEA, SOAP].map(
          gtin => arrived.filter(key => key.startsWith(`01${gtin}`)).length,
        ),
      );
    }),
    { seed: 40 },
  );
});
