import { readScan } from './index.js';
import { GS } from './testing/labels.js';

const GTIN = '09521234000013';
const SSCC = '395212340000000229';
const KEY = `01${GTIN}21K7Q2`;
const LINK = `https://id.gs1.org/01/${GTIN}`;

const scanner = { source: 'scanner' };
const typed = { source: 'typed' };

describe('kinds', () => {
  test('an SGTIN keeps its lot and expiry', () => {
    expect(readScan(`01${GTIN}1729063010LB42${GS}21000417`)).toEqual({
      ok: true,
      kind: 'sgtin',
      ais: [
        ['01', GTIN],
        ['17', '290630'],
        ['10', 'LB42'],
        ['21', '000417'],
      ],
      key: `01${GTIN}21000417`,
      gtin: GTIN,
      serial: '000417',
      lot: 'LB42',
      expiry: '2029-06-30',
    });
  });

  test('an SSCC wins over a GTIN and serial beside it', () => {
    expect(readScan(`00${SSCC}${KEY}`)).toMatchObject({
      kind: 'sscc',
      key: `00${SSCC}`,
    });
  });

  test('a lost separator is not guessed at', () => {
    expect(readScan(`01${GTIN}1729063010LB4221K4P9`)).toMatchObject({
      kind: 'product',
      lot: 'LB4221K4P9',
      serial: undefined,
      key: undefined,
    });
  });

  test('details carry a serial for a label with two barcodes', () => {
    expect(readScan('21K7Q2')).toMatchObject({
      kind: 'details',
      serial: 'K7Q2',
      key: undefined,
    });
  });

  test("a container's contents are not its GTIN", () => {
    expect(readScan(`02${GTIN}3712`)).toMatchObject({
      kind: 'details',
      gtin: undefined,
    });
  });
});

describe('element strings and bracketed text', () => {
  test.each(
    [
      ...[']d2', ']C1', ']Q3', ']e0', ']J1', ']d1', ']Q1', ']C0', 'C1'].map(
        id => [id + KEY],
      ),
      [GS + KEY],
      [`]d2${GS}${KEY}${GS}`],
      [`01${GTIN}${GS}${GS}21K7Q2`],
      [` ${KEY}\r\n`],
      [`01${GTIN}22VAR1${GS}21K7Q2`],
      [`${KEY}${GS}01${GTIN}`],
      [`(01)${GTIN}(21)K7Q2`],
      [`]C1(21)K7Q2${GS}(01)${GTIN}${GS}`],
      [`${KEY}~10LB42`, scanner],
      [`|${KEY}|10LB42`, scanner],
      ['(01) 0 9521234 00001 3 (21) K7Q2', typed],
      [`01 ${GTIN} 21 K7Q2 ~ 10 LB42`, typed],
    ].map(([text, options]) => [text, options]),
  )('%j is one unit', (text, options) => {
    expect(readScan(text, options).key).toBe(KEY);
  });

  test.each([
    [`${KEY}(10)B`, 'K7Q2(10)B'],
    [`(01)${GTIN}(21)A(B)(1)`, 'A(B)(1)'],
    [`(01)${GTIN}(21)A(88)B(10)L`, 'A(88)B'],
    [`(01)${GTIN}(21)A\\(10)B`, 'A(10)B'],
    [`01${GTIN}21kp7M42`, 'kp7M42'],
  ])('%s has serial %s', (text, serial) => {
    expect(readScan(text).serial).toBe(serial);
  });

  test('18 digits are an SSCC only when typed', () => {
    expect(readScan('3 9521234 000000022 9', typed).key).toBe(`00${SSCC}`);
    expect(readScan(`]C100${SSCC}`).key).toBe(`00${SSCC}`);
    expect(readScan(SSCC, scanner).key).toBeUndefined();
    expect(readScan(SSCC).key).toBeUndefined();
  });
});

