import { AI_TABLE } from './aiTable.js';
import { CHARSETS, LINTERS } from './linters.js';

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

function aisBetween(first, last = first) {
  return Array.from({ length: last - first + 1 }, (_, step) =>
    String(Number(first) + step).padStart(first.length, '0'),
  );
}

/** In the dictionary's patterns, `n` is any digit. */
const aisMatching = pattern =>
  aisBetween(pattern.replace(/n/g, '0'), pattern.replace(/n/g, '9'));

function ruleOf(entry) {
  const { components, excludes } = entry;
  const required = components.filter(component => !component.optional);
  return {
    min: sum(required.map(component => component.min)),
    max: sum(components.map(component => component.max)),
    predefinedLength: entry.predefinedLength === true,
    isText: components[components.length - 1].charset !== 'N',
    components: components.map(({ charset, min, max, linters = [] }) => ({
      min,
      max,
      charset: CHARSETS[charset],
      checks: linters.flatMap(name => LINTERS[name]),
    })),
    excludes: excludes && new Set(excludes.flatMap(aisMatching)),
    linkAttribute: entry.linkAttribute === true,
    linkQualifiers: entry.linkQualifiers,
  };
}

/** What the dictionary says of each application identifier (AI). */
export const RULES = new Map(
  AI_TABLE.flatMap(entry => {
    const rule = ruleOf(entry);
    return aisBetween(entry.first, entry.last).map(ai => [ai, rule]);
  }),
);

/** The AI that starts at `at`. No AI is the start of another. */
export function aiAt(text, at) {
  for (let end = at + 2; end <= at + 4; end++) {
    const ai = text.slice(at, end);
    if (RULES.has(ai)) {
      return ai;
    }
  }
  return undefined;
}
