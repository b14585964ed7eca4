import moment from 'moment';
import 'moment/locale/ar';
import {
  dayOf,
  DEFAULT_CONFIG,
  docNumberPatternProblem,
  formatDocNumber,
  OPERATION_NAMES,
} from './index.js';

const { docNumberPattern } = DEFAULT_CONFIG;
const numberOf = (pattern, facts) =>
  formatDocNumber(pattern, {
    op: 'shipment',
    now: new Date(2025, 2, 1, 23, 59),
    sequence: 7,
    deviceId: '5f1c-09ab-c-de',
    ...facts,
  });

test('the default is prefix, local day and sequence, in Latin digits in any locale', () => {
  expect(moment.locale()).toBe('ar');
  expect(numberOf(docNumberPattern)).toBe('SHP-20250301-0007');
  expect(dayOf(new Date(2025, 2, 1, 0, 1))).toBe('2025-03-01');
});

test('the sequence grows past four digits', () => {
  expect(numberOf('{date}-{seq}', { sequence: 10007 })).toBe('20250301-10007');
});

test('each operation has a prefix of its own', () => {
  const prefixes = OPERATION_NAMES.map(op => numberOf('{op}', { op }));
  expect(new Set(prefixes).size).toBe(OPERATION_NAMES.length);
});

test('a pattern may format the date and name the device', () => {
  const pattern = '$& {device}/{date:YY.MM.DD}/{seq}';
  expect(docNumberPatternProblem(pattern)).toBeUndefined();
  expect(numberOf(pattern)).toBe('$& BCDE/25.03.01/0007');
});

test.each([
  ['{date}-{seq}-{site}', '{site} is not a token'],
  ['{date}-{seq}-{constructor}', '{constructor} is not a token'],
  ['{op-{date}-{seq}', 'a brace that is not part of a token'],
  ['{date}-{seq}}', 'a brace that is not part of a token'],
  ['{op}-{seq}', 'needs {date} and {seq}'],
  ['{op}-{date}', 'needs {date} and {seq}'],
  ['{date:YYYYMM}-{seq}', 'must tell every day apart'],
  ['{date:MMDD}-{seq}', 'must tell every day apart'],
  ['{date:YYYYMD}-{seq}', 'must tell every day apart'],
  ['{date:}-{seq}', 'only {date} takes a format'],
  ['{date}-{seq:6}', 'only {date} takes a format'],
  [`{date}{seq}${'x'.repeat(60)}`, 'longer than 64'],
])('%s is refused', (pattern, problem) => {
  expect(docNumberPatternProblem(pattern)).toContain(problem);
});
