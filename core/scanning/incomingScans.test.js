import { item, SHIPPED, sscc, stocked, viewOf } from '../testing/goods.js';
import { answer, draftOf, results, scan } from '../testing/scanning.js';

const [A, B] = ['A', 'B'].map(serial => item(serial));
const [PALLET, CASE] = [1, 2].map(sscc);

describe('a parent with contents on record', () => {
  function packing(fields) {
    const stock = stocked([PALLET, [CASE, A]], fields);
    const draft = draftOf('aggregation', { stock });
    scan(draft, PALLET);
    return draft;
  }

  test('keeps them with no question if it is in stock here', () => {
    const draft = packing();
    expect(draft.incoming.question).toBeNull();
    expect(draft.event.keepContents).toBe(true);
  });

  test('that was elsewhere takes no scan until the operator says if they are inside', () => {
    const draft = packing(SHIPPED);
    expect(draft.incoming.question.reason).toBe('contents');
    expect(results(draft, B)).toEqual(['answer_first']);
    answer(draft, true);
    expect(draft.event.keepContents).toBe(true);
    expect(results(draft, CASE, A)).toEqual(['already_inside', 'accept']);
  });

  test('is refused its own container even before that answer', () => {
    const stock = stocked([PALLET, [CASE, A]], SHIPPED);
    expect(results(draftOf('aggregation', { stock }), CASE, PALLET)).toEqual([
      'not_in_stock',
      'cycle',
    ]);
  });

  test('that came back empty may take them again', () => {
    const draft = packing(SHIPPED);
    answer(draft, false);
    expect(draft.event.keepContents).toBe(false);
    expect(draft.parentRow.contents).toBeNull();
    expect(results(draft, CASE)).toEqual(['not_in_stock']);
  });

  test('is not taken if the question is closed', () => {
    const draft = packing(SHIPPED);
    answer(draft, undefined);
    expect(draft.needsParent).toBe(true);
  });

  test('that the phone learns of only after its scan does not keep them unasked', () => {
    const draft = draftOf('aggregation');
    scan(draft, CASE);
    draft.setStock(viewOf(stocked([CASE, A])), new Map());
    expect(draft.event.keepContents ?? null).toBeNull();
    draft.setStock(viewOf(stocked([CASE, A], SHIPPED)), new Map());
    expect(draft.incoming.question.reason).toBe('contents');
  });

  test('does not pass its answer on to the parent that replaces it', () => {
    const draft = packing(SHIPPED);
    answer(draft, false);
    draft.clearParent();
    scan(draft, sscc(3));
    expect(draft.event.keepContents).toBeNull();
  });
});

describe('an item scanned as the parent of a disaggregation', () => {
  const unpacking = () =>
    draftOf('disaggregation', { stock: stocked([CASE, A]) });

  test('offers its container', () => {
    const draft = unpacking();
    expect(scan(draft, A)).toMatchObject({
      reason: 'container',
      containerKey: CASE,
    });
    expect(draft.count).toBe(0);
    answer(draft, true);
    expect([draft.event.parentKey, draft.count]).toEqual([CASE, 1]);
  });

  test('with no container may yet be a case that another phone packed', () => {
    const draft = unpacking();
    expect(results(draft, B)).toEqual(['no_contents']);
    answer(draft, true);
    expect(draft.event.parentKey).toBe(B);
  });
});

test('a refused code is listed once, until it is accepted', () => {
  const draft = draftOf('receipt', { config: { maxUnitsPerEvent: 1 } });
  const listed = () => draft.incoming.notAdded.map(({ reason }) => reason);
  results(draft, A, B, 'hello', B);
  expect(listed()).toEqual(['limit', 'not_gs1']);
  draft.remove(A);
  scan(draft, B);
  expect(listed()).toEqual(['not_gs1']);
});
