import { applyEvents, DAY_MS, isEmpty, levelOf, stepsOf } from '../index.js';
import {
  ELSEWHERE,
  HERE,
  item,
  SHIPPED,
  sscc,
  stocked,
  TEA,
  TEA_CARTON,
  THERE,
  viewOf,
} from '../testing/goods.js';

const [A, B, C] = ['A', 'B', 'C'].map(serial => item(serial));
const [PALLET, CASE] = [1, 2].map(sscc);
const CUSTOMER = '4012345000009';
const INBOUND = { state: 'shipped' };

let events = 0;

/** `scans` maps each key to its scan's time, or to its fields. */
const event = (op, eventTime, scans, fields) => ({
  id: String(1000 + ++events),
  op,
  siteGln: HERE,
  counterpartGln: CUSTOMER,
  eventTime,
  tzOffset: '+00:00',
  codes: Object.entries(scans).map(([key, scan]) => ({
    key,
    ...(typeof scan === 'number' ? { scannedAt: scan } : scan),
  })),
  ...fields,
});
const there = { siteGln: THERE, counterpartGln: HERE };

function play(stock, ...list) {
  const view = viewOf(stock);
  view.isWholeCompany = true;
  view.isOutsideCompany = gln => gln === CUSTOMER;
  const { results } = applyEvents(list, view);
  const placeOf = key => {
    const { state, siteGln, parentKey } = view.get(key);
    return [state, siteGln, parentKey];
  };
  return {
    view,
    placeOf,
    flags: results.map(({ flags }) => flags.map(({ flag }) => flag).join()),
  };
}

describe('times', () => {
  const timesOf = (...args) => stepsOf(event(...args)).map(step => step.time);

  test('a scan that has no time, or one after Confirm, is at Confirm', () => {
    expect(timesOf('receipt', 50, { [A]: 10, [B]: {}, [C]: 60 })).toEqual([
      10, 50, 50,
    ]);
  });

  test('shipped goods have a step at their scan and one at Confirm', () => {
    expect(timesOf('shipment', 50, { [A]: 10, [B]: 20 })).toEqual([
      10, 20, 50, 50,
    ]);
  });

  test.each([
    [{ scannedAt: 5 }, 5],
    [{ scannedAt: 30 }, 10],
    [undefined, 10],
  ])('a parent scanned at %j is there from %d', (parent, time) => {
    expect(
      timesOf('aggregation', 50, { [A]: 10 }, { parentKey: CASE, parent }),
    ).toEqual([time, 10]);
  });

  test('an event of 0.2.0 has all its steps at Confirm', () => {
    expect(
      timesOf('shipment', 50, { [A]: 10 }, { movesAtConfirm: true }),
    ).toEqual([50, 50]);
  });

  test('an event with no codes has no steps', () => {
    expect(timesOf('aggregation', 50, {}, { parentKey: CASE })).toEqual([]);
  });
});

describe('goods that another site has handled since the scan', () => {
  test('do not go, even if they have come back inside a container', () => {
    const { placeOf, flags } = play(
      stocked(A),
      event('shipment', 90, { [A]: 10 }),
      event('aggregation', 20, { [A]: 20 }, { ...there, parentKey: CASE }),
      event('receipt', 30, { [CASE]: 30 }, { counterpartGln: THERE }),
      event('aggregation', 40, { [CASE]: 40 }, { parentKey: PALLET }),
    );
    expect([placeOf(A), flags[0]]).toEqual([['inStock', HERE, CASE], '']);
  });

  test('are not those whose container was handled before it held them', () => {
    const { placeOf } = play(
      stocked(A),
      event('shipment', 90, { [A]: 10 }),
      event('receipt', 20, { [CASE]: 20 }, there),
      event('aggregation', 30, { [A]: 30 }, { parentKey: CASE }),
    );
    expect(placeOf(A)).toEqual(['shipped', CUSTOMER, null]);
  });

  test('are not destroyed, and the destruction is flagged', () => {
    const { placeOf, flags } = play(
      stocked(A),
      event('destruction', 90, { [A]: 10 }, { counterpartGln: null }),
      event('receipt', 20, { [A]: 20 }, there),
    );
    expect([placeOf(A), flags]).toEqual([
      ['inStock', THERE, null],
      ['not_in_stock', ''],
    ]);
  });
});

