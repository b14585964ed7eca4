// Reads that have tripped up other scanning software.
import { epcUri, readScan } from './index.js';
import { GS } from './testing/labels.js';

const SSCC = { kind: 'sscc', key: '00395212340000000229' };
const UPC = { kind: 'product', gtin: '00061414100076' };
const sgtin = (serial, lot) => ({ kind: 'sgtin', serial, lot });

test.each([
  [`${GS}010952123400001321K7Q2M9`, {}, sgtin('K7Q2M9')],
  [']C100395212340000000229', {}, SSCC],
  ['C1010952123400001321T5W8', {}, sgtin('T5W8')],
  [
    '010952123400001321R4T8W2X6P11729063010LB42',
    {},
    { reason: 'bad_length', hint: 'separator' },
  ],
  [
    '01095212340000131729063010LB4221K4P9',
    {},
    { kind: 'product', lot: 'LB4221K4P9', serial: undefined },
  ],
  [`010952123400001322VAR1${GS}21U9C4`, {}, sgtin('U9C4')],
  ['061414100076', { format: 'upc-a' }, UPC],
  ['0061414100076', { format: 'ean-13' }, UPC],
  [
    '010952123400001321M3N7~10LB42',
    { source: 'scanner' },
    sgtin('M3N7', 'LB42'),
  ],
  [
    'àà"ç(é&é"\'àààààààééç',
    { source: 'scanner' },
    { reason: 'keyboard_layout' },
  ],
  ['395212340000000229', { source: 'typed' }, SSCC],
])('%j with %j', (text, options, reading) => {
  expect(readScan(text, options)).toMatchObject(reading);
});

test('a unit of an unknown company prefix is named by a Digital Link', () => {
  const { key } = readScan('0102049521000012215501');
  expect(epcUri(key, ['9521141'])).toBe(
    'https://id.gs1.org/01/02049521000012/21/5501',
  );
});
