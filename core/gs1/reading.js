import { pairRefusal, valueFault } from './checks.js';
import { isoDate } from './dates.js';
import { RULES } from './identifiers.js';
import { sgtinKey, ssccKey } from './keys.js';
import { refusal } from './refusal.js';

const [SSCC, GTIN, LOT, EXPIRY, SERIAL] = ['00', '01', '10', '17', '21'].map(
  ai => RULES.get(ai),
);

/** A reading of `ais`, before `addValue` has seen each and `identified` the whole. */
export const blankReading = ais => ({
  ok: true,
  kind: 'details',
  ais,
  key: undefined,
  gtin: undefined,
  serial: undefined,
  lot: undefined,
  expiry: undefined,
});

/** Checks one AI's value and notes what it says. Gives the fault, if it has one. */
export function addValue(reading, rule, value, today) {
  const fault = valueFault(rule, value, today);
  if (fault) {
    return fault;
  }
  if (rule === GTIN) {
    reading.gtin = value;
  } else if (rule === SERIAL) {
    reading.serial = value;
  } else if (rule === SSCC) {
    reading.key = ssccKey(value);
  } else if (rule === LOT) {
    reading.lot = value;
  } else if (rule === EXPIRY) {
    reading.expiry = isoDate(value, today);
  }
  return undefined;
}

export function identified(reading) {
  const { key, gtin, serial } = reading;
  if (key) {
    reading.kind = 'sscc';
  } else if (gtin && serial) {
    reading.kind = 'sgtin';
    reading.key = sgtinKey(gtin, serial);
  } else if (gtin) {
    reading.kind = 'product';
  }
  return reading;
}

/** Checks `[ai, value]` pairs, from any form, and says what they identify. */
export function readingOf(ais, today) {
  const reading = blankReading(ais);
  for (let index = 0; index < ais.length; index++) {
    const ai = ais[index][0];
    const rule = RULES.get(ai);
    const fault = rule
      ? addValue(reading, rule, ais[index][1], today)
      : 'unknown_ai';
    if (fault) {
      return refusal(fault, ai);
    }
  }
  return pairRefusal(ais) ?? identified(reading);
}
