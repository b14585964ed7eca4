import { pairRefusal, valueFault } from './checks.js';
import { isoDate } from './dates.js';
import { RULES } from './identifiers.js';
import { sgtinKey, ssccKey } from './keys.js';
import { refusal } from './refusal.js';

/** Checks `[ai, value]` pairs, from any form, and says what they identify. */
export function readingOf(ais, thisYear) {
  let sscc, gtin, serial, lot, expiry;
  for (let index = 0; index < ais.length; index++) {
    const ai = ais[index][0];
    const value = ais[index][1];
    const rule = RULES.get(ai);
    const fault = rule ? valueFault(rule, value, thisYear) : 'unknown_ai';
    if (fault) {
      return refusal(fault, ai);
    }
    if (ai === '01') {
      gtin = value;
    } else if (ai === '21') {
      serial = value;
    } else if (ai === '10') {
      lot = value;
    } else if (ai === '17') {
      expiry = isoDate(value, thisYear);
    } else if (ai === '00') {
      sscc = value;
    }
  }

  let kind = gtin ? 'product' : 'details';
  let key;
  if (sscc) {
    kind = 'sscc';
    key = ssccKey(sscc);
  } else if (gtin && serial) {
    kind = 'sgtin';
    key = sgtinKey(gtin, serial);
  }
  return (
    pairRefusal(ais) ?? { ok: true, kind, ais, key, gtin, serial, lot, expiry }
  );
}
