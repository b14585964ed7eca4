import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readGtin, readQuantity } from '../input/values.js';
import { csvOf } from './writeCsv.js';

const written = value =>
  Papa.parse(csvOf({ Value: row => row, End: () => 'x' }, [value]), {
    delimiter: ',',
    newline: '\r\n',
  }).data[1][0];

test('text that a spreadsheet would run or convert gets an apostrophe', () => {
  for (const text of [
    '=1+1',
    ' =A1',
    '+A',
    '-A',
    '@A',
    '\tA',
    '=A\nB',
    '09521141002018',
    '00123',
    '1E5',
    '3-12',
    '(12)',
    'MAR27',
  ]) {
    assert.equal(written(text), `'${text}`);
  }
});

test('other text, dates and amounts are written as they are', () => {
  for (const value of [
    'Algodón, "fino"',
    'LB42',
    '(00)395211410000000019',
    '2027-03-01',
    1200,
    -3,
  ]) {
    assert.equal(written(value), String(value));
  }
  assert.equal(written(null), '');
});

test('no text becomes a formula, or loses a character', () => {
  const unit = fc.constantFrom(...'=+-@\t\r\n ,"\'1aE');
  fc.assert(
    fc.property(fc.string({ unit }), text => {
      assert.doesNotMatch(written(text), /^\s*[=+@-]/);
      assert.ok([text, `'${text}`].includes(written(text)));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a GTIN that we write can be imported again', () => {
  assert.equal(readGtin('gtin', written('00061414100076')), '00061414100076');
});

test('a quantity in any locale is read right or refused', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        fc.integer({ min: 1, max: 1e6 }),
        fc.integer({ min: 1, max: 1e7 }).map(n => n / 8),
      ),
      fc.constantFrom('en', 'es', 'de', 'fr', 'de-CH', 'en-IN'),
      fc.integer({ min: 0, max: 4 }),
      (quantity, locale, minimumFractionDigits) => {
        const text = quantity.toLocaleString(locale, { minimumFractionDigits });
        try {
          return readQuantity('quantity', text) === quantity;
        } catch (error) {
          return error.status === 422;
        }
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
