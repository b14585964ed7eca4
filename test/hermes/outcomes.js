// Runs on Hermes, and on Node for comparison.
import { epcUri, labelOf, readScan } from '../../core/gs1/index.js';

const today = new Date('2027-01-06');

export const main = scans =>
  scans.map(({ scan, source, format }) => {
    const reading = readScan(scan, { source, format, today });
    const { key } = reading;
    return key
      ? {
          ...reading,
          names: [
            labelOf(key),
            epcUri(key, []),
            epcUri(key, [key.slice(3, 10)]),
          ],
        }
      : reading;
  });
