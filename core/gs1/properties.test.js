import fc from 'fast-check';
import { epcUri, keyFromUri, labelOf, readScan, sgtinKey } from './index.js';
import {
  elementStringOf,
  GS,
  gtins,
  labels,
  ssccs,
  texts,
} from './testing/labels.js';

const holds = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

const keys = fc.oneof(
  fc.tuple(gtins, texts).map(parts => sgtinKey(...parts)),
  ssccs.map(sscc => `00${sscc}`),
);

const linkOf = key => epcUri(key, []);
const urnOf = (key, length) => epcUri(key, [key.slice(3, 3 + length)]);
const lowerHex = uri => uri.replace(/%../g, hex => hex.toLowerCase());

test('a label gives back the AIs that it was made from', () => {
  holds(labels, ais => {
    const text = elementStringOf(ais);
    expect(readScan(text).ais).toEqual(ais);
    expect(
      readScan(text.replaceAll(GS, '~'), { source: 'scanner' }).ais,
    ).toEqual(ais);
  });
});

test('a unit has one key in every form, from every source', () => {
  const sources = fc.constantFrom('camera', 'scanner', 'typed');
  holds(
    keys,
    fc.integer({ min: 6, max: 12 }),
    sources,
    (key, length, source) => {
      const uris = [linkOf(key), urnOf(key, length)].flatMap(uri => [
        uri,
        lowerHex(uri),
      ]);
      const forms = [
        ...['', GS, ']d2', ']C1', ']Q3', ']e0', 'C1'].map(lead => lead + key),
        `${key}${GS}\r\n`,
        labelOf(key),
        linkOf(key).replace('id.gs1.org', 'brand.example/p'),
        ...uris,
      ];
      expect(forms.map(text => readScan(text, { source }).key)).toEqual(
        forms.map(() => key),
      );
      expect(uris.map(keyFromUri)).toEqual(uris.map(() => key));
    },
  );
});

test('any one changed digit of a GTIN or SSCC is refused', () => {
  holds(keys, fc.nat(), fc.integer({ min: 1, max: 9 }), (key, place, step) => {
    const length = key.startsWith('00') ? 18 : 14;
    const at = 2 + (place % length);
    const wrong =
      key.slice(0, at) + ((Number(key[at]) + step) % 10) + key.slice(at + 1);
    for (const text of [wrong, labelOf(wrong), linkOf(wrong)]) {
      expect(readScan(text).reason).toBe('check_digit');
    }
    expect(readScan(wrong.slice(2, 2 + length), { source: 'typed' }).ok).toBe(
      false,
    );
  });
});

test('keyFromUri agrees with the reader on a URI with one slip in it', () => {
  const slips = fc.constantFrom(
    '',
    '0',
    '7',
    '.',
    '/',
    '%',
    'A',
    '12345678901',
  );
  const lengths = fc.integer({ min: 5, max: 12 });
  fc.assert(
    fc.property(
      keys,
      lengths,
      fc.nat(),
      fc.nat(1),
      slips,
      (key, length, place, cut, slip) => {
        const uri = urnOf(key, length);
        const at = 4 + (place % (uri.length - 4));
        const wrong = uri.slice(0, at) + slip + uri.slice(at + cut);
        expect(keyFromUri(wrong)).toBe(readScan(wrong).key);
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});

test('no input throws, and an accepted key is always valid', () => {
  const pieces = fc.oneof(
    fc.constantFrom(
      GS,
      '(',
      ')',
      '\\',
      '%',
      '/',
      '?',
      '&',
      '=',
      '.',
      '~',
      ']',
      'E0',
      'C1',
      '01',
      '21',
      '00',
      '(21)',
      '/21/',
      'https://a/',
      'urn:epc:id:sgtin:',
      '__proto__',
    ),
    keys,
    keys.map(linkOf),
    keys.map(labelOf),
    keys.map(key => urnOf(key, 7)),
    fc.nat().map(String),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const inputs = fc.oneof(
    {
      weight: 9,
      arbitrary: fc
        .array(pieces, { maxLength: 5 })
        .map(parts => parts.join('')),
    },
    { weight: 1, arbitrary: fc.anything() },
  );
  const options = fc.record({
    source: fc.constantFrom('camera', 'scanner', 'typed', undefined),
    format: fc.constantFrom(
      undefined,
      undefined,
      'qr',
      'upc-e',
      'itf',
      'constructor',
    ),
    today: fc.oneof(fc.date(), fc.anything()),
  });
  fc.assert(
    fc.property(inputs, options, (text, given) => {
      const { ok, reason, key } = readScan(text, given);
      expect(ok).toBe(reason === undefined);
      expect(key && keyFromUri(linkOf(key))).toBe(key);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
