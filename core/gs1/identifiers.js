import { AI_TABLE } from './aiTable.js';
import { LINTERS, OUTSIDE_CHARSET } from './linters.js';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

function aisBetween(first, last = first) {
  return Array.from({ length: last - first + 1 }, (_, step) =>
    String(Number(first) + step).padStart(first.length, '0'),
  );
}

/** In the dictionary's patterns, `n` is any digit. */
const aisMatching = pattern =>
  aisBetween(pattern.replace(/n/g, '0'), pattern.replace(/n/g, '9'));

const FAMILIES = [...new Set(AI_TABLE.map(({ first }) => first.slice(0, 2)))];

/** One bit for the AIs that start with the same two digits. Some families share one. */
const familyBit = ai => 2 ** (FAMILIES.indexOf(ai.slice(0, 2)) % 30);

/** The first item, each with its `next`: Hermes follows these faster than it loops over an array. */
const linked = items =>
  items.reduceRight((next, item) => ({ ...item, next }), undefined);

function ruleOf(entry) {
  const { components } = entry;
  const excludes = (entry.excludes ?? []).flatMap(aisMatching);
  const required = components.filter(component => !component.optional);
  return {
    min: sum(required.map(component => component.min)),
    max: sum(components.map(component => component.max)),
    predefinedLength: entry.predefinedLength === true,
    isText: components[components.length - 1].charset !== 'N',
    component: linked(
      components.map(({ charset, min, max, linters = [] }) => ({
        min,
        max,
        outside: OUTSIDE_CHARSET[charset],
        check: linked(linters.flatMap(name => LINTERS[name])),
      })),
    ),
    excludes: new Set(excludes),
    family: familyBit(entry.first),
    excludedFamilies: sum([...new Set(excludes.map(familyBit))]),
    linkAttribute: entry.linkAttribute === true,
    linkQualifiers: entry.linkQualifiers,
  };
}

/** What the dictionary says of each application identifier (AI). */
export const RULES = new Map(
  AI_TABLE.flatMap(entry => {
    const rule = ruleOf(entry);
    return aisBetween(entry.first, entry.last).map(ai => [
      ai,
      { ...rule, ai, number: Number(ai), aiLength: ai.length },
    ]);
  }),
);

const ZERO = 48;

/** Nested arrays, indexed by one digit after another, with a rule at each leaf. */
const BY_DIGIT = [];
for (const [ai, rule] of RULES) {
  const digits = [...ai];
  const last = digits.pop();
  digits.reduce((branch, digit) => (branch[digit] ??= []), BY_DIGIT)[last] =
    rule;
}

/** The rule of the AI that starts at `at`. No AI is the start of another. */
export function ruleAt(text, at) {
  let found = BY_DIGIT[text.charCodeAt(at) - ZERO];
  do {
    found = found?.[text.charCodeAt(++at) - ZERO];
  } while (found !== undefined && found.ai === undefined);
  return found;
}
