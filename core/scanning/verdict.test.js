import { MAX_NESTING } from '../index.js';
import {
  chain,
  DESTROYED,
  ELSEWHERE,
  item,
  SHIPPED,
  SOAP,
  sscc,
  stocked,
  TEA,
} from '../testing/goods.js';
import { answer, draftOf, results, rowIn, scan } from '../testing/scanning.js';

const [A, B, C] = ['A', 'B', 'C'].map(serial => item(serial));
const [PALLET, CASE, TOTE] = [1, 2, 3].map(sscc);
const LOADED = [PALLET, [CASE, A, B], C];
const stock = stocked(LOADED);

describe('order of tests', () => {
  // The draft is full and its strict list is complete, so later tests fail too.
  const fullDraft = () =>
    draftOf('aggregation', {
      stock: [...stock, ...stocked(item('X', SOAP), DESTROYED)],
      parentKey: CASE,
      codes: [{ key: C }],
      list: { [TEA]: 1 },
      config: { maxUnitsPerEvent: 2, strictPicking: true },
    });

  test.each([
    ['check_digit', `${PALLET.slice(0, -1)}${(+PALLET.slice(-1) + 1) % 10}`],
    ['is_parent', CASE],
    ['cycle', PALLET],
    ['duplicate', C],
    ['already_inside', A],
    ['destroyed', item('X', SOAP)],
    ['pick_over', item('new')],
  ])('%s names the refusal of %s', (reason, text) => {
    expect(scan(fullDraft(), text)).toMatchObject({
      outcome: 'refuse',
      reason,
    });
  });
});

describe('duplicates', () => {
  test('a unit is the same in every form', () => {
    const forms = [
      `]d201${TEA}10LOT\x1d21A`,
      `(01)${TEA}(21)A`,
      `https://example.com/01/${TEA}/21/A`,
      'urn:epc:id:sgtin:9521141.000010.A',
    ];
    expect(results(draftOf('receipt'), A, ...forms)).toEqual([
      'accept',
      ...forms.map(() => 'duplicate'),
    ]);
  });

  test('a serial under another GTIN, case or padding is another unit', () => {
    const units = [A, item('A', SOAP), item('a'), item('7'), item('07')];
    expect(results(draftOf('receipt'), ...units)).toEqual(
      units.map(() => 'accept'),
    );
  });

  test('a code inside a scanned container names that container', () => {
    const draft = draftOf('shipment', { stock });
    expect(results(draft, PALLET, PALLET)).toEqual(['accept', 'duplicate']);
    for (const key of [CASE, A, C]) {
      expect(scan(draft, key)).toMatchObject({
        reason: 'already_inside',
        insideKey: PALLET,
        key,
      });
    }
  });

  test('a container is accepted after its contents, which count once', () => {
    const draft = draftOf('shipment', { stock });
    expect(results(draft, A)).toEqual(['accept']);
    expect(rowIn(draft, A).leavesKey).toBe(CASE);
    expect(results(draft, CASE, PALLET)).toEqual(['accept', 'accept']);
    expect(draft.tally.levels).toEqual({ pallet: 1, case: 1, item: 3 });
    expect(rowIn(draft, A)).toMatchObject({
      insideKey: CASE,
      leavesKey: null,
      warnings: [],
    });
  });

  test("of a parent's contents, only direct children are already packed", () => {
    expect(
      results(draftOf('aggregation', { stock }), PALLET, CASE, C, A),
    ).toEqual(['accept', 'already_inside', 'already_inside', 'accept']);
  });

  test("a disaggregation takes its parent's children, but not the parent twice", () => {
    expect(
      results(draftOf('disaggregation', { stock }), PALLET, CASE, C, PALLET),
    ).toEqual(['accept', 'accept', 'accept', 'is_parent']);
  });

  test('nothing is added to a disaggregation of everything', () => {
    const draft = draftOf('disaggregation', {
      stock,
      parentKey: PALLET,
      allChildren: true,
    });
    expect(results(draft, C)).toEqual(['all_selected']);
  });
});

