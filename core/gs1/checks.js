import { RULES } from './identifiers.js';
import { refusal } from './refusal.js';

/** The reason for which an AI's value is refused, or undefined. */
export function valueFault(rule, value, today) {
  const { length } = value;
  if (length < rule.min || length > rule.max) {
    return 'bad_length';
  }
  let at = 0;
  for (let part = rule.component; at < length; part = part.next) {
    const max = part.max;
    if (length - at < part.min) {
      return 'bad_length';
    }
    const text = at === 0 && length <= max ? value : value.slice(at, at + max);
    if (part.outside.test(text)) {
      return 'bad_character';
    }
    for (let check = part.check; check; check = check.next) {
      if (!check.passes(text, today)) {
        return check.reason;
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
    for (let two = 0; two < names.length; two++) {
      if (two !== one && excludes.has(names[two])) {
        return refusal('bad_pair', names[two]);
      }
    }
  }
  return undefined;
}
