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

/** Refuses AIs that exclude each other, and one AI with two values. */
export function pairRefusal(ais) {
  const count = ais.length;
  for (let one = 0; one < count; one++) {
    const ai = ais[one][0];
    const { excludes } = RULES.get(ai);
    for (let two = 0; two < count; two++) {
      const other = ais[two][0];
      if (other === ai ? ais[two][1] !== ais[one][1] : excludes?.test(other)) {
        return refusal('bad_pair', other);
      }
    }
  }
  return undefined;
}