describe('the limit', () => {
  const config = { maxUnitsPerEvent: 2 };

  test('counts rows, never their contents', () => {
    const draft = draftOf('shipment', { stock, config });
    results(draft, PALLET, TOTE);
    expect(draft.count).toBe(2);
    expect(scan(draft, item('D'))).toMatchObject({ reason: 'limit', limit: 2 });
  });

  test('counts the parent', () => {
    const draft = draftOf('aggregation', { siteType: 'factory', config });
    expect(results(draft, CASE, A, B)).toEqual(['accept', 'accept', 'limit']);
  });
});

describe('parents', () => {
  test('the first SSCC is the parent, and the second a child', () => {
    const draft = draftOf('aggregation');
    expect([PALLET, CASE].map(key => scan(draft, key).asParent)).toEqual([
      true,
      false,
    ]);
  });

  test('an SGTIN becomes the parent only once that is confirmed', () => {
    const draft = draftOf('aggregation');
    expect(scan(draft, A)).toMatchObject({
      outcome: 'confirm',
      reason: 'parent',
    });
    expect(draft.count).toBe(0);
    expect(answer(draft, true).asParent).toBe(true);
  });

  test.each([
    ['in stock', {}],
    ['elsewhere', ELSEWHERE],
    ['shipped', SHIPPED],
  ])('a cycle is refused with its path when the codes are %s', (_, fields) => {
    const draft = draftOf('aggregation', {
      stock: stocked(LOADED, fields),
      parentKey: A,
    });
    expect(scan(draft, PALLET)).toMatchObject({
      reason: 'cycle',
      path: [PALLET, CASE, A],
    });
  });

  test('a replacement parent may not lie inside a scanned child', () => {
    const draft = draftOf('aggregation', { stock, codes: [{ key: PALLET }] });
    expect(results(draft, CASE, PALLET, TOTE)).toEqual([
      'cycle',
      'cycle',
      'accept',
    ]);
  });

  test.each([
    [MAX_NESTING - 10, 'accept'],
    [MAX_NESTING - 9, 'too_deep'],
  ])('a chain of %i inside a chain of 10 gives %s', (length, result) => {
    const draft = draftOf('aggregation', {
      stock: [...stocked(chain(1, 10)), ...stocked(chain(100, length))],
      parentKey: sscc(10),
    });
    expect(results(draft, sscc(100))).toEqual([result]);
  });
});

describe('a destroyed code', () => {
  const gone = stocked([CASE, A], DESTROYED);

  test.each([
    ['receipt', {}, 'destroyed'],
    ['return', {}, 'destroyed'],
    ['aggregation', {}, 'destroyed'],
    ['aggregation', { parentKey: TOTE }, 'destroyed'],
    ['disaggregation', {}, 'destroyed'],
    ['destruction', {}, 'destroyed'],
    ['shipment', {}, 'not_in_stock'],
    ['inventory', {}, 'not_in_stock'],
  ])('in %s %j gives %s', (op, fields, result) => {
    expect(results(draftOf(op, { stock: gone, ...fields }), CASE)).toEqual([
      result,
    ]);
  });
});

test('with manual entry off, typing is refused and a hardware scanner is not', () => {
  const draft = draftOf('receipt', { config: { manualEntryAllowed: false } });
  expect(scan(draft, A, { source: 'typed' }).reason).toBe('manual_off');
  expect(scan(draft, A, { source: 'scanner' }).outcome).toBe('accept');
});

test('an edit cannot add a code that has moved since the event', () => {
  const draft = draftOf('shipment', {
    stock: [...stocked(A, { updatedAt: 49 }), ...stocked(B, { updatedAt: 51 })],
    eventTime: 50,
  });
  expect(results(draft, A, B)).toEqual(['accept', 'moved_since']);
});
