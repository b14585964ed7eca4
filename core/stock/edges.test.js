import { interruptionsOf, recordsOf } from '../epcis/index.js';
import { applyEvents, stepsOf } from '../index.js';
import { HERE, item, sscc, stocked, THERE, viewOf } from '../testing/goods.js';

const [A, B] = [item('A'), item('B')];
const [PALLET, CASE] = [sscc(1), sscc(2)];

/** Each scan is `[key, time, label]`. Confirm is at 100. */
const event = (id, op, scans, fields) => ({
  id,
  op,
  eventTime: 100,
  tzOffset: '+00:00',
  siteGln: HERE,
  counterpartGln: THERE,
  codes: scans.map(([key, scannedAt, label]) => ({ key, scannedAt, ...label })),
  ...fields,
});

const AT_THE_OTHER_SITE = { siteGln: THERE, counterpartGln: HERE };

function decide(stock, ...events) {
  const view = viewOf(stock);
  const { results } = applyEvents(events, view);
  const decided = events.map((one, at) => ({
    event: one,
    steps: stepsOf(one),
    ...results[at],
  }));
  return Object.assign(decided, { view });
}

const brief = records =>
  records.map(({ kind, time, keys }) => [kind, time, ...keys]);

test.each([
  ['a', 'b', 'shipped'],
  ['b', 'a', 'inStock'],
])(
  'at one time, receipt %s and shipment %s leave a code %s',
  (receiptId, shipmentId, state) => {
    const { view } = decide(
      [],
      event(receiptId, 'receipt', [[A, 100]]),
      event(shipmentId, 'shipment', [[A, 100]]),
    );
    expect(view.get(A).state).toBe(state);
  },
);

test.each([
  [10, 'destroyed'],
  [11, 'inStock'],
])(
  'a code scanned for destruction at 10 and received elsewhere at %i ends %s',
  (time, state) => {
    const { view } = decide(
      stocked(A),
      event('a', 'receipt', [[A, time]], AT_THE_OTHER_SITE),
      event('b', 'destruction', [[A, 10]]),
    );
    expect(view.get(A).state).toBe(state);
  },
);

test('another expiry on a label is flagged, and the first stays', () => {
  const { view, 0: shipment } = decide(
    stocked(A, { expiry: '2039-06-30' }),
    event('a', 'shipment', [[A, 10, { expiry: '2040-01-31' }]]),
  );
  expect(view.get(A).expiry).toBe('2039-06-30');
  expect(shipment.flags).toEqual([
    { flag: 'label_differs', count: 1, keys: [A] },
  ]);
});

test('an item scanned after its case came off the pallet is not flagged', () => {
  const [unpacking] = decide(
    stocked([PALLET, [CASE, A]]),
    event(
      'a',
      'disaggregation',
      [
        [CASE, 10],
        [A, 20],
      ],
      { parentKey: PALLET },
    ),
  );
  expect(unpacking.flags).toEqual([]);
});

test('a record is dated at its last scan, and split where its goods were unpacked meanwhile', () => {
  const [receipt, picking] = decide(
    stocked([CASE, A]),
    event('a', 'receipt', [
      [CASE, 10],
      [B, 30],
    ]),
    event('b', 'disaggregation', [[A, 20]], { parentKey: CASE }),
  );
  expect(brief(recordsOf(receipt, []))).toEqual([['own', 30, CASE, B]]);
  expect(brief(recordsOf(receipt, interruptionsOf(receipt, picking)))).toEqual([
    ['own', 10, CASE],
    ['own', 30, B],
  ]);
});

test('goods that had left before Confirm are on record as shipped at their scan', () => {
  const [shipment] = decide(
    [...stocked(A), ...stocked(B)],
    event('a', 'shipment', [
      [A, 10],
      [B, 15],
    ]),
    event('b', 'receipt', [[A, 20]], AT_THE_OTHER_SITE),
  );
  expect(brief(recordsOf(shipment, []))).toEqual([
    ['own', 10, A],
    ['own', 100, B],
  ]);
});

test('the record of a tote that turned up empty says where its contents are', () => {
  const [packing] = decide(
    stocked([CASE, A]),
    event('a', 'aggregation', [[B, 10]], {
      ...AT_THE_OTHER_SITE,
      parentKey: CASE,
    }),
  );
  expect(recordsOf(packing, [])[0]).toMatchObject({
    kind: 'emptying',
    keys: [A],
    contentsStayAt: HERE,
  });
});