test.each([
  ['on its way here', null, INBOUND, CASE, 'not_in_stock'],
  ['on its way here', false, INBOUND, null, 'not_in_stock'],
  ['shipped', true, SHIPPED, CASE, 'not_in_stock'],
  ['shipped', false, SHIPPED, null, 'not_in_stock'],
  ['shipped', null, SHIPPED, null, 'not_in_stock,contents_left'],
  ['in stock here', false, {}, CASE, ''],
])(
  'a parent that is %s, with keepContents %j',
  (_, keepContents, was, parent, flag) => {
    const { view, flags } = play(
      [...stocked([CASE, A], was), ...stocked(B)],
      event('aggregation', 20, { [B]: 10 }, { parentKey: CASE, keepContents }),
    );
    expect([view.get(A).parentKey, view.isInStock(A, HERE), flags[0]]).toEqual([
      parent,
      parent !== null,
      flag,
    ]);
  },
);

test('a code received before its container is here from its own scan', () => {
  const { placeOf, flags } = play(
    stocked([CASE, A, B], INBOUND),
    event('receipt', 50, { [A]: 10, [CASE]: 30 }),
    event('disaggregation', 20, { [A]: 20 }, { parentKey: CASE }),
  );
  expect([placeOf(A), placeOf(B), flags]).toEqual([
    ['inStock', HERE, null],
    ['inStock', HERE, CASE],
    ['', ''],
  ]);
});

test.each([
  ['receipt', 365, CUSTOMER, PALLET],
  ['receipt', 366, CUSTOMER, null],
  ['return', 366, CUSTOMER, PALLET],
  ['receipt', 366, THERE, PALLET],
])(
  'a %s of an SSCC %d days after it left for %s',
  (op, days, counterpartGln, parent) => {
    const { view } = play(
      stocked([PALLET, A], { lot: 'OLD' }),
      event('shipment', 10, { [PALLET]: 10 }, { counterpartGln }),
      event(op, 10 + days * DAY_MS, { [PALLET]: { lot: 'NEW' } }),
    );
    expect([view.get(A).parentKey, view.get(PALLET).lot]).toEqual([
      parent,
      parent ? 'OLD' : 'NEW',
    ]);
  },
);

test.each([
  ['receipt', stocked(A, ELSEWHERE), CUSTOMER, 'other_source'],
  ['receipt', stocked(A, ELSEWHERE), THERE, ''],
  ['return', [], CUSTOMER, 'never_shipped'],
  ['receipt', [], CUSTOMER, ''],
])(
  'a %s with stock %j from %s is flagged "%s"',
  (op, stock, counterpartGln, flag) => {
    expect(
      play(stock, event(op, 10, { [A]: 10 }, { counterpartGln })).flags,
    ).toEqual([flag]);
  },
);

test.each([
  ['2030-06-30T21:59:59.999Z', ''],
  ['2030-06-30T22:00:00.000Z', 'expired'],
])(
  'goods that expire on 30 June, scanned at %s in a zone two hours ahead',
  (time, flag) => {
    const scan = { scannedAt: Date.parse(time), expiry: '2030-06-30' };
    const receipt = event(
      'receipt',
      Date.parse('2030-07-02'),
      { [A]: scan },
      { tzOffset: '+02:00' },
    );
    expect(play([], receipt).flags).toEqual([flag]);
  },
);

test('a label fills gaps, and never replaces what is on record', () => {
  const { view, flags } = play(
    stocked(A, { lot: 'L1' }),
    event('shipment', 10, { [A]: { lot: 'L2', expiry: '2099-01-01' } }),
  );
  expect(view.get(A)).toMatchObject({ lot: 'L1', expiry: '2099-01-01' });
  expect(flags).toEqual(['label_differs']);
});

test('an emptied container keeps its level, and is not one of unknown contents', () => {
  const carton = item('K', TEA_CARTON);
  const { view } = play(
    [],
    event('receipt', 5, { [CASE]: { contentGtin: TEA, contentCount: 48 } }),
    event('aggregation', 10, { [A]: 10 }, { parentKey: carton }),
    event('aggregation', 20, { [carton]: 20 }, { parentKey: PALLET }),
    event('disaggregation', 30, {}, { parentKey: PALLET, allChildren: true }),
    event('shipment', 40, { [A]: 40 }),
  );
  expect(
    [carton, PALLET, CASE].map(key => [levelOf(key, view), isEmpty(key, view)]),
  ).toEqual([
    ['case', true],
    ['pallet', true],
    ['pallet', false],
  ]);
  expect(view.get(CASE)).toMatchObject({ contentGtin: TEA, contentCount: 48 });
});

test("a phone's step leaves alone an entry that moved later", () => {
  const { placeOf } = play(
    stocked(A, { ...SHIPPED, updatedAt: 20 }),
    event('receipt', 30, { [A]: 10 }),
  );
  expect(placeOf(A)).toEqual(['shipped', null, null]);
});
