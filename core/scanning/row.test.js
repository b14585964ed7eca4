import { DAY_MS } from '../index.js';
import {
  DESTROYED,
  HERE,
  item,
  SHIPPED,
  sscc,
  stocked,
  TEA,
  TEA_PROMOTION,
  THERE,
} from '../testing/goods.js';
import {
  answer,
  draftOf,
  NOW,
  results,
  rowIn,
  scan,
} from '../testing/scanning.js';

const [A, B] = ['A', 'B'].map(serial => item(serial));
const [PALLET, CASE, TOTE] = [1, 2, 3].map(sscc);

test('goods are expired by the day of their own scan', () => {
  const draft = draftOf('receipt');
  scan(draft, `${A}\x1d17260615`);
  scan(draft, `${B}\x1d17260615`, { time: NOW + DAY_MS });
  draft.recount();
  expect([A, B].map(key => rowIn(draft, key).warnings)).toEqual([
    [],
    ['expired'],
  ]);
});

test.each([
  ['shipped', SHIPPED],
  ['destroyed', DESTROYED],
  ['inbound', { state: 'shipped', siteGln: HERE }],
])('a code that is not in stock is known as %s', (knownAs, fields) => {
  const draft = draftOf('shipment', { stock: stocked(A, fields) });
  expect(scan(draft, A)).toMatchObject({ warnings: ['not_in_stock'], knownAs });
});

test('a lot that differs from the record warns, and the row keeps its own', () => {
  const draft = draftOf('shipment', { stock: stocked(A, { lot: 'LB42' }) });
  expect(scan(draft, `${A}\x1d10LB43`)).toMatchObject({
    warnings: ['label_differs'],
    lot: 'LB43',
    recorded: { lot: 'LB42' },
  });
});

test.each([
  ['shipment', {}, CASE],
  ['destruction', {}, CASE],
  ['aggregation', { parentKey: TOTE }, CASE],
  ['disaggregation', { parentKey: PALLET }, CASE],
  ['disaggregation', { parentKey: CASE }, null],
  ['inventory', {}, null],
])('in a %s %j an item leaves %s, with no warning', (op, fields, leavesKey) => {
  const stock = stocked([PALLET, [CASE, A]]);
  expect(scan(draftOf(op, { stock, ...fields }), A)).toMatchObject({
    outcome: 'accept',
    leavesKey,
  });
});

describe('a lot on hold', () => {
  const hold = { gtin: TEA, lot: 'L1', reason: 'Recall', allowedGlns: [] };
  const PROMOTED = item('P', TEA_PROMOTION);
  const stock = [
    ...stocked([PALLET, [CASE, B]], { lot: 'L2' }),
    ...stocked(PROMOTED, { lot: 'L1' }, CASE),
  ];
  const holding = (op, changes) =>
    draftOf(op, { stock, holds: [{ ...hold, ...changes }] });

  test('is not shipped inside a pallet, and its case is named', () => {
    const draft = holding('shipment');
    expect(scan(draft, PALLET)).toMatchObject({
      reason: 'on_hold',
      hold: { lot: 'L1', reason: 'Recall', caseKey: CASE },
    });
    expect(results(draft, `${PROMOTED}\x1d10L2`, B)).toEqual([
      'on_hold',
      'accept',
    ]);
  });

  test('warns on its way to a place that the hold allows, and in other events', () => {
    const allowed = holding('shipment', { allowedGlns: [THERE] });
    expect(scan(allowed, PALLET).warnings).toEqual(['on_hold']);
    expect(scan(holding('inventory'), CASE).warnings).toEqual(['on_hold']);
  });

  test('blocks a row whose lot is read after it', () => {
    const draft = holding('shipment');
    results(draft, TOTE, `02${TEA}3748\x1d10L1`);
    answer(draft, TOTE);
    expect(rowIn(draft, TOTE).problem).toBe('on_hold');
  });

  test('blocks a row that was scanned before the hold', () => {
    const draft = draftOf('shipment', { stock });
    scan(draft, PALLET);
    draft.follow({ ...draft.reference, holds: [hold] });
    expect(rowIn(draft, PALLET).problem).toBe('on_hold');
  });
});
