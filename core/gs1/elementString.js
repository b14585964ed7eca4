import { aiAt, RULES } from './identifiers.js';
import { readingOf } from './reading.js';
import { refusal } from './refusal.js';

export const GS = '\x1d';

function splitRefusal(ais, rest, thisYear) {
  if (ais.length === 0) {
    return refusal(/^\d\d/.test(rest) ? 'unknown_ai' : 'not_gs1');
  }
  // A fault in an earlier value is the likelier cause.
  const before = readingOf(ais, thisYear);
  return before.ok ? refusal('unknown_ai') : before;
}

/** AIs and values run together, with GS after each value of open length. */
export function readElementString(text, thisYear) {
  const ais = [];
  const { length } = text;
  let at = 0;
  let separator = -1;
  while (at < length) {
    if (separator < at) {
      separator = text.indexOf(GS, at);
      separator = separator < 0 ? length : separator;
    }
    if (separator === at) {
      at++;
      continue;
    }
    const ai = aiAt(text, at);
    if (ai === undefined) {
      return splitRefusal(ais, text.slice(at), thisYear);
    }
    const { predefinedLength, max } = RULES.get(ai);
    const start = at + ai.length;
    const overruns = separator > start + max;
    at = overruns && predefinedLength ? start + max : separator;
    ais.push([ai, text.slice(start, at)]);
    if (overruns && !predefinedLength) {
      const refused = readingOf(ais, thisYear);
      return refused.ai === ai ? { ...refused, hint: 'separator' } : refused;
    }
  }
  return ais.length > 0 ? readingOf(ais, thisYear) : refusal('not_gs1');
}
