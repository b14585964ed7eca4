import {
  item,
  SOAP,
  sscc,
  stocked,
  TEA,
  TEA_CARTON,
  TEA_PROMOTION,
} from '../testing/goods.js';
import { draftOf, results } from '../testing/scanning.js';

const [PALLET, TEA_CASE, MIXED_CASE, STRANGER] = [1, 2, 3, 4].map(sscc);
const CARTON = item('K', TEA_CARTON);
const PROMOTED = item('P', TEA_PROMOTION);
const BAR = item('S', SOAP);
const stock = [
  [PALLET, [CARTON, item(1), item(2)], item(3)],
  [TEA_CASE, item(4), item(5)],
  [MIXED_CASE, item(6), item('T', SOAP)],
  item(7),
  PROMOTED,
  BAR,
].flatMap(tree => stocked(tree));

const strict = { strictPicking: true };
const shipment = (list, config) => draftOf('shipment', { stock, list, config });

function picked(list, ...keys) {
  const draft = shipment(list);
  results(draft, ...keys);
  return draft.picking().lines.map(line => line.scannedQty);
}

test('an event with no list has no picking, even in strict mode', () => {
  const draft = shipment({}, strict);
  expect(results(draft, BAR, STRANGER)).toEqual(['accept', 'not_in_stock']);
  expect([draft.picking(), draft.finishObstacle()]).toEqual([null, null]);
});

test('units count through containers', () => {
  expect(picked({ [TEA]: 9, [SOAP]: 9 }, PALLET, MIXED_CASE)).toEqual([4, 1]);
});

test('counting does not descend below a match', () => {
  const list = { [TEA]: 9, [TEA_CARTON]: 9 };
  expect(picked(list, PALLET)).toEqual([1, 1]);
  expect(picked(list, item(1), CARTON)).toEqual([0, 1]);
});

test('an alternate GTIN counts for its product, whichever of them is listed', () => {
  expect(picked({ [TEA]: 2 }, PROMOTED, item(7))).toEqual([2]);
  expect(picked({ [TEA_PROMOTION]: 2 }, PROMOTED, item(7))).toEqual([2]);
  expect(picked({ [TEA]: 1, [TEA_PROMOTION]: 1 }, PROMOTED)).toEqual([0, 1]);
});

test('a parent is never picked', () => {
  const draft = draftOf('aggregation', {
    stock,
    list: { [TEA]: 1 },
    config: strict,
  });
  expect(results(draft, MIXED_CASE, item(7))).toEqual(['accept', 'accept']);
  expect(draft.picking().exact).toBe(true);
});

describe('strict picking', () => {
  test.each([
    ['a container that overshoots', PALLET, 'pick_over'],
    ['goods that are not listed', BAR, 'pick_unlisted'],
    [
      'a container with unlisted goods among the rest',
      MIXED_CASE,
      'pick_unlisted',
    ],
    ['unknown contents', STRANGER, 'pick_unknown'],
  ])('refuses %s', (_, key, reason) => {
    expect(results(shipment({ [TEA]: 2 }, strict), key)).toEqual([reason]);
  });

  test('takes a case after its units have filled the line', () => {
    const draft = shipment({ [TEA]: 2 }, strict);
    results(draft, item(4), item(5));
    expect(results(draft, TEA_CASE, item(7))).toEqual(['accept', 'pick_over']);
  });

  test('holds Finish until every line is exact', () => {
    const draft = shipment({ [TEA]: 2, [SOAP]: 1 }, strict);
    results(draft, TEA_CASE);
    expect(draft.finishObstacle()).toBe('pick_incomplete');
    results(draft, BAR);
    expect(draft.finishObstacle()).toBeNull();
  });

  test('holds Finish when the list shrinks below what was picked', () => {
    const draft = draftOf('shipment', {
      stock,
      codes: [{ key: TEA_CASE }],
      list: { [TEA]: 1 },
      config: strict,
    });
    expect(draft.finishObstacle()).toBe('pick_incomplete');
  });
});

test.each([
  ['short', [item(7)], { short: true, over: false }],
  ['over', [PALLET], { short: false, over: true }],
  ['with unlisted goods', [TEA_CASE, BAR], { over: true, unlisted: 1 }],
  ['with unknown contents', [TEA_CASE, STRANGER], { over: true, unknown: 1 }],
])(
  'otherwise a pick that is %s is reported, and may finish',
  (_, keys, report) => {
    const draft = shipment({ [TEA]: 2 });
    results(draft, ...keys);
    expect(draft.picking()).toMatchObject({ ...report, exact: false });
    expect(draft.finishObstacle()).toBeNull();
  },
);
