import { RULES } from './identifiers.js';
import { refusal } from './refusal.js';

/** The reason for which an AI's value is refused, or undefined. */
export function valueFault(rule, value, thisYear) {
  const { length } = value;
  if (length < rule.min || length > rule.max) {
    return 'bad_length';
  }
  const { components } = rule;
  for (let index = 0, at = 0; at < length; index++) {
    const { min, max, charset, checks } = components[index];
    const part = at === 0 && length <= max ? value : value.slice(at, at + max);
    if (part.length < min) {
      return 'bad_length';
    }
    if (!charset.test(part)) {
      return 'bad_character';
    }
    for (let next = 0; next < checks.length; next++) {
      if (!checks[next].passes(part, thisYear)) {
        return checks[next].reason;
      }
    }
    at += max;
  }
  return undefined;
}

/** Refuses one AI with two values, and AIs that exclude each other. */
export function pairRefusal(ais) {
  const names = [];
  const values = [];
  for (let index = 0; index < ais.length; index++) {
    const ai = ais[index][0];
    const earlier = names.indexOf(ai);
    if (earlier < 0) {
      names.push(ai);
      values.push(ais[index][1]);
    } else if (values[earlier] !== ais[index][1]) {
      return refusal('bad_pair', ai);
    }
  }
  for (let one = 0; one < names.length; one++) {
    const { excludes } = RULES.get(names[one]);
    for (let two = 0; excludes && two < names.length; two++) {
      if (two !== one && excludes.has(names[two])) {
        return refusal('bad_pair', names[two]);
      }
    }
  }
  return undefined;
}
