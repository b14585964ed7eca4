import {
  DESTROYED,
  item,
  SHIPPED,
  sscc,
  stocked,
  TEA,
} from '../testing/goods.js';
import { draftOf, NOW, rowIn, scan } from '../testing/scanning.js';

const [A, B] = ['A', 'B'].map(serial => item(serial));
const [PALLET, CASE] = [1, 2].map(sscc);

test.each([
  ['receipt', {}, 'no_codes'],
  ['receipt', { codes: [{ key: A }] }, null],
  ['aggregation', { codes: [{ key: A }] }, 'no_parent'],
  ['aggregation', { parentKey: CASE }, 'no_codes'],
  ['disaggregation', { parentKey: CASE }, 'no_codes'],
  ['disaggregation', { parentKey: CASE, allChildren: true }, null],
  ['inventory', {}, null],
  ['shipment', { eventTime: 5 }, null],
])('Finish of %s %j is held by %s', (op, fields, obstacle) => {
  expect(draftOf(op, fields).finishObstacle()).toBe(obstacle);
});

test('a row shows its contents, and the lot and expiry that its label lacked', () => {
  const facts = { lot: 'L1', expiry: '2030-01-31' };
  const draft = draftOf('shipment', {
    stock: stocked([PALLET, [CASE, A, B]], facts),
    codes: [{ key: A }, { key: B, lot: 'L2' }, { key: PALLET }],
  });
  expect(rowIn(draft, PALLET)).toMatchObject({
    level: 'pallet',
    contents: { pallet: 0, case: 1, item: 2 },
  });
  expect(rowIn(draft, A)).toMatchObject({ gtin: TEA, ...facts });
  expect(rowIn(draft, B).lot).toBe('L2');
});

test('an unknown pallet is received with unknown contents, and may be called a case', () => {
  const code = { key: PALLET, level: 'case' };
  const draft = draftOf('receipt', { codes: [code] });
  expect(rowIn(draft, PALLET)).toMatchObject({
    level: 'case',
    contents: null,
    warnings: [],
  });
  expect(draft.tally.levels).toEqual({ pallet: 0, case: 1, item: 0 });
});

test('a near match is named, and the serial stays as it was read', () => {
  const draft = draftOf('shipment', {
    stock: stocked(A),
    nearMatches: new Map([[item('a'), A]]),
  });
  expect(scan(draft, item('a'))).toMatchObject({
    key: item('a'),
    warnings: ['not_in_stock'],
    nearMatch: A,
  });
});

describe('checked again after stock has changed, a row', () => {
  const problemOf = (op, key, fields) =>
    rowIn(draftOf(op, { codes: [{ key }], ...fields }), key).problem;

  test('cannot be received once it is destroyed', () => {
    expect(problemOf('receipt', A, { stock: stocked(A, DESTROYED) })).toBe(
      'destroyed',
    );
  });

  test('cannot be packed once it holds the parent', () => {
    const fields = { stock: stocked([PALLET, CASE]), parentKey: CASE };
    expect(problemOf('aggregation', PALLET, fields)).toBe('cycle');
  });

  test('is not held, nor warned of, for what a colleague did after its scan', () => {
    const later = { updatedAt: NOW + 1 };
    const draft = draftOf('aggregation', {
      stock: [
        ...stocked([PALLET, CASE], later),
        ...stocked(A, { ...DESTROYED, ...later }),
      ],
      parentKey: CASE,
      codes: [{ key: PALLET }, { key: A }],
    });
    const sound = { problem: undefined, warnings: [] };
    expect(draft.rows).toMatchObject([sound, sound]);
  });

  test('of a shipment warns that a colleague has shipped it meanwhile', () => {
    const stock = stocked(A, { ...SHIPPED, updatedAt: NOW + 1 });
    const draft = draftOf('shipment', { stock, codes: [{ key: A }] });
    expect(rowIn(draft, A).warnings).toEqual(['not_in_stock']);
  });

  test('of an edited event is not held by a later destruction', () => {
    const stock = stocked(A, { ...DESTROYED, updatedAt: 9 });
    expect(problemOf('receipt', A, { stock, eventTime: 5 })).toBeUndefined();
  });
});

describe('saving', () => {
  const fail = () => Promise.reject(new Error('disk full'));

  test('hands on only what has changed, once', async () => {
    const draft = draftOf('receipt', { codes: [{ key: A }] });
    const write = jest.fn();
    scan(draft, B);
    draft.remove(A);
    draft.fillIn({ docNumber: '1', reason: 'late' });
    await draft.save(write);
    await draft.save(write);
    expect(write.mock.calls).toMatchObject([
      [{ fields: { reason: 'late' }, removed: [A], added: [{ key: B }] }],
    ]);
  });

  test('that fails leaves the draft as it is stored', async () => {
    const draft = draftOf('aggregation', {
      codes: [{ key: A }, { key: CASE }],
    });
    const before = draft.snapshot();
    scan(draft, PALLET);
    scan(draft, B);
    draft.remove(A);
    await expect(draft.save(fail)).rejects.toThrow('disk full');
    expect(draft.snapshot()).toEqual(before);
  });
});
