import { createFrameReader } from '../index.js';
import { item, SOAP, sscc, stocked, TEA } from '../testing/goods.js';
import {
  answer,
  draftOf,
  give,
  results,
  rowIn,
  scan,
  scanOf,
  wordFor,
} from '../testing/scanning.js';

const [P, Q, R] = [1, 2, 3].map(sscc);
const CONTENT = `02${TEA}3748`;
const MISPRINTED = '00395212340000000228';
const lotsIn = draft => draft.rows.map(row => row.lot).reverse();
const listedIn = draft => draft.incoming.notAdded.map(({ text }) => text);

describe.each(['camera', 'scanner'])('from the %s', source => {
  /** The one row that these barcodes make, with yes for any question. */
  function rowFrom(texts) {
    const draft = draftOf('receipt');
    for (const text of texts) {
      scan(draft, text, { source });
      answer(draft, true);
    }
    expect([draft.count, listedIn(draft)]).toEqual([1, []]);
    return draft.rows[0];
  }

  test.each([
    [
      '0209521234000013172906303748\x1d10LB42',
      '00395212340000000229',
      {
        sscc: '395212340000000229',
        contentGtin: '09521234000013',
        contentCount: 48,
        lot: 'LB42',
        expiry: '2029-06-30',
      },
    ],
    [
      '1729063021Z4',
      '0109521234000013',
      { gtin: '09521234000013', serial: 'Z4', expiry: '2029-06-30' },
    ],
    [']C115290600', P, { expiry: '2029-06-30' }],
    [']C170032906151230', P, { expiry: '2029-06-15' }],
    [`01${TEA}10LB42`, P, { key: P, lot: 'LB42' }],
  ])('%j and %j are one row, in either order', (first, second, row) => {
    expect(rowFrom([first, second])).toMatchObject(row);
    expect(rowFrom([second, first])).toMatchObject(row);
  });
});

test('a barcode with no key waits for 10 s, and is then listed as not added', () => {
  const draft = draftOf('receipt');
  expect(results(draft, '10L1')).toEqual(['details']);
  expect(draft.incoming.waiting.reading.lot).toBe('L1');
  scan(draft, P, { seenAt: 10000 });
  scan(draft, '10L2', { seenAt: 30000 });
  scan(draft, Q, { seenAt: 40001 });
  expect([lotsIn(draft), listedIn(draft)]).toEqual([['L1', null], ['10L2']]);
});

describe('details that could complete the last row', () => {
  function asked() {
    const draft = draftOf('receipt');
    expect(results(draft, P, '10L1')).toEqual(['accept', 'label']);
    expect(lotsIn(draft)).toEqual([null]);
    return draft;
  }

  test('follow their key from then on, if they were its own', () => {
    const draft = asked();
    answer(draft, P);
    expect(results(draft, Q, '10L2')).toEqual(['accept', 'accept']);
    expect(lotsIn(draft)).toEqual(['L1', 'L2']);
  });

  test('come before their key from then on, if they were the next one’s', () => {
    const draft = asked();
    answer(draft, 'next');
    results(draft, Q, R, '10L2', sscc(4));
    expect(lotsIn(draft)).toEqual([null, 'L1', null, 'L2']);
  });

  test('are asked about again if they come against that order', () => {
    const draft = asked();
    answer(draft, P);
    expect(results(draft, '10L2', Q)).toEqual(['details', 'label']);
    expect(lotsIn(draft)).toEqual(['L1', null]);
  });

  test('are asked about again if two rows lack them', () => {
    const draft = asked();
    answer(draft, P);
    results(draft, Q, R);
    expect(scan(draft, '10L2').keys).toEqual([R, Q]);
  });

  test('are asked about again after a barcode that could not be read', () => {
    const draft = asked();
    answer(draft, P);
    expect(results(draft, Q, MISPRINTED, '10L2').pop()).toBe('label');
    expect(lotsIn(draft)).toEqual(['L1', null]);
  });

  test('are asked about although they also fit a barcode that waits', () => {
    const draft = draftOf('receipt');
    expect(results(draft, item('A'), CONTENT, '10L1').pop()).toBe('label');
    answer(draft, 'next');
    expect(scan(draft, P)).toMatchObject({ contentCount: 48, lot: 'L1' });
  });

  test('follow their key from then on, if they were a waiting serial’s', () => {
    const draft = draftOf('receipt');
    expect(results(draft, P, '21A', `01${TEA}10L1`).pop()).toBe('label');
    expect(answer(draft, 'next')).toMatchObject({ key: item('A'), lot: 'L1' });
    expect(draft.labelOrder).toBe('keyFirst');
  });
});

