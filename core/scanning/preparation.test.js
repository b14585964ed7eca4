import {
  MAX_DOC_NUMBER_LENGTH,
  MAX_PICK_QUANTITY,
  MAX_REASON_LENGTH,
  preparationProblems,
  withPickLine,
} from '../index.js';
import { HERE, SOAP, TEA, THERE } from '../testing/goods.js';
import { eventOf } from '../testing/scanning.js';

const problemsOf = (op, fields) =>
  preparationProblems(eventOf(op, { docNumber: 'D-1', ...fields }));

test('a form at its limits has no problems', () => {
  expect(
    problemsOf('return', {
      docNumber: 'D'.repeat(MAX_DOC_NUMBER_LENGTH),
      reason: 'r'.repeat(MAX_REASON_LENGTH),
      list: { [TEA]: 1, [SOAP]: MAX_PICK_QUANTITY },
    }),
  ).toEqual({});
});

test.each([
  ['shipment', 'required'],
  ['receipt', 'required'],
  ['return', 'required'],
  ['aggregation', undefined],
  ['disaggregation', undefined],
  ['destruction', undefined],
  ['inventory', undefined],
])('the counterpart of %s is %s', (op, problem) => {
  expect(problemsOf(op, { counterpartGln: null }).counterpart).toBe(problem);
});

test.each([
  ['docNumber', 'required', { docNumber: '  ' }],
  [
    'docNumber',
    'too_long',
    { docNumber: 'D'.repeat(MAX_DOC_NUMBER_LENGTH + 1) },
  ],
  ['reason', 'too_long', { reason: 'r'.repeat(MAX_REASON_LENGTH + 1) }],
  ['counterpart', 'same_site', { counterpartGln: HERE }],
  ['counterpart', 'not_gln', { counterpartGln: THERE.slice(1) }],
  ['counterpart', 'check_digit', { counterpartGln: `8${THERE.slice(1)}` }],
])('%s is reported as %s', (field, problem, fields) => {
  expect(problemsOf('return', fields)).toEqual({ [field]: problem });
});

test.each([0, -1, 1.5, NaN, null, MAX_PICK_QUANTITY + 1])(
  '%p is no quantity',
  quantity => {
    expect(problemsOf('shipment', { list: { [TEA]: quantity } })).toEqual({
      pickList: 'bad_quantity',
    });
  },
);

test('each product scan adds a line, or one to its line', () => {
  expect([TEA, SOAP, TEA].reduce(withPickLine, [])).toEqual([
    { gtin: TEA, expectedQty: 2 },
    { gtin: SOAP, expectedQty: 1 },
  ]);
});
