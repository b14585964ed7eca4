import { GS } from './elementString.js';
import { readScan, withSeparators } from './readScan.js';

// A lot, or a date of production, payment, packing, sale or expiry.
const LOT_OR_DATE = /^(1[0-35-7]|7003)/;

const aisOf = reading => reading.ais.map(([ai]) => ai);

/** `reading`, then each way in which its last value could hide a lot or a date. */
function everyReading(text, reading, options) {
  const [, value] = reading.ais[reading.ais.length - 1];
  const readings = [reading];
  for (let at = text.length - value.length + 1; at < text.length; at++) {
    const ai = LOT_OR_DATE.exec(text.slice(at))?.[0];
    if (ai && !aisOf(reading).includes(ai)) {
      const split = text.slice(0, at) + GS + text.slice(at);
      const shorter = readScan(split, options);
      if (shorter.ok && aisOf(shorter).includes(ai)) {
        readings.push(...everyReading(split, shorter, options));
      }
    }
  }
  return readings;
}

/** What an operator's answer tells of a product's other labels. */
export const layoutOf = reading => ({
  ais: aisOf(reading).join(),
  serialLength: reading.serial.length,
});

function withLayout(readings, layout) {
  const alike = readings.filter(one => layoutOf(one).ais === layout?.ais);
  return alike.length > 1
    ? alike.filter(one => one.serial.length === layout.serialLength)
    : alike;
}

export const hasSeparator = text => withSeparators(text).includes(GS);

/**
 * `readScan` for a scanner that may drop separators. Where a serial could end
 * in several places, `doubt` lists the readings for the operator to choose
 * from, unless the product's entry in `layouts`, by GTIN, fits just one.
 */
export function readWarily(text, options, layouts) {
  const reading = readScan(text, options);
  if (!reading.serial || hasSeparator(text)) {
    return reading;
  }
  const readings = everyReading(text.trim(), reading, options);
  if (readings.length === 1) {
    return reading;
  }
  const fitting = withLayout(readings, layouts[reading.gtin]);
  return fitting.length === 1 ? fitting[0] : { ...reading, doubt: readings };
}
