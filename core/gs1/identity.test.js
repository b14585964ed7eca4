import {
  checkDigit,
  epcUri,
  glnUri,
  hasCheckDigit,
  isGln,
  isSscc,
  keyFromUri,
  labelOf,
  partsOf,
  readScan,
  sgtinKey,
} from './index.js';

const GTIN = '09521234000013';
const SSCC = '395212340000000229';
const PUNCTUATED = sgtinKey(GTIN, '"%&/<>?!\'()*+,:;=-._');

test('a URN and a Digital Link each escape their own characters', () => {
  expect(epcUri(PUNCTUATED, ['9521234'])).toBe(
    "urn:epc:id:sgtin:9521234.000001.%22%25%26%2F%3C%3E%3F!'()*+,:;=-._",
  );
  expect(epcUri(PUNCTUATED, [])).toBe(
    `https://id.gs1.org/01/${GTIN}/21/%22%25%26%2F%3C%3E%3F%21%27%28%29%2A%2B%2C%3A%3B%3D-._`,
  );
});

test('the longest prefix that fits a URN wins', () => {
  const prefixes = ['952123', '952123400', '9521234', '9521234000000'];
  expect(epcUri(`00${SSCC}`, prefixes)).toBe(
    'urn:epc:id:sscc:952123400.30000022',
  );
  expect(epcUri(`00${SSCC}`, ['952', '9521141'])).toBe(
    `https://id.gs1.org/00/${SSCC}`,
  );
});

test("another company's unit is named by a Digital Link", () => {
  const { key } = readScan('0102049521000012215501');
  expect(epcUri(key, ['9521141', '9521000'])).toBe(
    'https://id.gs1.org/01/02049521000012/21/5501',
  );
});

test('a location is named like a unit', () => {
  expect(glnUri('9521141123454', ['9521141'])).toBe(
    'urn:epc:id:sgln:9521141.12345.0',
  );
  expect(glnUri('9521141123454', [])).toBe(
    'https://id.gs1.org/414/9521141123454',
  );
});

test.each([
  `01${GTIN}21A`,
  `https://id.gs1.org/01/${GTIN}`,
  'https://id.gs1.org/01/09521234000014/21/A',
  `https://id.gs1.org/01/${GTIN}/21/A?note=${'x'.repeat(5000)}`,
  'urn:epc:id:sgtin:9521234.00001.A',
  'urn:epc:id:sgtin:9521234.000001.A\n',
  `urn:epc:id:sgtin:9521234.000001.${'A'.repeat(21)}`,
  'urn:epc:id:sscc:9521234.3000000022.A',
  '',
  null,
])('no key comes from bad URI %#', uri => {
  expect(keyFromUri(uri)).toBeUndefined();
});

test('a key comes apart, and prints as on its label', () => {
  const key = sgtinKey(GTIN, '21(A)');
  expect([isSscc(key), isSscc(`00${SSCC}`)]).toEqual([false, true]);
  expect(partsOf(key)).toEqual({ gtin: GTIN, serial: '21(A)' });
  expect(partsOf(`00${SSCC}`)).toEqual({ sscc: SSCC });
  expect(labelOf(key)).toBe(`(01)${GTIN}(21)21(A)`);
  expect(labelOf(`00${SSCC}`)).toBe(`(00)${SSCC}`);
});

test('a serial that holds a bracketed AI survives printing', () => {
  const key = sgtinKey(GTIN, 'A(10)B(88)');
  expect(readScan(labelOf(key), { source: 'typed' }).key).toBe(key);
});

test('check digits', () => {
  expect([GTIN, SSCC].map(digits => checkDigit(digits.slice(0, -1)))).toEqual([
    '3',
    '9',
  ]);
  expect(
    [GTIN, '09521234000014', '0', ':0', '', null].map(hasCheckDigit),
  ).toEqual([true, false, false, false, false, false]);
  expect(['9521141123454', '9521141123455', GTIN].map(isGln)).toEqual([
    true,
    false,
    false,
  ]);
});
