import { epcUri, glnUri, keyFromUri, readScan } from './index.js';
import {
  referenceLines,
  referenceMissing,
  referenceScans,
} from './testing/reference.js';

const withReference = referenceMissing ? describe.skip : describe;
const today = new Date('2027-01-06');

withReference("GS1's reference files", () => {
  test.each(['camera', 'scanner'])(
    'every scan is judged right from a %s',
    source => {
      const expected = referenceScans();
      const actual = expected.map(({ scan }) => {
        const { ais, reason } = readScan(scan, { source, today });
        return { scan, outcome: ais ?? reason };
      });
      expect(actual.length).toBeGreaterThan(1000);
      expect(actual).toEqual(expected);
    },
  );

  test('every barcode gives its URN, and a unit is read back from it', () => {
    const lines = referenceLines('epc-urns.jsonl');
    expect(lines.length).toBeGreaterThan(10);
    for (const { elementString, prefixLength, urn } of lines) {
      const { key, ais } = readScan(elementString);
      const [[, digits]] = ais;
      const uri = key
        ? epcUri(key, [digits.slice(1, 1 + prefixLength)])
        : glnUri(digits, [digits.slice(0, prefixLength)]);
      expect(uri).toBe(urn);
      expect(readScan(urn).key).toBe(key);
      expect(keyFromUri(urn)).toBe(key);
    }
  });
});