test('the details of a misprinted label do not join the next one unasked', () => {
  const draft = draftOf('receipt');
  expect(results(draft, '10L1', MISPRINTED, P).pop()).toBe('label');
  expect(lotsIn(draft)).toEqual([null]);
});

test('boxes with two barcodes follow one another with no question', () => {
  const draft = draftOf('receipt');
  results(draft, `01${TEA}`, '21A', `01${TEA}`, '21B', '21C', `01${SOAP}`);
  expect(Array.from(draft.codes.keys())).toEqual([
    item('A'),
    item('B'),
    item('C', SOAP),
  ]);
});

test('a serial after two products is joined only on the operator’s word', () => {
  const draft = draftOf('receipt');
  expect(results(draft, `01${SOAP}`, `01${TEA}`, '21A').pop()).toBe('join');
  expect(draft.count).toBe(0);
  expect(answer(draft, true).key).toBe(item('A'));
});

test('strict picking counts a pallet by its label, also when the SSCC is read first', () => {
  const draft = draftOf('receipt', {
    list: { [TEA]: 96 },
    config: { strictPicking: true },
  });
  expect(results(draft, P, CONTENT)).toEqual(['pick_unknown', 'label']);
  answer(draft, P);
  expect(results(draft, Q, CONTENT, R, CONTENT)).toEqual([
    'pick_unknown',
    'accept',
    'pick_unknown',
    'pick_over',
  ]);
  expect(draft.picking().exact).toBe(true);
  expect(draft.tally.levels).toEqual({ pallet: 2, case: 0, item: 96 });
});

describe('in a camera frame', () => {
  /** `show(time, ...texts)` gives the results of one frame. */
  function camera(draft = draftOf('receipt')) {
    const read = createFrameReader();
    const show = (seenAt, ...texts) =>
      read(
        texts.map(text => scanOf(text, { seenAt })),
        seenAt,
      )
        .flatMap(each => give(draft, each))
        .map(wordFor);
    return { draft, show };
  }

  test('one label is one scan, however many frames it takes to read', () => {
    const { draft, show } = camera();
    expect(show(0, P, CONTENT, 'TRACKING-1Z')).toEqual(['accept']);
    expect(show(100, P, '10L1')).toEqual(['accept']);
    expect(show(200, '10L1', CONTENT, P, 'TRACKING-1Z')).toEqual([]);
    expect(show(300, CONTENT)).toEqual([]);
    expect(draft.rows).toMatchObject([{ contentCount: 48, lot: 'L1' }]);
  });

  test('details beside two SSCCs join neither, until one is alone in view', () => {
    const { draft, show } = camera();
    expect(show(0, P, Q, '10L1')).toEqual([
      'accept',
      'accept',
      'several_labels',
    ]);
    expect(show(1000, Q, '10L1')).toEqual([]);
    expect([lotsIn(draft), listedIn(draft)]).toEqual([[null, null], ['10L1']]);
    expect(show(2000, Q, '10L1')).toEqual(['accept']);
    expect([lotsIn(draft), listedIn(draft)]).toEqual([[null, 'L1'], []]);
  });

  test('details that stay in view do not join the next pallet too', () => {
    const { draft, show } = camera();
    show(0, P, '10L1');
    show(300, Q, '10L1');
    show(600, Q, '10L2');
    expect(lotsIn(draft)).toEqual(['L1', 'L2']);
  });

  test('a question is withdrawn when the whole label comes into view', () => {
    const { draft, show } = camera();
    show(0, P);
    expect(show(100, '10L1')).toEqual(['label']);
    show(200, P, '10L1');
    expect([draft.incoming.question, rowIn(draft, P).lot]).toEqual([
      null,
      'L1',
    ]);
  });

  test('boxes that also show their retail barcode are rows and nothing else', () => {
    const { show } = camera();
    const frame = [item(1), TEA.slice(1), item(2)];
    expect(show(0, ...frame)).toEqual(['accept', 'accept']);
    expect(show(100, ...frame)).toEqual([]);
  });

  test('goods that show beside their pallet’s label are not refused', () => {
    const stock = stocked([P, item(1)]);
    const { show } = camera(draftOf('shipment', { stock }));
    expect(show(0, item(1), P)).toEqual(['accept', 'ignore']);
    expect(show(2000, item(1))).toEqual(['already_inside']);
  });

  test('two serials take no GTIN until each is alone with it', () => {
    const { draft, show } = camera();
    show(0, `01${TEA}`, '21A', '21B');
    expect(draft.count).toBe(0);
    show(1000, `01${TEA}`, '21A');
    expect(show(2000, `01${TEA}`, '21A')).toEqual(['accept']);
  });
});
