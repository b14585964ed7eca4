/* eslint-disable no-bitwise */
import { pairRefusal } from './checks.js';
import { ruleAt } from './identifiers.js';
import { blankReading, identified, addValue } from './reading.js';
import { refusal } from './refusal.js';

export const GS = '\x1d';

function splitRefusal(ais, rest) {
  if (!ais) {
    return refusal(/^\d\d/.test(rest) ? 'unknown_ai' : 'not_gs1');
  }
  // A fault among the earlier AIs is the likelier cause.
  return pairRefusal(ais) ?? refusal('unknown_ai');
}

/** AIs and values run together, with GS after each value of open length. */
export function readElementString(text, today) {
  const reading = blankReading();
  const { length } = text;
  let ais;
  let count = 0;
  let at = 0;
  let separator = -1;
  // Few labels have AIs of families that can clash, and only those are searched.
  let families = 0;
  let excluded = 0;
  let clashes = 0;
  while (at < length) {
    if (separator < at) {
      separator = text.indexOf(GS, at);
      separator = separator < 0 ? length : separator;
    }
    if (separator === at) {
      at++;
      continue;
    }
    const rule = ruleAt(text, at);
    if (rule === undefined) {
      return splitRefusal(ais, text.slice(at));
    }
    const { ai, aiLength, predefinedLength, max, family } = rule;
    const start = at + aiLength;
    const overruns = separator > start + max;
    at = overruns && predefinedLength ? start + max : separator;
    const value = text.slice(start, at);
    const fault = addValue(reading, rule, value, today);
    if (fault) {
      const hint = overruns && !predefinedLength && { hint: 'separator' };
      return { ...refusal(fault, ai), ...hint };
    }
    if (ais) {
      ais[count] = [ai, value];
    } else {
      ais = [[ai, value]];
    }
    count++;
    clashes |= (family & excluded) | (rule.excludedFamilies & families);
    families |= family;
    excluded |= family | rule.excludedFamilies;
  }
  if (!ais) {
    return refusal('not_gs1');
  }
  reading.ais = ais;
  return (clashes && pairRefusal(ais)) || identified(reading);
}