describe('URIs', () => {
  test.each([
    `${LINK}/21/K7Q2`,
    `${LINK}/21/K7Q2/`,
    `${LINK}/21/%4b7Q%32`,
    `${LINK}/22/V1/10/LB42/21/K7Q2`,
    `${LINK}/21/K7Q2?linkType=gs1:pip&flag&utm=a=b#17=bad`,
    `HTTP://BRAND.EXAMPLE:8080/shop/10/01/${GTIN}/21/K7Q2`,
    `]Q1${LINK}/21/K7Q2`,
    'urn:epc:id:sgtin:9521234.000001.K7Q2',
    'URN:EPC:ID:SGTIN:952123400001.0.K7Q2',
  ])('%s is one unit', text => {
    expect(readScan(text).key).toBe(KEY);
  });

  test.each(['&', ';'])('attributes follow the path, parted by %s', and => {
    expect(readScan(`${LINK}/21/a%2fb+c?17=290630${and}10=L%2B;1`).ais).toEqual(
      [
        ['01', GTIN],
        ['21', 'a/b+c'],
        ['17', '290630'],
        ['10', 'L+;1'],
      ],
    );
  });

  test('an escape is decoded once', () => {
    expect(readScan(`${LINK}/21/%2541`).serial).toBe('%41');
  });

  test('a serial that looks like an AI is a serial', () => {
    expect(readScan(`${LINK}/10/01/21/00`)).toMatchObject({
      lot: '01',
      serial: '00',
    });
  });

  test('a tilde from a scanner stays a tilde in a URL', () => {
    const text = `https://brand.example/01/${GTIN}/21/K7Q2?from=~me`;
    expect(readScan(text, scanner).key).toBe(KEY);
  });
});

describe('retail symbols', () => {
  test.each([
    ['061414100076', 'upc-a', '00061414100076'],
    ['0061414100076', 'ean-13', '00061414100076'],
    ['061414100076', undefined, '00061414100076'],
    ['061414100076', 'unknown', '00061414100076'],
    ['95200002', 'ean-8', '00000095200002'],
    ['95200002', undefined, '00000095200002'],
    ['19521234000010', 'itf', '19521234000010'],
    ['19521234000010', 'itf-14', '19521234000010'],
    ['19521234000010', 'interleaved-2of5', '19521234000010'],
    ['01234505', 'upc-e', '00012000003455'],
    ['04252614', 'upc-e', '00042100005264'],
    ['01234531', 'upc-e', '00012300000451'],
    ['01234543', 'upc-e', '00012340000053'],
    ['01234565', 'upc-e', '00012345000065'],
    ['01234565', 'ean-8', '00000001234565'],
    ['0042100005264', 'upc-e', '00042100005264'],
    [']E09521234000013', undefined, GTIN],
    [']E004252614', undefined, '00042100005264'],
    [']E3952123400001351299', undefined, GTIN],
    [']E495200002', undefined, '00000095200002'],
    [']I119521234000010', undefined, '19521234000010'],
  ])('%s as %s is product %s', (text, format, gtin) => {
    expect(readScan(text, { format })).toEqual({
      ok: true,
      kind: 'product',
      ais: [['01', gtin]],
      gtin,
    });
  });

  test("a symbol that carries AIs settles a number of a GTIN's length", () => {
    expect(readScan('21000417').reason).toBe('check_digit');
    expect(readScan('21000417', { format: 'code-128' }).serial).toBe('000417');
    expect(readScan(']C121000417').serial).toBe('000417');
    expect(readScan(`${GS}21000417`).serial).toBe('000417');
  });
});

describe('expiry', () => {
  test.each([
    ['290600', '2027-01-06', '2029-06-30'],
    ['280200', '2027-01-06', '2028-02-29'],
    ['270200', '2027-01-06', '2027-02-28'],
    ['771231', '2027-01-06', '2077-12-31'],
    ['780101', '2027-01-06', '1978-01-01'],
    ['000229', '2027-01-06', '2000-02-29'],
    ['000200', '2060-01-06', '2100-02-28'],
  ])('%s read on %s is %s', (date, today, expiry) => {
    expect(
      readScan(`01${GTIN}17${date}`, { today: new Date(today) }).expiry,
    ).toBe(expiry);
  });

  test.each([undefined, null, { today: new Date(NaN) }, { today: 'soon' }])(
    "with options %j, years count from the table's release",
    options => {
      expect(readScan('(17)760101', options).expiry).toBe('2076-01-01');
      expect(readScan('(17)770101', options).expiry).toBe('1977-01-01');
    },
  );
});
