import fc from 'fast-check';
import { hasSeparator, layoutOf, readScan, readWarily } from './index.js';
import { dates, elementStringOf, GS, gtins, texts } from './testing/labels.js';

const GTIN = '09521234000013';
const OPTIONS = { source: 'scanner', today: new Date('2027-01-09') };

const read = (rest, layouts = {}) =>
  readWarily(`01${GTIN}${rest}`, OPTIONS, layouts);
const facts = ({ serial, lot, expiry }) =>
  [serial, lot, expiry].filter(Boolean).join(' ');

test.each([
  ['21AB1234510LOT7', ['AB1234510LOT7', 'AB12345 LOT7']],
  ['21K717290630', ['K717290630', 'K7 2029-06-30']],
  [
    '21K10L17290630',
    ['K10L17290630', 'K L17290630', 'K L 2029-06-30', 'K10L 2029-06-30'],
  ],
])('%s is in doubt among %j', (rest, readings) => {
  expect(read(rest).doubt.map(facts)).toEqual(readings);
});

test.each([
  ['no lot or date', '21M3N9'],
  ['a date that does not exist', '21K717291340'],
  ['nothing before the lot', '2110LOT7'],
  ['nothing after the 10', '21AB10'],
  ['an expiry, when the label has one already', '1729063021K717300630'],
  ['a lot, when the scan has a separator', '22V1~21AB1234510LOT7'],
])('a serial that holds %s is not in doubt', (_, rest) => {
  expect(read(rest)).toEqual(readScan(`01${GTIN}${rest}`, OPTIONS));
  expect(read(rest).kind).toBe('sgtin');
});

test.each([
  `(01)${GTIN}(21)AB1234510LOT7`,
  `https://example.com/~a/01/${GTIN}/21/AB1234510LOT7`,
  `https://example.com/01/${GTIN}/21/AB1234510LOT7?page=a10b`,
  'urn:epc:id:sgtin:9521234.000001.AB1234510LOT7',
])('%s needs no separator, and proves none', text => {
  const reading = readWarily(text, OPTIONS, {});
  expect([reading.serial, reading.doubt]).toEqual(['AB1234510LOT7', undefined]);
  expect(hasSeparator(text)).toBe(false);
});

describe('an answer', () => {
  const [whole, shorter] = read('21AB1234510LOT7').doubt;
  const after = answer => ({ [GTIN]: layoutOf(answer) });

  test("settles the product's other labels", () => {
    expect(facts(read('21CD10X9910LOT8', after(shorter)))).toBe('CD10X99 LOT8');
    expect(facts(read('21CD910LOT8', after(shorter)))).toBe('CD9 LOT8');
    expect(read('21CD910LOT8', after(whole))).toEqual(read('~21CD910LOT8'));
  });

  test('does not settle a label that it fits in two ways, or another product', () => {
    expect(read('21C10D10LOT8', after(shorter)).doubt).toHaveLength(3);
    const other = '011952123400001021AB1234510LOT7';
    expect(readWarily(other, OPTIONS, after(shorter)).doubt).toHaveLength(2);
  });
});

test('with its separators dropped, a label is refused or offers its true reading', () => {
  const short = texts.map(text => text.slice(0, 7));
  const label = fc
    .tuple(gtins, short, short, dates, dates)
    .chain(([gtin, serial, lot, expiry, made]) =>
      fc
        .shuffledSubarray(
          [
            ['10', lot],
            ['17', expiry],
            ['11', made],
          ],
          { minLength: 1 },
        )
        .map(rest => [['01', gtin], ['21', serial], ...rest]),
    );
  fc.assert(
    fc.property(label, ais => {
      const text = elementStringOf(ais).replaceAll(GS, '');
      const reading = readWarily(text, OPTIONS, {});
      fc.pre(reading.hint !== 'separator');
      expect(reading.doubt.map(one => one.ais)).toContainEqual(ais);
    }),
    { seed: 14, numRuns: 500 },
  );
});
